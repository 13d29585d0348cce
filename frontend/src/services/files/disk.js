import { Directory, File, Paths } from 'expo-file-system';
import { HEAD_BYTES } from './formats';

// Files are found by name, never by a stored address: iOS moves an app's folders at each update.
function privateFolder(parent, folderName) {
  const folder = () => new Directory(Paths[parent], folderName);
  const file = (name) => new File(folder(), name);
  return {
    find: async (name) => (file(name).exists ? file(name).uri : null),

    /** Takes over a temporary file. */
    async adopt(name, uri) {
      folder().create({ idempotent: true });
      await new File(uri).move(file(name), { overwrite: true });
    },

    async copyIn(name, uri) {
      folder().create({ idempotent: true });
      await new File(uri).copy(file(name), { overwrite: true });
    },

    /** Written aside first, so that a crash can't leave half a file under the name. */
    async write(name, bytes) {
      folder().create({ idempotent: true });
      const partial = file(`${name}.part`);
      partial.write(bytes);
      partial.moveSync(file(name), { overwrite: true });
      return file(name).uri;
    },

    list: () =>
      (folder().exists ? folder().list() : []).map(({ name, size, modificationTime }) => ({
        name,
        size,
        writtenAt: modificationTime,
      })),

    remove: (name) => discard(file(name).uri),

    wipe() {
      if (folder().exists) folder().delete();
    },
  };
}

/** Files that belong to drafts. The system may clear a cache, so these are kept outside it. */
export const draftFolder = privateFolder('document', 'attachments');
export const downloadFolder = privateFolder('cache', 'downloads');

export async function examine(uri) {
  const file = new File(uri);
  if (file.size === 0) return { size: 0, head: [] };
  const handle = file.open();
  try {
    return { size: file.size, head: handle.readBytes(Math.min(HEAD_BYTES, file.size)) };
  } finally {
    handle.close();
  }
}

export function discard(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** A file as a part of a form. React Native reads it from the disk as it sends. */
export const formPart = async (uri, type) => ({ uri, type, name: 'upload' });
