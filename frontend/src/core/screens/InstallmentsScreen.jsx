import { PagedList, Screen } from '../../components';
import { t } from '../../locales';
import { useUnpaid } from '../../services/api/arrears';
import { LeaseArrears } from '../home/LeaseArrears';
import { InstallmentRow } from '../payments/InstallmentRow';

function Unpaid({ from, to }) {
  const list = useUnpaid({ from, to });
  return (
    <Screen
      title={t(from ? 'arrears.dueTitle' : 'arrears.overdueTitle')}
      query={list}
      scroll={false}
    >
      <PagedList
        flush
        list={list}
        empty={{ icon: 'check-all', title: t(from ? 'arrears.noneDue' : 'arrears.noneOverdue') }}
        renderItem={(installment) => <InstallmentRow installment={installment} />}
      />
    </Screen>
  );
}

/** The installments behind a figure: all that are overdue, one lease's, or those due `from`–`to`. */
export default function InstallmentsScreen({ route }) {
  const { leaseId, from, to } = route.params ?? {};
  return leaseId ? <LeaseArrears leaseId={leaseId} /> : <Unpaid from={from} to={to} />;
}
