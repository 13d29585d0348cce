import { HEAD_BYTES } from './formats';

const readBlob = async (uri) => (await fetch(uri)).blob();

// A browser may be shared, so files are held in memory and nothing outlives the tab.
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

const PREFIX = 'file:';
// Half of a tab's storage. The rest is for drafts and the cache, whose writes must not fail.
const STORAGE_BUDGET = 2_500_000;

const storedKeys = () => Object.keys(sessionStorage).filter((key) => key.startsWith(PREFIX));
const storageUsed = () => storedKeys().reduce((sum, key) => sum + sessionStorage[key].length, 0);

const toDataUrl = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

const held = memoryFolder();

/** Files that belong to drafts. Those that fit in the tab's storage survive a reload. */
export const draftFolder = {
  async find(name) {
    return (await held.find(name)) ?? sessionStorage.getItem(PREFIX + name);
  },
  async adopt(name, uri) {
    const blob = await readBlob(uri);
    await held.write(name, blob);
    discard(uri);
    if (storageUsed() + (blob.size * 4) / 3 > STORAGE_BUDGET) return;
    sessionStorage.setItem(PREFIX + name, await toDataUrl(blob));
  },
  remove(name) {
    held.remove(name);
    sessionStorage.removeItem(PREFIX + name);
  },
  wipe() {
    held.wipe();
    storedKeys().forEach((key) => sessionStorage.removeItem(key));
  },
};

export const downloadFolder = memoryFolder();

export async function examine(uri) {
  const blob = await readBlob(uri);
  return { size: blob.size, head: new Uint8Array(await blob.slice(0, HEAD_BYTES).arrayBuffer()) };
}

export const discard = (uri) => URL.revokeObjectURL(uri);

export const formPart = readBlob;
