import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { earlierOf } from 'rental-lease-management/rules/dates';
import { ledgerOfSchedule, terminationEffect } from 'rental-lease-management/rules/effects';
import { termination } from 'rental-lease-management/rules/schemas/lease';
import {
  Button,
  DateField,
  FormScreen,
  IconLine,
  Notice,
  Stack,
  useServerForm,
  WriteDialog,
} from '../../components';
import { EditorGate } from '../../components/form/EditorGate';
import { tenantOf } from '../../core/leases/tenantOf';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { useSchedule } from '../../services/api/installments';
import { leaseSaving, terminationWithdrawal } from '../../services/api/leases';
import { useToday } from '../../services/device/today';
import { MoneyShift } from '../components/leases/MoneyShift';
import { TerminationPreview } from '../components/leases/TerminationPreview';

function TakeBack({ lease, ledger, onDone }) {
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const effect = terminationEffect(ledger, null);
  const title = t('leases.takeBack');
  return (
    <>
      <Button compact variant="tinted" icon="undo" title={title} onPress={() => setAsking(true)} />
      {asking && (
        <WriteDialog
          title={title}
          text={t('leases.takeBackText', {
            date: format.dated(lease.endDate),
            amount: format.money(effect.staysOwed),
          })}
          confirmTitle={t('leases.takeBackConfirm')}
          cancelTitle={t('common.close')}
          request={terminationWithdrawal(lease.id, effect.key)}
          doneText={t('leases.takenBack')}
          onDone={onDone}
          onClose={() => setAsking(false)}
        >
          <MoneyShift effect={effect} />
        </WriteDialog>
      )}
    </>
  );
}

function TerminationForm({ schedule, onDone }) {
  const { lease } = schedule;
  const format = useFormat();
  const today = useToday();
  const ledger = useMemo(() => ledgerOfSchedule(schedule), [schedule]);
  const dated = termination(lease, today);
  const corrects = Boolean(lease.terminatedOn);
  const form = useServerForm({
    ...leaseSaving(lease.id),
    draft: `termination:${lease.id}`,
    schema: dated.transform(({ terminatedOn }) => ({
      status: 'terminated',
      terminatedOn,
      expectedEffect: terminationEffect(ledger, terminatedOn).key,
    })),
    always: ['terminatedOn'],
    defaults: { terminatedOn: earlierOf(lease.terminatedOn ?? today, lease.endDate) },
    doneText: t(corrects ? 'common.saved' : 'leases.terminated'),
    onDone,
  });
  const date = dated.safeParse(useWatch({ control: form.control })).data?.terminatedOn;
  const title = t(corrects ? 'leases.correctTermination' : 'leases.terminateTitle');
  const submit = corrects ? { title: t('common.save') } : { title, variant: 'danger' };
  return (
    <FormScreen {...{ title, form, submit }}>
      <Stack gap={4}>
        <IconLine icon="office-building-outline" color="text" text={format.unit(lease.unit)} />
        <IconLine icon="account-outline" text={tenantOf(lease)} />
      </Stack>
      <DateField
        form={form}
        name="terminatedOn"
        label={t('leases.terminatedOn')}
        hint={t('leases.terminatedOnHint')}
        min={earlierOf(lease.startDate, today)}
        max={lease.endDate}
      />
      {corrects && <TakeBack {...{ lease, ledger, onDone }} />}
      {date > today && <Notice tone="amber" text={t('leases.noticeText')} />}
      {date && <TerminationPreview lease={lease} effect={terminationEffect(ledger, date)} />}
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
