import { formatFigure } from 'rental-lease-management/rules/format';
import { toDecimal } from 'rental-lease-management/rules/money';
import { tableRow } from 'rental-lease-management/rules/schemas/lease';
import {
  AmountField,
  Button,
  DateField,
  Row,
  Sheet,
  TextField,
  useServerForm,
} from '../../../components';
import { installmentName } from '../../../core/payments/wording';
import { t } from '../../../locales';

/** Edits one `row` of a table, or makes one. Nothing is sent until the table's own form is. */
export function RowSheet({ row, onSave, onRemove, onClose }) {
  const form = useServerForm({
    schema: tableRow,
    defaults: {
      dueDate: row?.dueDate ?? '',
      amount: row ? formatFigure(toDecimal(row.amount)) : '',
      label: row?.label ?? '',
    },
  });
  const footer = (
    <Row gap={12} align="stretch">
      <Button grow title={t('common.done')} onPress={() => form.handleSubmit(onSave)()} />
      {onRemove && (
        <Button grow variant="dangerTinted" title={t('tables.remove')} onPress={onRemove} />
      )}
    </Row>
  );
  return (
    <Sheet visible title={row ? installmentName(row) : t('tables.add')} {...{ footer, onClose }}>
      <DateField form={form} name="dueDate" label={t('tables.dueDate')} />
      <AmountField form={form} name="amount" label={t('tables.amount')} />
      <TextField
        optional
        form={form}
        name="label"
        label={t('tables.label')}
        hint={t('tables.labelHint')}
      />
    </Sheet>
  );
}
