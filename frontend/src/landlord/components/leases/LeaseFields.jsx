import { useWatch } from 'react-hook-form';
import { readPhone } from 'rental-lease-management/rules/phone';
import {
  AmountField,
  Card,
  CheckField,
  DateField,
  DetailRows,
  IconLine,
  Notice,
  PhoneField,
  TextField,
} from '../../../components';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';
import { RentFields } from '../RentFields';
import { needsReplaceTable, needsSameTenant } from './leaseValues';
import { useFollowingEnd } from './useFollowingEnd';

// `lease` is the one being corrected, if any.

function Locked({ rows, reason }) {
  return (
    <Card>
      <DetailRows rows={rows} />
      <IconLine icon="lock-outline" text={reason} />
    </Card>
  );
}

function TenantPhone({ form, lease }) {
  const format = useFormat();
  const tenantPhone = useWatch({ control: form.control, name: 'tenantPhone' });
  const typed = readPhone(tenantPhone);
  const label = t('leases.tenantPhone');
  if (lease && !lease.canChangeTenant) {
    const rows = [{ label, value: lease.tenantPhone && format.phone(lease.tenantPhone) }];
    return <Locked rows={rows} reason={t('leases.tenantLocked')} />;
  }
  const held = !lease?.declinedAt && lease?.tenantPhone;
  return (
    <>
      <PhoneField form={form} name="tenantPhone" label={label} hint={t('leases.tenantPhoneHint')} />
      {held && typed && typed !== held && (
        <Notice tone="amber" text={t('leases.numberChange', { phone: format.phone(held) })} />
      )}
      {lease && needsSameTenant(lease, { tenantPhone }) && (
        <CheckField
          form={form}
          name="sameTenant"
          label={t('leases.sameTenant')}
          hint={t('leases.sameTenantHint')}
        />
      )}
    </>
  );
}

export function TenantFields({ form, lease }) {
  return (
    <>
      <TenantPhone {...{ form, lease }} />
      <TextField
        optional
        form={form}
        name="tenantName"
        label={t('leases.tenantName')}
        hint={t('leases.tenantNameHint')}
      />
    </>
  );
}

function TableReplacement({ form, lease }) {
  if (!needsReplaceTable(lease, useWatch({ control: form.control }))) return null;
  return (
    <CheckField
      form={form}
      name="replaceTable"
      label={t('tables.replace')}
      hint={t('tables.replaceHint')}
    />
  );
}

/** With `months`, the end follows the start by so many. */
export function TermFields({ form, lease, months }) {
  const format = useFormat();
  useFollowingEnd(form, months);
  if (lease && !lease.canEditTerms) {
    const rows = [
      { label: t('leases.startDate'), date: lease.startDate },
      { label: t('leases.endDate'), date: lease.endDate },
      { label: t('leases.rent'), amount: lease.rentAmount },
      { label: t('leases.frequency'), value: format.label('frequency', lease.frequency) },
    ];
    const reason = t(lease.terminatedOn ? 'leases.termsTerminated' : 'leases.termsLocked');
    return <Locked {...{ rows, reason }} />;
  }
  return (
    <>
      <DateField form={form} name="startDate" label={t('leases.startDate')} />
      <DateField
        form={form}
        name="endDate"
        label={t('leases.endDate')}
        hint={t('leases.endDateHint')}
      />
      <RentFields form={form} name="rentAmount" />
      {lease && <TableReplacement {...{ form, lease }} />}
    </>
  );
}

export function ExtraFields({ form }) {
  const field = (name) => ({
    form,
    name,
    optional: true,
    label: t(`leases.${name}`),
    hint: t(`leases.${name}Hint`),
  });
  return (
    <>
      <AmountField {...field('deposit')} />
      <TextField {...field('paymentNote')} />
      <TextField multiline {...field('terms')} />
    </>
  );
}
