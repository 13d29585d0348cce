import { useState } from 'react';
import { PagedList, Screen, SearchField } from '../../components';
import { Figures } from '../../components/Figures';
import { t } from '../../locales';
import { useArrears } from '../../services/api/arrears';
import { ArrearsRow } from '../components/home/ArrearsRow';

function ageOf({ daysLate }) {
  if (daysLate > 90) return t('arrears.ages.overQuarter');
  return t(daysLate > 30 ? 'arrears.ages.overMonth' : 'arrears.ages.withinMonth');
}

export default function ArrearsScreen() {
  const [q, setQ] = useState('');
  const list = useArrears(q);
  const label = t(q ? 'arrears.totalFound' : 'arrears.total');
  const header = (
    <>
      <SearchField placeholder={t('arrears.search')} onSearch={setQ} />
      {list.items?.length > 0 && (
        <Figures figures={[{ label, amount: list.total, color: 'red' }]} />
      )}
    </>
  );
  return (
    <Screen title={t('arrears.title')} query={list} scroll={false}>
      <PagedList
        flush
        list={list}
        header={header}
        groupOf={ageOf}
        filtered={Boolean(q)}
        empty={{ icon: 'check-all', title: t('arrears.empty'), text: t('arrears.emptyHint') }}
        renderItem={(arrears) => <ArrearsRow arrears={arrears} />}
      />
    </Screen>
  );
}
