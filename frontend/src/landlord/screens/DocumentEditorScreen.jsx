import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { DOCUMENT_TYPES } from 'rental-lease-management/rules/enums';
import { newDocument } from 'rental-lease-management/rules/schemas/document';
import {
  AmountField,
  ChoiceField,
  DateField,
  FormScreen,
  Notice,
  RecordField,
  TextField,
  useServerForm,
} from '../../components';
import { AttachmentField } from '../../components/attachments';
import { termLine } from '../../core/leases/leaseLines';
import { tenantOf } from '../../core/leases/tenantOf';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { documentIssuing, leaseChoices } from '../../services/api/documents';
import { useToday } from '../../services/device/today';

const BLANK = { amount: '', partyName: '', description: '', number: '', pdfPath: null };

const describeLease = (lease, format) => ({
  icon: 'file-document-outline',
  title: format.unit(lease.unit),
  text: `${tenantOf(lease)}\n${termLine(lease, format).text}`,
});

/** A draft with nothing typed in it would only override the type that was just chosen. */
function useDropOfEmptyDraft(form) {
  const drop = useEffectEvent(() => {
    if (Object.keys(BLANK).every((name) => !form.getValues(name)?.trim())) form.discard();
  });
  useEffect(() => {
    if (form.restored) drop();
  }, [form.restored]);
}

/** It may start from a `type`, or from a `leaseId`. */
export default function DocumentEditorScreen({ navigation, route }) {
  const chosen = route.params ?? {};
  const format = useFormat();
  const today = useToday();
  const form = useServerForm({
    ...documentIssuing,
    draft: chosen.leaseId ? `document:${chosen.leaseId}` : 'document',
    schema: newDocument,
    defaults: {
      ...BLANK,
      type: chosen.type || 'invoice',
      issueDate: today,
      leaseId: chosen.leaseId ?? null,
    },
    doneText: t('documents.created'),
    onDone: ({ id }) => navigation.replace('Document', { id }),
  });
  useDropOfEmptyDraft(form);
  const { type, issueDate, leaseId } = useWatch({ control: form.control });

  return (
    <FormScreen
      title={t('documents.newTitle')}
      form={form}
      submit={{ title: t('documents.create') }}
    >
      <ChoiceField
        form={form}
        name="type"
        label={t('documents.type')}
        options={format.options('documentType', DOCUMENT_TYPES)}
      />
      {type === 'receipt_voucher' && leaseId && <Notice text={t('documents.paysNoRent')} />}
      <AmountField form={form} name="amount" label={t('documents.amount')} />
      <TextField
        optional
        multiline
        form={form}
        name="description"
        label={t('documents.description')}
        placeholder={t('documents.descriptionExample')}
      />
      <RecordField
        optional
        {...leaseChoices}
        form={form}
        name="leaseId"
        label={t('documents.lease')}
        hint={t(type === 'invoice' ? 'documents.tenantIsTold' : 'documents.tenantSees')}
        describe={(lease) => describeLease(lease, format)}
        empty={{ icon: 'file-document-outline', title: t('documents.noLeases') }}
      />
      <TextField
        optional
        form={form}
        name="partyName"
        label={t(`documents.parties.${type}`)}
        hint={leaseId && type !== 'payment_voucher' && t('documents.partyIsTenant')}
      />
      <DateField form={form} name="issueDate" label={t('documents.issueDate')} />
      {issueDate > today && <Notice tone="amber" text={t('documents.futureDate')} />}
      <TextField
        optional
        form={form}
        name="number"
        label={t('documents.number')}
        hint={t('documents.numberHint')}
        autoCorrect={false}
      />
      <AttachmentField
        optional
        form={form}
        name="pdfPath"
        kind="pdf"
        label={t('documents.pdf')}
        hint={t('documents.pdfHint')}
      />
    </FormScreen>
  );
}
