import { useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { EmptyState, ProgressBar, Spinner, Text } from '..';
import { t } from '../../locales';
import { fileFailureText } from '../../services/files/downloads';
import { isPdf } from '../../services/files/formats';
import { useFile } from '../../services/files/useFile';
import { useTheme } from '../../styles';
import { PdfView } from './PdfView';
import { PhotoView } from './PhotoView';
import { useViewerStyles } from './viewer.styles';

function Loading({ progress }) {
  const styles = useViewerStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.loading}>
      <Spinner aria-hidden size="large" color={colors.accent} />
      <Text variant="label" color="secondary">
        {t('files.downloading')}
      </Text>
      <View style={styles.progress}>
        <ProgressBar value={progress} label={t('files.downloading')} />
      </View>
    </View>
  );
}

function Failure({ text, onRetry }) {
  return (
    <ScrollView contentContainerStyle={useViewerStyles().failure}>
      <EmptyState
        icon="file-alert-outline"
        tone="red"
        title={t('files.openFailed')}
        text={text}
        action={{ title: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </ScrollView>
  );
}

function Rendered({ file, onRetry, ...props }) {
  const [failed, setFailed] = useState(false);
  const onError = useCallback(() => setFailed(true), []);
  if (failed) return <Failure text={t('files.renderFailed')} onRetry={onRetry} />;
  const Viewer = isPdf(file.type) ? PdfView : PhotoView;
  return <Viewer uri={file.uri} onError={onError} {...props} />;
}

function Fetched({ url, version, ...props }) {
  const { file, progress, error, retry } = useFile({ url, version });
  if (error) return <Failure text={fileFailureText(error)} onRetry={retry} />;
  if (!file) return <Loading progress={progress} />;
  return <Rendered file={file} onRetry={retry} {...props} />;
}

/** A photo or a PDF that fills its parent. `onExpand` adds a full-screen button. */
export function FileView(props) {
  return (
    <View style={useViewerStyles().frame}>
      <Fetched key={`${props.url} ${props.version}`} {...props} />
    </View>
  );
}
