import { ledgerOfSchedule, terminationEffect } from 'rental-lease-management/rules/effects';
import { sumOf, toDecimal, toHalalas } from 'rental-lease-management/rules/money';
import { Card, DetailRows, Notice } from '../../../components';
import { t } from '../../../locales';
import { PaymentTable } from '../PaymentTable';
import { renderDueDate } from './SchedulePreview';

/** What terminating on `date` would do to a lease's `schedule`. */
export function TerminationPreview({ schedule, date }) {
  const effect = terminationEffect(ledgerOfSchedule(schedule), date);
  const [cancelled, owed] = [effect.cancelled, effect.owed].map((rows) =>
    rows.map((row) => ({ ...row, amount: toHalalas(row.amount) })),
  );
  const totals = [
    { label: t('leases.cancelledSum'), amount: toDecimal(sumOf(cancelled, (row) => row.amount)) },
    { label: t('leases.owedSum'), amount: effect.staysOwed, color: owed[0] ? 'error' : 'text' },
    { label: t('leases.paidAhead'), amount: effect.paidAhead },
  ];
  const table = (title, rows) =>
    rows.length > 0 && <PaymentTable {...{ title, rows }} renderWhen={renderDueDate} />;
  return (
    <>
      <Card>
        <DetailRows rows={totals} />
      </Card>
      {toHalalas(effect.paidAhead) > 0 && <Notice tone="amber" text={t('leases.paidAheadHint')} />}
      {table(t('leases.owedRows'), owed)}
      {table(t('leases.cancelledRows'), cancelled)}
    </>
  );
}
