import { Figures } from '../../components/Figures';
import { t } from '../../locales';
import { isPositive } from '../payments/wording';

export function LeaseBalance({ lease: { totals, overdueAmount } }) {
  const ifAny = (label, amount, color) => isPositive(amount) && { label, amount, color };
  return (
    <Figures
      figures={[
        { label: t('leases.paid'), amount: totals.paid, color: 'accent' },
        { label: t('leases.remaining'), amount: totals.remaining },
        ifAny(t('leases.overdue'), overdueAmount, 'error'),
        ifAny(t('leases.waived'), totals.waived),
        ifAny(t('leases.credit'), totals.credit, 'accent'),
      ]}
    />
  );
}
