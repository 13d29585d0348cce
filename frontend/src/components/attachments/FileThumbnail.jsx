import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Image } from 'react-native';
import { Icon, Spinner, Touchable } from '..';
import { t } from '../../locales';
import { isPdf } from '../../services/files/formats';
import { useFile } from '../../services/files/useFile';
import { useTheme } from '../../styles';
import { useAttachmentStyles } from './attachments.styles';

function Preview({ url, size }) {
  const styles = useAttachmentStyles();
  const { colors } = useTheme();
  const { file, error } = useFile({ url, size: 'thumb' });
  const [undecodable, setUndecodable] = useState(false);
  const iconSize = Math.round(size / 2);

  // Only the server draws a PDF's page, so one that is still on the phone has no picture.
  if (isPdf(file?.type)) return <Icon name="file-pdf-box" size={iconSize} color="red" />;
  if (error) return <Icon name="file-alert-outline" size={iconSize} color="muted" />;
  if (undecodable) return <Icon name="image-outline" size={iconSize} color="muted" />;
  if (!file) return <Spinner aria-hidden color={colors.accent} />;
  return (
    <Image
      aria-hidden
      source={{ uri: file.uri }}
      onError={() => setUndecodable(true)}
      style={styles.picture}
    />
  );
}

/** A small picture of an uploaded file, which opens it. */
export function FileThumbnail({ url, label, fileName = label, size = 72 }) {
  const styles = useAttachmentStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      label={t('files.open', { name: label })}
      onPress={() => navigation.navigate('Viewer', { url, title: label, fileName })}
      style={[styles.thumbnail, { width: size, height: size }]}
    >
      <Preview key={url} {...{ url, size }} />
    </Touchable>
  );
}
