import { useWatch } from 'react-hook-form';
import { earlierOf, todayInRiyadh } from 'rental-lease-management/rules/dates';
import { termination } from 'rental-lease-management/rules/schemas/lease';
import { DateField, FormScreen, IconLine, Notice, Stack, useServerForm } from '../../components';
import { tenantOf } from '../../core/leases/tenantOf';
import { t } from '../../locales';
import { useSchedule } from '../../services/api/installments';
import { leaseSaving } from '../../services/api/leases';
import { useFormat } from '../../locales/format';
import { EditorGate } from '../../components/form/EditorGate';
import { TerminationPreview } from '../components/leases/TerminationPreview';

function TerminationForm({ schedule, onDone }) {
  const { lease } = schedule;
  const format = useFormat();
  const today = todayInRiyadh();
  const schema = termination(lease, today).transform((input) => ({
    ...input,
    status: 'terminated',
  }));
  const corrects = Boolean(lease.terminatedOn);
  const form = useServerForm({
    ...leaseSaving(lease.id),
    draft: `termination:${lease.id}`,
    schema,
    always: ['terminatedOn'],
    defaults: { terminatedOn: lease.terminatedOn ?? today },
    doneText: t(corrects ? 'common.saved' : 'leases.terminated'),
    onDone,
  });
  const { data: chosen } = schema.safeParse(useWatch({ control: form.control }));
  const title = t(corrects ? 'leases.correctTermination' : 'leases.terminateTitle');
  const submit = corrects ? { title: t('common.save') } : { title, variant: 'danger' };
  return (
    <FormScreen {...{ title, form, submit }}>
      <Stack gap={4}>
        <IconLine icon="office-building-outline" color="text" text={format.unit(lease.unit)} />
        <IconLine icon="account-outline" text={tenantOf(lease)} />
      </Stack>
      {!corrects && <Notice tone="amber" text={t('leases.terminateText')} />}
      <DateField
        form={form}
        name="terminatedOn"
        label={t('leases.terminatedOn')}
        min={earlierOf(lease.startDate, today)}
        max={today}
      />
      {chosen && <TerminationPreview schedule={schedule} date={chosen.terminatedOn} />}
    </FormScreen>
  );
}

export default function TerminateLeaseScreen({ navigation, route }) {
  const query = useSchedule(route.params.id);
  return (
    <EditorGate title={t('leases.terminateTitle')} query={query}>
      {(schedule) => <TerminationForm schedule={schedule} onDone={() => navigation.goBack()} />}
    </EditorGate>
  );
}
