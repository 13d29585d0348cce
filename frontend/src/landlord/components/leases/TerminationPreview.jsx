import { sumOf, toDecimal, toHalalas } from 'rental-lease-management/rules/money';
import { Card, DetailRows, Notice } from '../../../components';
import { isPositive } from '../../../core/payments/wording';
import { t } from '../../../locales';
import { useCredit } from '../../../services/api/ledger';
import { PaymentTable, renderDueDate } from '../PaymentTable';
import { MoneyShift } from './MoneyShift';

/** The `terminationEffect` on a lease, beside its deposit: all that the two have left to settle. */
export function TerminationPreview({ lease, effect }) {
  const depositHeld = useCredit(lease.id).data?.depositHeld ?? lease.deposit;
  const [cancelled, owed] = [effect.cancelled, effect.owed].map((rows) =>
    rows.map((row) => ({ ...row, amount: toHalalas(row.amount) })),
  );
  const totals = [
    { label: t('leases.owedSum'), amount: effect.staysOwed, color: owed[0] ? 'error' : 'text' },
    { label: t('leases.credit'), amount: effect.credit },
    { label: t('leases.depositHeld'), amount: depositHeld },
    { label: t('leases.cancelledSum'), amount: toDecimal(sumOf(cancelled, (row) => row.amount)) },
  ];
  const table = (title, rows) =>
    rows.length > 0 && <PaymentTable {...{ title, rows }} renderWhen={renderDueDate} />;
  return (
    <>
      {effect.blocked && <Notice tone="red" text={t('leases.creditSpent')} />}
      <Card>
        <DetailRows rows={totals} />
      </Card>
      <MoneyShift effect={{ covers: effect.covers, reopens: effect.reopens }} />
      {[effect.credit, depositHeld].some(isPositive) && <Notice text={t('leases.settleHint')} />}
      {table(t('leases.owedRows'), owed)}
      {table(t('leases.cancelledRows'), cancelled)}
    </>
  );
}
