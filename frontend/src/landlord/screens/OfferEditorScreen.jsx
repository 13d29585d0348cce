import { useWatch } from 'react-hook-form';
import { newOffer, offerChange } from 'rental-lease-management/rules/schemas/offer';
import {
  AmountField,
  DateField,
  FormScreen,
  Notice,
  TextField,
  useServerForm,
} from '../../components';
import { AttachmentField } from '../../components/attachments';
import { EditorGate } from '../../components/form/EditorGate';
import { t } from '../../locales';
import { useFreshUser } from '../../services/api/account';
import { offerSaving, useOffer } from '../../services/api/offers';
import { useToday } from '../../services/device/today';
import { ContactField, StartDateField, TermsField } from '../components/offers/offerFields';
import { OfferPayments } from '../components/offers/OfferPayments';
import { blankOffer, copiedOffer, editedOffer } from '../components/offers/offerValues';
import { RentFields } from '../components/RentFields';
import { UnitField } from '../components/units/UnitField';

function OfferForm({ title, id, draft, defaults, today, onDone }) {
  const { phone, payTo } = useFreshUser();
  const asksForContact = ({ pdfPath }) => !payTo?.contactPhone && !pdfPath;
  const form = useServerForm({
    ...offerSaving(id),
    draft,
    schema: newOffer,
    defaults,
    toInput: (values) => (asksForContact(values) ? values : { ...values, contactPhone: undefined }),
    doneText: t('offers.saved'),
    onDone,
  });
  const values = useWatch({ control: form.control });
  const { validUntil, pdfPath, proposedRent, frequency, durationMonths, startDate } = values;
  const preview = offerChange.safeParse({ proposedRent, frequency, durationMonths, startDate });
  const hasPassed = Boolean(validUntil) && validUntil < today;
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
      <StartDateField form={form} />
      <AmountField optional form={form} name="deposit" label={t('offers.deposit')} />
      <TermsField form={form} />
      <DateField form={form} name="validUntil" label={t('offers.validUntil')} />
      {hasPassed && <Notice tone="amber" text={t('offers.datePassed')} />}
      {asksForContact(values) && <ContactField form={form} ownPhone={phone} />}
      <AttachmentField
        optional
        form={form}
        name="pdfPath"
        kind="pdf"
        label={t('offers.document')}
        hint={t(pdfPath ? 'offers.ownPdfHint' : 'offers.drawnPdfHint')}
      />
      {preview.success && <OfferPayments offer={preview.data} />}
    </FormScreen>
  );
}

/** With `id` it edits a draft. A new offer may start from `unitId`, or as a `copyOf` another. */
export default function OfferEditorScreen({ navigation, route }) {
  const { id, copyOf, unitId } = route.params ?? {};
  const sourceId = id ?? copyOf;
  const query = useOffer(sourceId);
  const today = useToday();
  const title = t(id ? 'offers.editTitle' : 'offers.newTitle');
  const draft = id ? `offer:${id}` : `new-offer:${copyOf ?? unitId ?? 'any'}`;

  function defaultsOf(offer) {
    if (!offer) return blankOffer(unitId, today);
    return id ? editedOffer(offer) : copiedOffer(offer, today);
  }
  const onDone = (saved) =>
    id ? navigation.goBack() : navigation.replace('Offer', { id: saved.id });

  return (
    <EditorGate title={title} query={sourceId && query}>
      {(offer) => (
        <OfferForm {...{ title, id, draft, today, onDone }} defaults={defaultsOf(offer)} />
      )}
    </EditorGate>
  );
}
