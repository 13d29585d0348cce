import { View } from 'react-native';
import { Badge, Section } from '../../../components';
import { FilePreview } from '../../../components/attachments';
import { t } from '../../../locales';
import { fileUrl } from '../../../services/files';
import { useOfferStyles } from './offers.styles';

export const offerFile = (offer) => ({
  url: fileUrl(offer.pdfPath),
  fileName: t('offers.fileName', { unit: offer.unit.name, prospect: offer.prospectName }),
});

export function OfferDocument({ offer }) {
  const styles = useOfferStyles();
  const title = t('offers.document');
  const source = <Badge tone="gray" label={t(`offers.sources.${offer.pdfSource}`)} />;
  return (
    <Section title={title} action={source}>
      <View style={styles.document}>
        <FilePreview {...offerFile(offer)} label={title} />
      </View>
    </Section>
  );
}
