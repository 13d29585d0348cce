import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { ledgerOfSchedule } from 'rental-lease-management/rules/effects';
import { toHalalas } from 'rental-lease-management/rules/money';
import { sentRow, tableEffect } from 'rental-lease-management/rules/payment-table';
import { tableChange } from 'rental-lease-management/rules/schemas/lease';
import { FormScreen, IconLine, Notice, Text, useServerForm } from '../../components';
import { EditorGate } from '../../components/form/EditorGate';
import { installmentNames } from '../../core/payments/wording';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { useSchedule } from '../../services/api/installments';
import { tableSaving } from '../../services/api/leases';
import { EditableTable } from '../components/leases/EditableTable';
import { MoneyShift } from '../components/leases/MoneyShift';
import { applyEdits, withRemoved, withSaved } from '../components/leases/tableEdits';

function noteOf(row, { terminatedOn }, edit) {
  if (row.locked) return t('tables.locked');
  if (terminatedOn && row.dueDate > terminatedOn) return t('tables.afterTermination');
  if (edit.added.includes(row)) return t('tables.added');
  return edit.changed.includes(row) ? t('tables.changed') : null;
}

function TableForm({ schedule, onDone }) {
  const { lease } = schedule;
  const format = useFormat();
  const ledger = useMemo(() => ledgerOfSchedule(schedule), [schedule]);
  const form = useServerForm({
    ...tableSaving(lease.id),
    draft: `table:${lease.id}`,
    defaults: { edits: [] },
    schema: tableChange,
    toInput({ edits }) {
      const edit = applyEdits(ledger, lease, edits);
      const expectedEffect = tableEffect(ledger, edit).key;
      return { items: edit.rows.map(sentRow), tableVersion: lease.tableVersion, expectedEffect };
    },
    // Laid over a table that already took them, the same edits would add their rows twice.
    repeatable: false,
    findFirst: () => null,
    doneText: t('tables.saved'),
    onDone,
  });
  const edits = useWatch({ control: form.control, name: 'edits' });
  const edit = applyEdits(ledger, lease, edits);
  const isChanged = [edit.added, edit.changed, edit.removed].some(({ length }) => length > 0);
  return (
    <FormScreen
      title={t('tables.edit')}
      form={form}
      submit={{ title: t('tables.save'), disabled: !isChanged }}
    >
      <IconLine icon="office-building-outline" color="text" text={format.unit(lease.unit)} />
      <Text color="secondary">{t('tables.intro')}</Text>
      <EditableTable
        title={t('tables.title')}
        rows={edit.rows.map((row) => ({ ...row, note: noteOf(row, lease, edit) }))}
        term={{ ...lease, rentAmount: toHalalas(lease.rentAmount) }}
        onSave={(row, values) => form.setValue('edits', withSaved(edits, row, values))}
        onRemove={(row) => form.setValue('edits', withRemoved(edits, row))}
      />
      {edit.removed.length > 0 && (
        <Notice
          tone="amber"
          text={t('tables.removed', { installments: installmentNames(edit.removed) })}
          action={{
            title: t('tables.restore'),
            onPress: () =>
              form.setValue(
                'edits',
                edits.filter(({ removed }) => !removed),
              ),
          }}
        />
      )}
      <MoneyShift effect={tableEffect(ledger, edit)} />
    </FormScreen>
  );
}

export default function TableEditorScreen({ navigation, route }) {
  const query = useSchedule(route.params.leaseId);
  return (
    <EditorGate title={t('tables.edit')} query={query}>
      {(schedule) => <TableForm schedule={schedule} onDone={() => navigation.goBack()} />}
    </EditorGate>
  );
}
