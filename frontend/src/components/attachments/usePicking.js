import { Camera } from 'expo-camera';
import { useRef, useState } from 'react';
import { errorText } from 'rental-lease-management/rules/text/errors';
import { currentLocale, t } from '../../locales';
import { keepAttachment, releaseAttachments } from '../../services/files/attachments';
import { discard } from '../../services/files/disk';
import { isDenied, pickFiles, pickPhotos } from '../../services/files/pickers';

const tooMany = () => errorText('too_many_photos', currentLocale());

/**
 * Brings files into a field from the `camera`, the `library` or a `file`. A field of one file
 * replaces it; a field of several takes them until it is full.
 */
export function usePicking({ paths, setPaths, most, only, waitFor }) {
  const [state, setState] = useState({});
  const picking = useRef(false);
  const room = most === 1 ? 1 : most - paths.length;

  async function keep(picked) {
    setState({ preparing: true });
    const kept = [];
    let problem;
    for (const file of picked) {
      try {
        if (kept.length < room) {
          kept.push(await keepAttachment(file, only));
        } else {
          problem = tooMany();
          discard(file.uri);
        }
      } catch (error) {
        problem = error.userMessage ?? t('files.unreadable');
      }
    }
    if (kept.length > 0) setPaths(most === 1 ? kept : [...paths, ...kept]);
    setState({ problem });
    if (kept.length > 0 && most === 1) await releaseAttachments(paths);
  }

  const add = (picked) => waitFor(keep(picked).catch(() => {}));

  async function openCamera() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setState(granted ? { cameraOpen: true } : { denied: 'camera' });
  }

  async function pick(source) {
    if (room === 0) return setState({ problem: tooMany() });
    // A second picker can't open over the first.
    if (picking.current) return;
    picking.current = true;
    try {
      if (source === 'camera') return await openCamera();
      const picked = await (source === 'library' ? pickPhotos(room) : pickFiles(room, only));
      if (picked.length > 0) add(picked);
    } catch (error) {
      setState(isDenied(error) ? { denied: source } : { problem: t('files.unreadable') });
    } finally {
      picking.current = false;
    }
  }

  function remove(path) {
    setState({});
    setPaths(paths.filter((other) => other !== path));
    releaseAttachments([path]);
  }

  const camera = {
    onPhoto: (photo) => add([photo]),
    onClose: () => setState({}),
    onError: () => setState({ problem: t('files.cameraFailed') }),
  };

  return { ...state, pick, remove, camera };
}
