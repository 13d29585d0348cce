import { sumOf, toDecimal } from 'rental-lease-management/rules/money';
import { Button, Card, DateField, DetailRows } from '../../../components';
import { t } from '../../../locales';
import { useToday } from '../../../services/device/today';

const totalOf = (rows) => toDecimal(sumOf(rows, ({ amount }) => amount));

/** Asks how far a lease that has begun is paid, and shows what its tenant would see as overdue. */
export function PaidThroughField({ form, values: { startDate, paidThrough }, rows }) {
  const today = useToday();
  if (startDate >= today) return null;
  const isPaid = ({ dueDate }) => Boolean(paidThrough) && dueDate <= paidThrough;
  const overdue = rows.filter((row) => row.dueDate < today && !isPaid(row));
  const figures = [
    paidThrough && {
      label: t('leases.recordedPaid'),
      amount: totalOf(rows.filter(isPaid)),
      color: 'accent',
    },
    {
      label: t('leases.shownOverdue'),
      amount: totalOf(overdue),
      color: overdue.length > 0 ? 'error' : 'text',
    },
  ];
  return (
    <Card>
      <DateField
        optional
        form={form}
        name="paidThrough"
        label={t('leases.paidThrough')}
        hint={t('leases.paidThroughHint')}
        max={today}
      />
      <DetailRows rows={figures} />
      {paidThrough ? (
        <Button
          compact
          variant="plain"
          title={t('leases.nothingPaid')}
          onPress={() => form.setValue('paidThrough', '', { shouldValidate: true })}
        />
      ) : null}
    </Card>
  );
}
