import { useState } from 'react';
import { limits } from 'rental-lease-management/rules/limits';
import { sumOf, toDecimal } from 'rental-lease-management/rules/money';
import { leaseSchedule } from 'rental-lease-management/rules/schedule';
import { Button, Notice } from '../../../components';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';
import { PaymentTable, renderDueDate } from '../PaymentTable';
import { RowSheet } from './RowSheet';

const totalOf = (rows) => sumOf(rows, ({ amount }) => amount);

/** A contract may differ from the formula on purpose, so this informs and refuses nothing. */
function Difference({ rows, term }) {
  const format = useFormat();
  const rent = totalOf(leaseSchedule(term));
  const over = totalOf(rows.filter(({ label }) => !label)) - rent;
  if (over === 0) return null;
  const [amount, total] = [Math.abs(over), rent].map((sum) => format.money(toDecimal(sum)));
  return <Notice text={t(over > 0 ? 'tables.overRent' : 'tables.underRent', { amount, total })} />;
}

/**
 * A table whose rows open for editing, unless `locked`. `onSave(edited, row)` gets the row that
 * was opened, or null for a new one, and its new values as they are sent.
 */
export function EditableTable({ title, rows, term, onSave, onRemove }) {
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const closing = (change) => (row) => {
    change(open.row, row);
    close();
  };
  return (
    <>
      <PaymentTable
        {...{ title, rows }}
        renderWhen={renderDueDate}
        onEdit={(row) => setOpen({ row })}
      />
      <Difference {...{ rows, term }} />
      <Button
        compact
        variant="tinted"
        icon="plus"
        title={t('tables.add')}
        disabled={rows.length >= limits.tableRows}
        onPress={() => setOpen({ row: null })}
      />
      {open && (
        <RowSheet
          row={open.row}
          onSave={closing(onSave)}
          onRemove={open.row && rows.length > 1 ? closing(onRemove) : null}
          onClose={close}
        />
      )}
    </>
  );
}
