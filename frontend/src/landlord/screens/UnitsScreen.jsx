import { useMemo, useState } from 'react';
import { Button, FilterChips, PagedList, Row, Screen, SearchField, Stack } from '../../components';
import { t } from '../../locales';
import { useUnits } from '../../services/api/units';
import { UnitRow } from '../components/units/UnitRow';
import { buildingHeadings } from '../components/units/unitText';

export default function UnitsScreen({ navigation }) {
  const [q, setQ] = useState('');
  const [vacant, setVacant] = useState(null);
  const list = useUnits({ q, vacant });
  const groupOf = useMemo(() => buildingHeadings(list.items ?? []), [list.items]);
  const filters = [
    { value: null, label: t('common.all') },
    { value: true, label: t('units.vacantOnes') },
  ];
  const header = (
    <>
      <SearchField placeholder={t('units.search')} onSearch={setQ} />
      <Row>
        <Stack grow>
          <FilterChips
            label={t('units.filter')}
            options={filters}
            value={vacant}
            onChange={setVacant}
          />
        </Stack>
        <Button
          compact
          variant="plain"
          icon="file-document-multiple-outline"
          title={t('units.allLeases')}
          onPress={() => navigation.navigate('Contracts')}
        />
      </Row>
    </>
  );
  const create = { title: t('units.add'), onPress: () => navigation.navigate('UnitEditor') };
  return (
    <Screen title={t('units.title')} query={list} create={create} scroll={false}>
      <PagedList
        flush
        {...{ list, header, groupOf }}
        filtered={Boolean(q || vacant)}
        empty={{ icon: 'home-city-outline', title: t('units.empty'), text: t('units.emptyHint') }}
        renderItem={(unit) => (
          <UnitRow unit={unit} onPress={() => navigation.navigate('Unit', { id: unit.id })} />
        )}
      />
    </Screen>
  );
}
