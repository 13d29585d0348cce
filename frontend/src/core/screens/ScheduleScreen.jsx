import { useMemo } from 'react';
import { PagedList, Screen } from '../../components';
import { t } from '../../locales';
import { useSchedule } from '../../services/api/installments';
import { CreditActions } from '../credit/CreditActions';
import { PayToPrompt } from '../leases/PayToPrompt';
import { ConfirmButton } from '../payments/ConfirmButton';
import { InstallmentRow } from '../payments/InstallmentRow';
import { groupOf, inGroups } from '../schedule/groups';
import { ScheduleActions } from '../schedule/ScheduleActions';
import { ScheduleTotals } from '../schedule/ScheduleTotals';

function footer({ lease, items }) {
  const oldest = lease.party === 'tenant' && items.find(({ payable }) => payable);
  return oldest && <ConfirmButton installment={oldest} />;
}

export default function ScheduleScreen({ navigation, route }) {
  const { leaseId, created } = route.params;
  const query = useSchedule(leaseId);
  const items = useMemo(() => inGroups(query.data?.items ?? []), [query.data]);
  const openLease = {
    icon: 'file-document-outline',
    label: t('payments.openContract'),
    onPress: () => navigation.navigate('Contract', { id: leaseId }),
  };
  const title = t('payments.scheduleTitle');
  return (
    <Screen {...{ title, query, footer }} actions={[openLease]} scroll={false}>
      {(schedule) => (
        <PagedList
          flush
          list={{ ...query, items }}
          header={
            <>
              {created && <PayToPrompt lease={schedule.lease} />}
              <ScheduleTotals schedule={schedule} />
              <ScheduleActions schedule={schedule} />
              <CreditActions lease={schedule.lease} />
            </>
          }
          groupOf={(installment) => t(`payments.groups.${groupOf(installment)}`)}
          renderItem={(installment) => <InstallmentRow inSchedule installment={installment} />}
        />
      )}
    </Screen>
  );
}
