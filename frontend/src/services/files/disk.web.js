import { HEAD_BYTES } from './formats';
import { keptFiles } from './keptFiles.web';

const readBlob = async (uri) => (await fetch(uri)).blob();

function memoryFolder() {
  const files = new Map();
  function remove(name) {
    if (files.has(name)) discard(files.get(name).uri);
    files.delete(name);
  }
  return {
    find: async (name) => files.get(name)?.uri ?? null,
    async write(name, bytes, type = bytes.type) {
      const blob = new Blob([bytes], { type });
      const uri = URL.createObjectURL(blob);
      remove(name);
      files.set(name, { name, uri, size: blob.size, writtenAt: Date.now() });
      return uri;
    },
    async copyIn(name, uri) {
      await this.write(name, await readBlob(uri));
    },
    list: () => [...files.values()],
    remove,
    wipe: () => [...files.keys()].forEach(remove),
  };
}

const held = memoryFolder();

/** Files that belong to drafts. One that the browser has no room for lasts until a reload. */
export const draftFolder = {
  async find(name) {
    const blob = !(await held.find(name)) && (await keptFiles().read(name));
    // Another call may have read it meanwhile, and handed out its address.
    return (await held.find(name)) ?? (blob ? held.write(name, blob) : null);
  },
  async adopt(name, uri) {
    const blob = await readBlob(uri);
    await held.write(name, blob);
    discard(uri);
    await Promise.allSettled([keptFiles().write(name, blob)]);
  },
  remove(name) {
    held.remove(name);
    return keptFiles().remove(name);
  },
  wipe() {
    held.wipe();
    return keptFiles().wipe();
  },
};

export const downloadFolder = memoryFolder();

export async function examine(uri) {
  const blob = await readBlob(uri);
  return { size: blob.size, head: new Uint8Array(await blob.slice(0, HEAD_BYTES).arrayBuffer()) };
}

export const discard = (uri) => URL.revokeObjectURL(uri);

export const formPart = readBlob;
