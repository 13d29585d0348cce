import { downloadFolder } from './disk';
import { extensionOf, SPREADSHEET } from './formats';

export const CACHE_BYTES = 100 * 1024 * 1024;

// All that the server gives out.
const TYPES = ['image/jpeg', 'image/png', 'application/pdf', SPREADSHEET];

// Reading a file leaves no mark on the disk, so use is remembered only while the app runs.
const usedAt = new Map();

const fileName = (key, type) => `${key.replace(/[^\w-]/g, '_')}.${extensionOf(type)}`;

function evictFor(incomingBytes) {
  const lastUse = ({ name, writtenAt }) => Math.max(usedAt.get(name) ?? 0, writtenAt);
  let total = incomingBytes;
  for (const file of downloadFolder.list().sort((a, b) => lastUse(b) - lastUse(a))) {
    total += file.size;
    if (total <= CACHE_BYTES) continue;
    downloadFolder.remove(file.name);
    usedAt.delete(file.name);
  }
}

/** Downloaded files, as `{uri, type}`. The least recently used go when the cap is reached. */
export const fileCache = {
  async read(key) {
    for (const type of TYPES) {
      const uri = await downloadFolder.find(fileName(key, type));
      if (!uri) continue;
      usedAt.set(fileName(key, type), Date.now());
      return { uri, type };
    }
    return null;
  },

  async write(key, bytes, type) {
    // Such as the sign-in page of a hotel's network.
    if (!TYPES.includes(type)) throw new Error(`The reply is no file of ours: ${type}`);
    evictFor(bytes.length);
    return { uri: await downloadFolder.write(fileName(key, type), bytes, type), type };
  },

  /** Only a type that every phone shows is kept. */
  async copyIn(key, uri, type) {
    if (!TYPES.includes(type)) return;
    await downloadFolder.copyIn(fileName(key, type), uri);
    evictFor(0);
  },

  remove: (key) => TYPES.forEach((type) => downloadFolder.remove(fileName(key, type))),

  wipe() {
    usedAt.clear();
    downloadFolder.wipe();
  },
};
