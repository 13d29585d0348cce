import { sumOf, toHalalas } from 'rental-lease-management/rules/money';
import { Card, ProgressBar, Stack, Text } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { Figures } from '../../components/Figures';
import { tenantOf } from '../leases/tenantOf';
import { isPositive } from '../payments/wording';

export function ScheduleTotals({ schedule: { lease, items } }) {
  const format = useFormat();
  const { paid, remaining, waived, credit } = lease.totals;
  const owed = items.filter(({ status }) => status !== 'cancelled');
  const total = sumOf(owed, ({ amount }) => toHalalas(amount));
  const progress = t('payments.progress', {
    paid: owed.filter(({ status }) => status === 'paid').length,
    total: owed.length,
  });
  return (
    <Card>
      <Stack gap={0}>
        <Text variant="heading">{format.unit(lease.unit)}</Text>
        {lease.party === 'landlord' && <Text color="secondary">{tenantOf(lease)}</Text>}
      </Stack>
      <Figures
        figures={[
          { label: t('payments.totalPaid'), amount: paid, color: 'accent' },
          { label: t('payments.totalRemaining'), amount: remaining },
          isPositive(waived) && { label: t('payments.waived'), amount: waived },
          isPositive(credit) && {
            label: t(`payments.credit.${lease.party}`),
            amount: credit,
            color: 'accent',
          },
        ]}
      />
      <Stack gap={4}>
        <ProgressBar value={1 - toHalalas(remaining) / total} label={progress} />
        <Text variant="caption" color="secondary">
          {progress}
        </Text>
      </Stack>
    </Card>
  );
}
