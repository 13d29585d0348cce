import { documentVoiding as schema } from 'rental-lease-management/rules/schemas/document';
import { t } from '../../locales';
import { Text } from '../../components';
import { documentVoiding } from '../../services/api/documents';
import { ReasonSheet } from '../payments/ReasonSheet';

export function VoidSheet({ document, onClose }) {
  return (
    <ReasonSheet
      title={t('documents.void')}
      name="voidReason"
      label={t('documents.voidReason')}
      request={{ ...documentVoiding(document.id), schema, doneText: t('documents.voidDone') }}
      submit={{ title: t('documents.voidConfirm') }}
      onDone={onClose}
      onConflict={onClose}
      onClose={onClose}
    >
      <Text color="secondary">
        {t(document.leaseId ? 'documents.voidTextShared' : 'documents.voidText')}
      </Text>
    </ReasonSheet>
  );
}
