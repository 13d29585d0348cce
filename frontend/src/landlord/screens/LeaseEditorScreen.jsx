import { leaseChange, newLease } from 'rental-lease-management/rules/schemas/lease';
import { AmountField, FormScreen, IconLine, Notice, useServerForm } from '../../components';
import { t } from '../../locales';
import { leaseSaving, useLease } from '../../services/api/leases';
import { useOffer } from '../../services/api/offers';
import { useFormat } from '../../locales/format';
import { EditorGate } from '../../components/form/EditorGate';
import { TenantFields, TermFields } from '../components/leases/LeaseFields';
import {
  blankValues,
  canMove,
  correctionOf,
  USUAL_MONTHS,
  valuesOfLease,
  valuesOfOffer,
} from '../components/leases/leaseValues';
import { SchedulePreview } from '../components/leases/SchedulePreview';
import { useFollowingEnd } from '../components/leases/useFollowingEnd';
import { UnitField } from '../components/units/UnitField';

function optionsFor({ lease, offer, unitId }) {
  const draft = `lease:${lease?.id ?? offer?.id ?? unitId ?? 'new'}`;
  if (!lease) {
    const defaults = offer ? valuesOfOffer(offer) : blankValues(unitId);
    return { draft, defaults, schema: newLease };
  }
  const toInput = (values) => correctionOf(lease, values);
  return { draft, defaults: valuesOfLease(lease), schema: leaseChange, toInput };
}

function LeaseForm({ title, lease, offer, unitId, onDone }) {
  const format = useFormat();
  const form = useServerForm({
    ...leaseSaving(lease?.id),
    ...optionsFor({ lease, offer, unitId }),
    doneText: t('leases.saved'),
    onDone,
  });
  useFollowingEnd(form, lease ? null : (offer?.durationMonths ?? USUAL_MONTHS));
  const fixedUnit = lease && !canMove(lease) ? lease.unit : offer?.unit;
  return (
    <FormScreen title={title} form={form} submit={{ title: t('leases.save') }}>
      {offer && <Notice icon="tag-outline" text={t('leases.fromOffer')} />}
      {fixedUnit ? (
        <IconLine icon="office-building-outline" color="text" text={format.unit(fixedUnit)} />
      ) : (
        <UnitField form={form} />
      )}
      <TenantFields {...{ form, lease }} />
      <TermFields {...{ form, lease }} />
      <AmountField
        optional
        form={form}
        name="deposit"
        label={t('leases.deposit')}
        hint={t('leases.depositHint')}
      />
      {(!lease || lease.canEditTerms) && <SchedulePreview form={form} />}
    </FormScreen>
  );
}

/** With `id` it corrects a lease. A new one may start from `unitId` or an accepted `offerId`. */
export default function LeaseEditorScreen({ navigation, route }) {
  const { id, offerId, unitId } = route.params ?? {};
  const lease = useLease(id);
  const offer = useOffer(offerId);
  const title = t(id ? 'leases.editTitle' : 'leases.newTitle');
  const onDone = (saved) =>
    id ? navigation.goBack() : navigation.replace('Schedule', { leaseId: saved.id });
  return (
    <EditorGate title={title} query={id ? lease : offerId && offer}>
      {() => <LeaseForm {...{ title, unitId, onDone }} lease={lease.data} offer={offer.data} />}
    </EditorGate>
  );
}
