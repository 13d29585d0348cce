import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Direction, IconButton, Touchable } from '..';
import { currentDirection, t } from '../../locales';
import { useAttachmentStyles } from './attachments.styles';

/** The camera, over the whole screen. Mount it only once the permission is granted. */
export function CameraSheet({ onPhoto, onClose, onError }) {
  const styles = useAttachmentStyles();
  const { top, bottom } = useSafeAreaInsets();
  const camera = useRef(null);
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);

  function takePhoto() {
    setReady(false);
    camera.current.takePictureAsync({ quality: 0.9, imageType: 'jpg' }).then(onPhoto, onError);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={t('files.camera')}
      onRequestClose={onClose}
    >
      <Direction
        direction={currentDirection()}
        style={[styles.cameraScreen, { paddingTop: top, paddingBottom: bottom }]}
      >
        {/* The ratio makes Android's preview show all that the photo will. */}
        <CameraView
          ref={camera}
          facing="back"
          ratio="4:3"
          enableTorch={torch}
          onCameraReady={() => setReady(true)}
          onMountError={onError}
          style={styles.viewfinder}
        />
        <View style={styles.cameraBar}>
          <IconButton icon="close" color="onPrimary" label={t('common.close')} onPress={onClose} />
          <Touchable
            label={t('files.takePhoto')}
            disabled={!ready}
            onPress={takePhoto}
            style={styles.shutter}
          >
            <View style={[styles.shutterFace, !ready && styles.faded]} />
          </Touchable>
          <IconButton
            icon={torch ? 'flash' : 'flash-off'}
            color="onPrimary"
            label={t(torch ? 'files.torchOff' : 'files.torchOn')}
            onPress={() => setTorch(!torch)}
          />
        </View>
      </Direction>
    </Modal>
  );
}
