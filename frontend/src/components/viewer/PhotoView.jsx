import { useEffect, useMemo, useState } from 'react';
import { Animated, Image, PixelRatio, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { IconButton } from '..';
import { t } from '../../locales';
import { Toolbar } from './Toolbar';
import { usePhotoPose } from './usePhotoPose';
import { useViewerStyles } from './viewer.styles';

function PosedPhoto({ uri, label, photo, frame, onError }) {
  const styles = useViewerStyles();
  const pose = usePhotoPose(useMemo(() => ({ photo, frame }), [photo, frame]));
  return (
    <>
      <GestureDetector gesture={pose.gesture}>
        <View collapsable={false} style={styles.photoStage}>
          <Animated.View
            testID="photo"
            style={[styles.photo, photo, { transform: pose.transform }]}
          >
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              resizeMode="contain"
              resizeMethod="none"
              fadeDuration={0}
              onError={onError}
              style={photo}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Toolbar onZoomBy={pose.zoomBy}>
        <View style={styles.fill} />
        <IconButton icon="rotate-right" label={t('files.rotate')} onPress={() => pose.turnBy(1)} />
      </Toolbar>
    </>
  );
}

export function PhotoView({ uri, onError, ...props }) {
  const styles = useViewerStyles();
  const [photo, setPhoto] = useState(null);
  const [frame, setFrame] = useState(null);

  // Phones decode an image at the size of its view. So the view has the photo's own pixel size, and
  // is scaled down to fit: the other way round, zooming in would blur the small print.
  useEffect(() => {
    const points = (pixels) => pixels / PixelRatio.get();
    Image.getSize(
      uri,
      (width, height) => setPhoto({ width: points(width), height: points(height) }),
      onError,
    );
  }, [uri, onError]);

  // A covered screen is laid out with no size on the web.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && layout.height > 0 && setFrame(layout);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <View testID="photo-frame" onLayout={measure} style={styles.aboveToolbar} />
      {photo && frame && <PosedPhoto {...{ uri, photo, frame, onError }} {...props} />}
    </GestureHandlerRootView>
  );
}
