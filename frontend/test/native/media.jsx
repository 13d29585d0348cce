// The phone's pickers, camera and image codec. Files live in expo-file-system's own stand-in.
import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { useEffect, useImperativeHandle } from 'react';
import { requireInNode } from './nodeModules';

const sharp = (...input) => requireInNode('sharp')(...input);

/** What the user will do next: the files that they pick or photograph, and what they allow. */
export const user = {};

export const resetMedia = () =>
  Object.assign(user, { picks: [], allowsCamera: true, allowsLibrary: true });
resetMedia();

export const bytesAt = (uri) => Buffer.from(new File(uri).bytesSync());

function temporaryFile(bytes) {
  const file = new File(Paths.cache, `temporary-${randomUUID()}`);
  file.write(bytes);
  return file.uri;
}

function takePicks() {
  const assets = user.picks
    .splice(0)
    .map(({ bytes, name }) => ({ uri: temporaryFile(bytes), name, fileName: name }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const documentPicker = { getDocumentAsync: async () => takePicks() };

export const imagePicker = {
  async launchImageLibraryAsync() {
    if (user.allowsLibrary) return takePicks();
    throw Object.assign(new Error('Rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  },
};

export const camera = {
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: user.allowsCamera }) },
  CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: takePicks().assets[0].uri }),
    }));
    useEffect(onCameraReady, []); // eslint-disable-line react-hooks/exhaustive-deps -- Once a mount.
    return null;
  },
};

function manipulate(source) {
  const image = source.raw
    ? sharp(source.data, { raw: source.raw })
    : sharp(bytesAt(source)).rotate();
  const context = {
    resize: (size) => (image.resize({ ...size, fit: 'fill' }), context),
    release() {},
    async renderAsync() {
      const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
      const raw = { width: info.width, height: info.height, channels: info.channels };
      async function saveAsync({ compress }) {
        const jpeg = sharp(data, { raw }).jpeg({ quality: Math.round(compress * 100) });
        return { uri: temporaryFile(await jpeg.toBuffer()) };
      }
      return { ...raw, data, raw, saveAsync, release() {} };
    },
  };
  return context;
}

export function measureImage(uri, onSize, onError) {
  sharp(bytesAt(uri))
    .metadata()
    .then(({ width, height }) => onSize(width, height), onError);
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };

/** React Native's FormData as the bytes that the phone would send, read from the disk. */
export function encodeForm(form) {
  const parts = form.getParts().flatMap(({ headers, uri }) => {
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    return [Buffer.from(`--part\r\n${lines.join('')}\r\n`), bytesAt(uri), Buffer.from('\r\n')];
  });
  return {
    type: 'multipart/form-data; boundary=part',
    body: Buffer.concat([...parts, Buffer.from('--part--\r\n')]),
  };
}
