import { todayInRiyadh } from 'rental-lease-management/rules/dates';
import { isolate } from 'rental-lease-management/rules/format';
import {
  Button,
  Card,
  DetailRows,
  Notice,
  Row,
  Screen,
  SettingsGroup,
  SettingsRow,
} from '../../components';
import { t } from '../../locales';
import { useDocument } from '../../services/api/documents';
import { shareFile } from '../../services/files';
import { useFormat } from '../../locales/format';

function Details({ document, navigation }) {
  const format = useFormat();
  const { voidedAt, unit, tenantName, tenantPhone, confirmationId, leaseId } = document;
  const rows = [
    { label: t('documents.type'), value: format.label('documentType', document.type) },
    { label: t('documents.number'), value: isolate(document.number) },
    { label: t('documents.amount'), amount: document.amount, color: voidedAt ? 'muted' : 'accent' },
    { label: t('documents.issueDate'), date: document.issueDate },
    { label: t('documents.unit'), value: unit && format.unit(unit) },
    { label: format.label('role', 'landlord'), value: document.landlordName },
    {
      label: format.label('role', 'tenant'),
      value: tenantName ?? (tenantPhone && format.phone(tenantPhone)),
    },
  ];
  return (
    <>
      {voidedAt && (
        <Notice
          tone="red"
          title={t('documents.voided')}
          text={t('documents.voidedOn', { date: format.date(todayInRiyadh(voidedAt)) })}
        />
      )}
      <Card>
        <DetailRows rows={rows} />
      </Card>
      {leaseId && (
        <SettingsGroup>
          {confirmationId && (
            <SettingsRow
              icon="cash-check"
              title={t('documents.payment')}
              onPress={() => navigation.navigate('Payment', { id: confirmationId })}
            />
          )}
          <SettingsRow
            icon="file-document-outline"
            title={t('documents.lease')}
            onPress={() => navigation.navigate('Contract', { id: leaseId })}
          />
        </SettingsGroup>
      )}
    </>
  );
}

function PdfButtons({ document: { id, type, number, voidedAt }, navigation }) {
  const title = `${useFormat().label('documentType', type)} ${isolate(number)}`;
  const file = { url: `/documents/${id}/pdf`, version: voidedAt, fileName: number };
  return (
    <Row gap={12} align="stretch">
      <Button
        grow
        icon="file-pdf-box"
        title={t('documents.openPdf')}
        onPress={() => navigation.navigate('Viewer', { ...file, title })}
      />
      <Button
        grow
        variant="outline"
        icon="share-variant-outline"
        title={t('documents.share')}
        onPress={() => shareFile(file)}
      />
    </Row>
  );
}

export default function DocumentScreen({ navigation, route }) {
  return (
    <Screen
      title={t('documents.documentTitle')}
      query={useDocument(route.params.id)}
      footer={(document) => <PdfButtons document={document} navigation={navigation} />}
    >
      {(document) => <Details document={document} navigation={navigation} />}
    </Screen>
  );
}
