import { useWatch } from 'react-hook-form';
import { todayInRiyadh } from 'rental-lease-management/rules/dates';
import { newOffer, offerChange } from 'rental-lease-management/rules/schemas/offer';
import { DateField, FormScreen, Notice, TextField, useServerForm } from '../../components';
import { AttachmentField } from '../../components/attachments';
import { t } from '../../locales';
import { offerSaving, useOffer } from '../../services/api/offers';
import { EditorGate } from '../../components/form/EditorGate';
import { OfferPayments } from '../components/offers/OfferPayments';
import { blankOffer, copiedOffer, editedOffer } from '../components/offers/offerValues';
import { RentFields } from '../components/RentFields';
import { UnitField } from '../components/units/UnitField';

function OfferForm({ title, id, draft, defaults, onDone }) {
  const form = useServerForm({
    ...offerSaving(id),
    draft,
    schema: newOffer,
    defaults,
    doneText: t('offers.saved'),
    onDone,
  });
  const { validUntil, pdfPath, proposedRent, frequency, durationMonths } = useWatch({
    control: form.control,
  });
  const { data: terms } = offerChange.safeParse({ proposedRent, frequency, durationMonths });
  const hasPassed = Boolean(validUntil) && validUntil < todayInRiyadh();
  return (
    <FormScreen title={title} form={form} submit={{ title: t('offers.save') }}>
      <UnitField form={form} />
      <TextField form={form} name="prospectName" label={t('offers.prospect')} />
      <RentFields form={form} name="proposedRent" />
      <TextField
        ltr
        form={form}
        name="durationMonths"
        label={t('offers.duration')}
        inputMode="numeric"
      />
      <DateField form={form} name="validUntil" label={t('offers.validUntil')} />
      {hasPassed && <Notice tone="amber" text={t('offers.datePassed')} />}
      <AttachmentField
        optional
        form={form}
        name="pdfPath"
        kind="pdf"
        label={t('offers.document')}
        hint={t(pdfPath ? 'offers.ownPdfHint' : 'offers.drawnPdfHint')}
      />
      {terms && <OfferPayments terms={terms} />}
    </FormScreen>
  );
}

/** With `id` it edits a draft. A new offer may start from `unitId`, or as a `copyOf` another. */
export default function OfferEditorScreen({ navigation, route }) {
  const { id, copyOf, unitId, unitGone } = route.params ?? {};
  const sourceId = id ?? copyOf;
  const query = useOffer(sourceId);
  const title = t(id ? 'offers.editTitle' : 'offers.newTitle');
  const draft = id ? `offer:${id}` : `new-offer:${copyOf ?? unitId ?? 'any'}`;

  function defaultsOf(offer) {
    if (!offer) return blankOffer(unitId);
    return id ? editedOffer(offer) : copiedOffer(offer, unitGone ? null : offer.unitId);
  }
  const onDone = (saved) =>
    id ? navigation.goBack() : navigation.replace('Offer', { id: saved.id });

  return (
    <EditorGate title={title} query={sourceId && query}>
      {(offer) => <OfferForm {...{ title, id, draft, onDone }} defaults={defaultsOf(offer)} />}
    </EditorGate>
  );
}
