import { ListCard } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { InstallmentBadge } from './badges';
import { tenantOf } from '../leases/tenantOf';
import { dueOn, installmentName, lateness } from './wording';

/** An installment outside its schedule: whose it is, when it is due and what is left. */
export function InstallmentCard({ installment, ...card }) {
  const format = useFormat();
  const { party, unit, dueDate, overdue, balance } = installment;
  return (
    <ListCard
      title={installmentName(installment)}
      badge={<InstallmentBadge installment={installment} />}
      lines={[
        party === 'landlord' && { icon: 'account-outline', text: tenantOf(installment) },
        { icon: 'office-building-outline', text: format.unit(unit) },
        {
          icon: 'calendar-outline',
          text: [dueOn(installment, format), format.hijri(dueDate)].filter(Boolean).join(' · '),
        },
        overdue && { icon: 'clock-alert-outline', text: lateness(installment), color: 'red' },
      ]}
      amount={balance}
      amountLabel={t('payments.due')}
      amountColor={overdue ? 'red' : undefined}
      {...card}
    />
  );
}
