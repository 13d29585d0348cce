import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

// Each gives `{uri, name}` for every file picked, and none if the user backs out. The `uri` must be
// a copy, never the user's own file, because it is moved or deleted afterwards.

/** The system's picker needs no permission on current phones, so none is asked for beforehand. */
export async function pickPhotos(room) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: room > 1,
    selectionLimit: room,
    quality: 1,
  });
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName }));
}

export const isDenied = (error) => /PERMISSION/.test(error.code);

export async function pickFiles(room, only) {
  // A receipt saved from a chat often has no type, so any file may be picked; its content decides.
  const type = { pdf: 'application/pdf', photo: 'image/*' }[only] ?? '*/*';
  const { assets } = await getDocumentAsync({
    type,
    multiple: room > 1,
    base64: false,
    copyToCacheDirectory: true,
  });
  return assets ?? [];
}
