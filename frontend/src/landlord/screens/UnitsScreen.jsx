import { useState } from 'react';
import { Button, PagedList, Row, Screen, SearchField } from '../../components';
import { t } from '../../locales';
import { useUnits } from '../../services/api/units';
import { UnitCard } from '../components/units/UnitCard';

export default function UnitsScreen({ navigation }) {
  const [q, setQ] = useState('');
  const list = useUnits({ q });
  const header = (
    <>
      <SearchField placeholder={t('units.search')} onSearch={setQ} />
      <Row align="stretch">
        <Button
          compact
          grow
          icon="plus"
          title={t('units.add')}
          onPress={() => navigation.navigate('UnitEditor')}
        />
        <Button
          compact
          grow
          variant="outline"
          icon="file-document-multiple-outline"
          title={t('units.allLeases')}
          onPress={() => navigation.navigate('Contracts')}
        />
      </Row>
    </>
  );
  return (
    <Screen title={t('units.title')} query={list} scroll={false}>
      <PagedList
        {...{ list, header }}
        filtered={Boolean(q)}
        empty={{ icon: 'home-city-outline', title: t('units.empty'), text: t('units.emptyHint') }}
        renderItem={(unit) => (
          <UnitCard unit={unit} onPress={() => navigation.navigate('Unit', { id: unit.id })} />
        )}
      />
    </Screen>
  );
}
