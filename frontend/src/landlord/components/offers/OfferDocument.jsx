import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Badge, Section } from '../../../components';
import { FileView } from '../../../components/attachments';
import { t } from '../../../locales';
import { fileUrl } from '../../../services/files';
import { useOfferStyles } from './offers.styles';

export const offerFile = (offer) => ({
  url: fileUrl(offer.pdfPath),
  fileName: t('offers.fileName', { unit: offer.unit.name, prospect: offer.prospectName }),
});

export function OfferDocument({ offer }) {
  const navigation = useNavigation();
  const styles = useOfferStyles();
  const file = offerFile(offer);
  const title = t('offers.document');
  const source = <Badge tone="gray" label={t(`offers.sources.${offer.pdfSource}`)} />;
  return (
    <Section title={title} action={source}>
      <View style={styles.document}>
        <FileView
          url={file.url}
          label={title}
          onExpand={() => navigation.navigate('Viewer', { ...file, title })}
        />
      </View>
    </Section>
  );
}
