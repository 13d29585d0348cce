// Where a browser keeps a draft's files: as long as it keeps the draft.
import { clear, del, get, set } from 'idb-keyval';
import { isSharedDevice } from '../device/storage';

// As bytes, because Safari's private windows refuse to store a Blob.
const inBrowser = {
  async read(name) {
    const file = await get(name);
    return file && new Blob([file.bytes], { type: file.type });
  },
  write: async (name, blob) => set(name, { bytes: await blob.arrayBuffer(), type: blob.type }),
  remove: (name) => del(name),
  wipe: () => clear(),
};

const PREFIX = 'file:';
// Half of a tab's storage. The rest is for drafts and the cache, whose writes must not fail.
const TAB_BUDGET = 2_500_000;

const storedKeys = () => Object.keys(sessionStorage).filter((key) => key.startsWith(PREFIX));
const storageUsed = () => storedKeys().reduce((sum, key) => sum + sessionStorage[key].length, 0);

const toDataUrl = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

const inTab = {
  async read(name) {
    const dataUrl = sessionStorage.getItem(PREFIX + name);
    return dataUrl && (await fetch(dataUrl)).blob();
  },
  async write(name, blob) {
    if (storageUsed() + (blob.size * 4) / 3 <= TAB_BUDGET)
      sessionStorage.setItem(PREFIX + name, await toDataUrl(blob));
  },
  remove: (name) => sessionStorage.removeItem(PREFIX + name),
  wipe: () => storedKeys().forEach((key) => sessionStorage.removeItem(key)),
};

export const keptFiles = () => (isSharedDevice() ? inTab : inBrowser);
