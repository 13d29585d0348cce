import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { Icon, Touchable } from '..';
import { t } from '../../locales';
import { fileFailureText } from '../../services/files/downloads';
import { useFile } from '../../services/files/useFile';
import { Failure, Loading } from '../viewer/fileStates';
import { useAttachmentStyles } from './attachments.styles';

/** `{uri, aspectRatio}` once a file is measured. The last picture stays until then. */
function useMeasured(file) {
  const [measured, setMeasured] = useState({});
  const uri = file?.uri;
  useEffect(() => {
    if (!uri) return;
    let wanted = true;
    Image.getSize(
      uri,
      (width, height) => wanted && setMeasured({ uri, aspectRatio: width / height }),
      () => wanted && setMeasured({ undecodable: true }),
    );
    return () => void (wanted = false);
  }, [uri]);
  return measured;
}

function Picture({ url, label, fileName = label, onShown }) {
  const styles = useAttachmentStyles();
  const navigation = useNavigation();
  const small = useFile({ url, size: 'thumb' });
  const large = useFile({ url, size: 'page' });
  const { uri, aspectRatio, undecodable } = useMeasured(large.file ?? small.file);

  const opening = {
    title: t('files.open', { name: label }),
    onPress: () => navigation.navigate('Viewer', { url, title: label, fileName }),
  };

  // The phone may show a page that the server can't draw, and can share it in any case.
  if (large.error?.response?.status === 422)
    return <Failure text={t('files.noPreview')} action={opening} />;
  if (large.error) return <Failure text={fileFailureText(large.error)} onRetry={large.retry} />;
  if (undecodable) return <Failure text={t('files.renderFailed')} onRetry={large.retry} />;
  if (!uri) return <Loading progress={large.progress} />;

  const sharp = uri === large.file?.uri;
  return (
    <>
      <ScrollView nestedScrollEnabled contentContainerStyle={styles.previewContent}>
        <Touchable
          label={opening.title}
          aria-busy={!sharp}
          onPress={opening.onPress}
          style={styles.previewContent}
        >
          <Image
            aria-hidden
            key={uri}
            testID={sharp ? 'preview' : 'preview-thumb'}
            source={{ uri }}
            fadeDuration={0}
            onLoad={sharp ? onShown : undefined}
            style={[styles.previewPicture, { aspectRatio }]}
          />
        </Touchable>
      </ScrollView>
      <View style={styles.expandMark}>
        <Icon name="fullscreen" size={22} color="onPrimary" />
      </View>
    </>
  );
}

/**
 * An uploaded photo, or a PDF's first page, that fills its parent: as wide as that, from its top.
 * A small version shows first, and `onShown` follows the sharp one. A tap opens the viewer.
 */
export function FilePreview(props) {
  return (
    <View style={useAttachmentStyles().preview}>
      <Picture key={props.url} {...props} />
    </View>
  );
}
