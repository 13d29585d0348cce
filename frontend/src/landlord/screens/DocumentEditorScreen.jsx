import { todayInRiyadh } from 'rental-lease-management/rules/dates';
import { DOCUMENT_TYPES } from 'rental-lease-management/rules/enums';
import { newDocument } from 'rental-lease-management/rules/schemas/document';
import {
  AmountField,
  ChoiceField,
  DateField,
  FormScreen,
  RecordField,
  TextField,
  useServerForm,
} from '../../components';
import { AttachmentField } from '../../components/attachments';
import { tenantOf } from '../../core/leases/tenantOf';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';

function describeLease(lease, format) {
  const { unit, startDate, endDate } = lease;
  const term = `${format.date(startDate)} – ${format.date(endDate)}`;
  return {
    icon: 'file-document-outline',
    title: format.unit(unit),
    text: `${tenantOf(lease)}\n${term}`,
  };
}

export default function DocumentEditorScreen({ navigation, route }) {
  const format = useFormat();
  const form = useServerForm({
    draft: 'document',
    schema: newDocument,
    defaults: {
      type: route.params?.type || 'invoice',
      amount: '',
      issueDate: todayInRiyadh(),
      number: '',
      leaseId: null,
      pdfPath: null,
    },
    url: '/documents',
    doneText: t('documents.created'),
    onDone: ({ id }) => navigation.replace('Document', { id }),
  });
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
      <AmountField form={form} name="amount" label={t('documents.amount')} />
      <DateField form={form} name="issueDate" label={t('documents.issueDate')} />
      <TextField
        optional
        form={form}
        name="number"
        label={t('documents.number')}
        hint={t('documents.numberHint')}
        autoCorrect={false}
      />
      <RecordField
        optional
        form={form}
        name="leaseId"
        label={t('documents.lease')}
        path="/leases"
        describe={(lease) => describeLease(lease, format)}
        empty={{ icon: 'file-document-outline', title: t('documents.noLeases') }}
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
