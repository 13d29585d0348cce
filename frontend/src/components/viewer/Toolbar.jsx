import { View } from 'react-native';
import { IconButton } from '..';
import { t } from '../../locales';
import { useViewerStyles } from './viewer.styles';

const ZOOM_STEP = 1.5;

export function Toolbar({ onZoomBy, children }) {
  return (
    <View style={useViewerStyles().toolbar}>
      {onZoomBy && (
        <>
          <IconButton
            icon="magnify-plus-outline"
            label={t('files.zoomIn')}
            onPress={() => onZoomBy(ZOOM_STEP)}
          />
          <IconButton
            icon="magnify-minus-outline"
            label={t('files.zoomOut')}
            onPress={() => onZoomBy(1 / ZOOM_STEP)}
          />
        </>
      )}
      {children}
    </View>
  );
}
