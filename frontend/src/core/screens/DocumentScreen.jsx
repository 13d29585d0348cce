import { useState } from 'react';
import { riyadhClock } from 'rental-lease-management/rules/dates';
import { isolate } from 'rental-lease-management/rules/format';
import {
  Button,
  Card,
  Notice,
  Row,
  Screen,
  Section,
  SettingsGroup,
  SettingsRow,
} from '../../components';
import { Prose } from '../../components/Prose';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { documentFile, useDocument } from '../../services/api/documents';
import { shareFile } from '../../services/files';
import { DocumentFacts } from '../documents/DocumentFacts';
import { VoidSheet } from '../documents/VoidSheet';
import { VoucherLines } from '../documents/VoucherLines';

function Voided({ document: { voidedAt, voidReason, origin, pdfPath } }) {
  const date = useFormat().dated(riyadhClock(voidedAt).date);
  const lines = [
    t(`documents.voidedOn.${origin}`, { date }),
    voidReason && t('documents.because', { reason: isolate(voidReason) }),
    pdfPath && t('documents.fileUnmarked'),
  ];
  return (
    <Notice tone="red" title={t('documents.voided')} text={lines.filter(Boolean).join('\n')} />
  );
}

function Details({ document, navigation }) {
  const { voidedAt, description, confirmationId, leaseId, canVoid } = document;
  const [voiding, setVoiding] = useState(false);
  const link = (icon, title, route, id) =>
    id && <SettingsRow {...{ icon, title }} onPress={() => navigation.navigate(route, { id })} />;
  return (
    <>
      {voidedAt && <Voided document={document} />}
      <DocumentFacts document={document} />
      <VoucherLines document={document} />
      {description && (
        <Section title={t('documents.description')}>
          <Card>
            <Prose text={description} />
          </Card>
        </Section>
      )}
      {(leaseId || canVoid) && (
        <SettingsGroup>
          {link('cash-check', t('documents.payment'), 'Payment', confirmationId)}
          {link('file-document-outline', t('documents.lease'), 'Contract', leaseId)}
          {canVoid && (
            <SettingsRow
              icon="cancel"
              tone="red"
              title={t('documents.void')}
              onPress={() => setVoiding(true)}
            />
          )}
        </SettingsGroup>
      )}
      {voiding && <VoidSheet document={document} onClose={() => setVoiding(false)} />}
    </>
  );
}

function PdfButtons({ document, navigation }) {
  const title = `${useFormat().label('documentType', document.type)} ${isolate(document.number)}`;
  const file = documentFile(document);
  const [sharing, setSharing] = useState(false);

  async function share() {
    setSharing(true);
    await shareFile(file);
    setSharing(false);
  }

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
        busy={sharing}
        onPress={share}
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
