import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { leftToRight } from 'rental-lease-management/rules/format';
import { Badge, Button, Card, IconTile, Row, Stack, Text } from '../../components';
import { FileThumbnail } from '../../components/attachments';
import { t } from '../../locales';
import { documentFile } from '../../services/api/documents';
import { fileUrl, shareFile } from '../../services/files';
import { useFormat } from '../../locales/format';

export function VoucherCard({ payment: { documentId, documentNumber, status, updatedAt } }) {
  const navigation = useNavigation();
  const [sharing, setSharing] = useState(false);
  const title = useFormat().label('documentType', 'receipt_voucher');
  const voided = status === 'reversed';
  const file = documentFile({
    id: documentId,
    number: `${title} ${documentNumber}`,
    voidedAt: voided ? updatedAt : undefined,
  });

  async function share() {
    setSharing(true);
    await shareFile(file);
    setSharing(false);
  }

  return (
    <Card>
      <Row gap={12}>
        <IconTile icon="receipt-text-check-outline" tone={voided ? 'gray' : 'green'} square />
        <Stack gap={0} grow>
          <Text variant="heading">{title}</Text>
          <Text color="secondary">{leftToRight(documentNumber)}</Text>
        </Stack>
        {voided && <Badge label={t('payments.voided')} tone="red" />}
      </Row>
      <Row gap={12} align="stretch">
        <Button
          grow
          compact
          variant="tinted"
          icon="eye-outline"
          title={t('payments.openVoucher')}
          onPress={() => navigation.navigate('Viewer', { ...file, title })}
        />
        <Button
          grow
          compact
          variant="outline"
          icon="share-variant-outline"
          title={t('payments.shareVoucher')}
          busy={sharing}
          onPress={share}
        />
      </Row>
    </Card>
  );
}

export function ReceiptCard({ payment: { receiptPath } }) {
  return (
    <Card>
      <Row gap={12}>
        <FileThumbnail url={fileUrl(receiptPath)} label={t('payments.receipt')} />
        <Stack gap={0} grow>
          <Text variant="heading">{t('payments.receipt')}</Text>
          <Text variant="caption" color="secondary">
            {t('payments.receiptOpens')}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
