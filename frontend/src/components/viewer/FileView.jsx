import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { t } from '../../locales';
import { fileFailureText } from '../../services/files/downloads';
import { isPdf } from '../../services/files/formats';
import { useFile } from '../../services/files/useFile';
import { Failure, Loading } from './fileStates';
import { PdfView } from './PdfView';
import { PhotoViewer } from './PhotoViewer';
import { useViewerStyles } from './viewer.styles';

function Rendered({ file, onRetry, ...props }) {
  const [failed, setFailed] = useState(false);
  const onError = useCallback(() => setFailed(true), []);
  if (failed) return <Failure text={t('files.renderFailed')} onRetry={onRetry} />;
  const Viewer = isPdf(file.type) ? PdfView : PhotoViewer;
  return <Viewer uri={file.uri} onError={onError} {...props} />;
}

function Fetched({ url, version, ...props }) {
  const { file, progress, error, retry } = useFile({ url, version });
  if (error) return <Failure text={fileFailureText(error)} onRetry={retry} />;
  if (!file) return <Loading progress={progress} />;
  return <Rendered file={file} onRetry={retry} {...props} />;
}

/** A photo or a PDF that fills its parent. Only the viewer's screen mounts it: Android can't scroll a PDF inside another scroll. */
export function FileView(props) {
  return (
    <View style={useViewerStyles().frame}>
      <Fetched key={`${props.url} ${props.version}`} {...props} />
    </View>
  );
}
