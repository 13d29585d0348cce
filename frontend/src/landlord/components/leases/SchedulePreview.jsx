import { useWatch } from 'react-hook-form';
import { LAST_PERIODS } from 'rental-lease-management/rules/enums';
import { toDecimal } from 'rental-lease-management/rules/money';
import { sentRow } from 'rental-lease-management/rules/payment-table';
import { isEvenTerm, leaseSchedule } from 'rental-lease-management/rules/schedule';
import { Button, ChoiceField, Notice } from '../../../components';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';
import { PaymentTable, renderDueDate } from '../PaymentTable';
import { EditableTable } from './EditableTable';
import { rowsOfForm, termOf } from './formTable';
import { LastTablePrompt } from './LastTablePrompt';
import { changesTerms, termsKey } from './leaseValues';
import { PaidThroughField } from './PaidThroughField';

/** The choice that an uneven term needs, with what each answer makes of the last installment. */
function LastPeriodField({ form, term }) {
  const format = useFormat();
  function option(lastPeriod) {
    const { amount } = leaseSchedule({ ...term, lastPeriod }).at(-1);
    return {
      value: lastPeriod,
      label: t(`leases.lastPeriods.${lastPeriod}`),
      text: t('leases.lastPayment', { amount: format.money(toDecimal(Math.max(0, amount))) }),
    };
  }
  return (
    <ChoiceField
      cards
      form={form}
      name="lastPeriod"
      label={t('leases.lastPeriod')}
      hint={t('leases.lastPeriodHint')}
      options={LAST_PERIODS.map(option)}
    />
  );
}

/** The formula's table until "Edit payments". From then on the form holds rows of its own. */
function NewTable({ form, values, term, rows, renewed }) {
  const { installments } = values;
  const setRows = (next) => form.setValue('installments', next, { shouldValidate: false });
  function startEditing(firstRows) {
    form.setValue('tableTerms', termsKey(values));
    setRows(firstRows);
  }
  const title = t('leases.preview');
  if (!installments) {
    return (
      <>
        {renewed?.tableEdited && (
          <LastTablePrompt renewed={renewed} startDate={term.startDate} onRows={startEditing} />
        )}
        <PaymentTable {...{ title, rows }} renderWhen={renderDueDate} />
        <Button
          compact
          variant="tinted"
          icon="table-edit"
          title={t('tables.edit')}
          onPress={() => startEditing(rows.map(sentRow))}
        />
      </>
    );
  }
  const others = (edited) => installments.filter((_, key) => key !== edited?.key);
  return (
    <>
      {values.tableTerms !== termsKey(values) && (
        <Notice tone="amber" text={t('tables.termsChanged')} />
      )}
      <EditableTable
        {...{ title, rows, term }}
        onSave={(edited, row) =>
          setRows(
            edited
              ? installments.map((old, key) => (key === edited.key ? row : old))
              : [...installments, row],
          )
        }
        onRemove={(edited) => setRows(others(edited))}
      />
      <Button
        compact
        variant="plain"
        icon="restore"
        title={t('tables.recalculate')}
        onPress={() => setRows(null)}
      />
    </>
  );
}

/** The installments that saving would give. `lease` is the one being corrected, if any. */
export function SchedulePreview({ form, lease, renewed }) {
  const values = useWatch({ control: form.control });
  const anyTerm = termOf(values, 'full');
  if (!anyTerm) return <Notice icon="calendar-month-outline" text={t('leases.previewHint')} />;

  const even = isEvenTerm(anyTerm);
  const term = termOf(values, even ? null : values.lastPeriod);
  const rows = term && rowsOfForm(values, term);
  const keepsItsTable = lease?.tableEdited && !changesTerms(lease, values);
  return (
    <>
      {!even && <LastPeriodField form={form} term={anyTerm} />}
      {rows && lease && !keepsItsTable && (
        <PaymentTable title={t('leases.preview')} rows={rows} renderWhen={renderDueDate} />
      )}
      {rows && !lease && <NewTable {...{ form, values, term, rows, renewed }} />}
      {rows && !lease && <PaidThroughField {...{ form, values, rows }} />}
    </>
  );
}
