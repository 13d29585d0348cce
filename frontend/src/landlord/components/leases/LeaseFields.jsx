import { useWatch } from 'react-hook-form';
import { readPhone } from 'rental-lease-management/rules/phone';
import {
  Card,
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
  const typed = readPhone(useWatch({ control: form.control, name: 'tenantPhone' }));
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
    </>
  );
}

export function TenantFields({ form, lease }) {
  // A tenant who can no longer be replaced goes by their account's name.
  const isNamed = lease && !lease.canChangeTenant;
  return (
    <>
      <TenantPhone {...{ form, lease }} />
      {!isNamed && (
        <TextField form={form} name="tenantName" label={t('leases.tenantName')} optional />
      )}
    </>
  );
}

export function TermFields({ form, lease }) {
  const format = useFormat();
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
    </>
  );
}
