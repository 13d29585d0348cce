import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Image } from 'react-native';
import { Icon, Spinner, Touchable } from '..';
import { t } from '../../locales';
import { isPdf } from '../../services/files/formats';
import { useFile } from '../../services/files/useFile';
import { useTheme } from '../../styles';
import { useAttachmentStyles } from './attachments.styles';

function Preview({ url, version, pdf, size }) {
  const styles = useAttachmentStyles();
  const { colors } = useTheme();
  const { file, error } = useFile({ url: pdf ? null : url, version });
  const [undecodable, setUndecodable] = useState(false);
  const iconSize = Math.round(size / 2);

  if (pdf || isPdf(file?.type)) return <Icon name="file-pdf-box" size={iconSize} color="red" />;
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

/** A small picture of a file that opens it. `pdf` spares the download that would tell its type. */
export function FileThumbnail({ url, version, label, fileName = label, size = 72, pdf }) {
  const styles = useAttachmentStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      label={t('files.open', { name: label })}
      onPress={() => navigation.navigate('Viewer', { url, version, title: label, fileName })}
      style={[styles.thumbnail, { width: size, height: size }]}
    >
      <Preview key={url} {...{ url, version, pdf, size }} />
    </Touchable>
  );
}
