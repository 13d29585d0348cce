import { termMonths } from 'rental-lease-management/rules/schedule';
import { newLeaseBy } from 'rental-lease-management/rules/schemas/lease';
import { FormScreen, IconLine, Notice, useServerForm } from '../../components';
import { EditorGate } from '../../components/form/EditorGate';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { leaseSaving, useLease } from '../../services/api/leases';
import { useOffer } from '../../services/api/offers';
import { useToday } from '../../services/device/today';
import { ExtraFields, TenantFields, TermFields } from '../components/leases/LeaseFields';
import {
  blankValues,
  canMove,
  correctionOf,
  correctionSchema,
  newLeaseOf,
  valuesOfLease,
  valuesOfOffer,
  valuesOfRenewal,
} from '../components/leases/leaseValues';
import { RenewalNotice } from '../components/leases/RenewalNotice';
import { SchedulePreview } from '../components/leases/SchedulePreview';
import { UnitField } from '../components/units/UnitField';

function optionsFor({ lease, renewed, offer, unitId }, today) {
  if (lease) {
    return {
      draft: `lease:${lease.id}`,
      defaults: valuesOfLease(lease),
      schema: correctionSchema(lease),
      toInput: (values) => correctionOf(lease, values),
    };
  }
  const prefilled = (renewed && valuesOfRenewal(renewed)) || (offer && valuesOfOffer(offer, today));
  return {
    draft: renewed ? `renewal:${renewed.id}` : `lease:${offer?.id ?? unitId ?? 'new'}`,
    defaults: prefilled || blankValues(unitId, today),
    schema: newLeaseBy(today),
    toInput: (values) => newLeaseOf(values, today),
  };
}

function LeaseForm({ title, onDone, ...origin }) {
  const { lease, renewed, offer } = origin;
  const format = useFormat();
  const options = optionsFor(origin, useToday());
  const form = useServerForm({
    ...leaseSaving(lease?.id),
    ...options,
    doneText: t('leases.saved'),
    onDone,
  });
  const months = !lease && termMonths(options.defaults.startDate, options.defaults.endDate);
  const fixedUnit = lease && !canMove(lease) ? lease.unit : (renewed ?? offer)?.unit;
  return (
    <FormScreen title={title} form={form} submit={{ title: t('leases.save') }}>
      {offer && <Notice icon="tag-outline" text={t('leases.fromOffer')} />}
      {renewed && <RenewalNotice form={form} lease={renewed} />}
      {fixedUnit ? (
        <IconLine icon="office-building-outline" color="text" text={format.unit(fixedUnit)} />
      ) : (
        <UnitField form={form} />
      )}
      <TenantFields {...{ form, lease }} />
      <TermFields {...{ form, lease, months }} />
      {(!lease || lease.canEditTerms) && <SchedulePreview {...{ form, lease, renewed }} />}
      <ExtraFields form={form} />
    </FormScreen>
  );
}

function titleOf({ id, renewsId }) {
  if (renewsId) return t('leases.renewTitle');
  return t(id ? 'leases.editTitle' : 'leases.newTitle');
}

/**
 * With `id` it corrects a lease. A new one may start from `unitId`, from an accepted `offerId`, or
 * from the lease that it renews, `renewsId`.
 */
export default function LeaseEditorScreen({ navigation, route: { params = {} } }) {
  const { id, renewsId, offerId, unitId } = params;
  const lease = useLease(id ?? renewsId);
  const offer = useOffer(offerId);
  const title = titleOf(params);
  const origin = { unitId, offer: offer.data, [id ? 'lease' : 'renewed']: lease.data };
  const onDone = (saved) =>
    id
      ? navigation.goBack()
      : navigation.replace('Schedule', { leaseId: saved.id, created: 'yes' });
  return (
    <EditorGate title={title} query={id || renewsId ? lease : offerId && offer}>
      {() => <LeaseForm {...{ title, onDone }} {...origin} />}
    </EditorGate>
  );
}
