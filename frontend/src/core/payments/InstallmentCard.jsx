import { ListCard } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { tenantOf } from '../leases/tenantOf';
import { InstallmentBadge } from './badges';
import { dueOn, installmentName, lateness, purposeOf } from './wording';

/** An installment outside its schedule: what it is for, whose it is and when it is due. */
export function InstallmentCard({ installment, ...card }) {
  const format = useFormat();
  const { party, unit, label, dueDate, overdue, balance } = installment;
  const whose = [party === 'landlord' && tenantOf(installment), format.unit(unit)];
  return (
    <ListCard
      title={installmentName(installment)}
      badge={<InstallmentBadge installment={installment} />}
      lines={[
        { icon: label ? 'tag-outline' : 'calendar-range-outline', text: purposeOf(installment) },
        { icon: 'office-building-outline', text: whose.filter(Boolean).join(' · ') },
        {
          icon: 'calendar-outline',
          text: dueOn(installment, format),
          caption: format.hijri(dueDate),
        },
        overdue && { icon: 'clock-alert-outline', text: lateness(installment), color: 'red' },
      ]}
      amount={balance}
      amountLabel={card.amount === null ? undefined : t('payments.due')}
      amountColor={overdue ? 'red' : undefined}
      {...card}
    />
  );
}
