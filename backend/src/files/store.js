// Where file bytes live: a folder, or memory for the demo.
import { createReadStream } from 'node:fs';
import { mkdir, open, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withPictures } from './picture-cache.js';

async function flushFolder(folder) {
  // Windows can't open a folder to flush it, and journals its entries anyway.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** A record can outlive its bytes, as after a restore that had to leave them out. */
function markLost(error) {
  throw Object.assign(error, { isLostFile: error.code === 'ENOENT' });
}

export async function folderStore(folder) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const remove = (path) => rm(join(folder, path), { force: true });
  return withPictures({
    /** On disk before it returns, because a record will name it next. */
    async save(path, bytes) {
      try {
        await writeFile(join(folder, path), bytes, { flush: true, mode: 0o600 });
        await flushFolder(folder);
      } catch (error) {
        await remove(path);
        throw error;
      }
    },
    read: (path) => readFile(join(folder, path)).catch(markLost),
    /** `{bytes, size}` for a reply. They are a stream, so that a slow reader holds no memory. */
    async download(path) {
      const { size } = await stat(join(folder, path)).catch(markLost);
      return { bytes: createReadStream(join(folder, path)), size };
    },
    remove,
  });
}

export function memoryStore() {
  const files = new Map();
  return withPictures({
    save: async (path, bytes) => void files.set(path, bytes),
    read: async (path) => files.get(path),
    download: async (path) => ({ bytes: files.get(path) }),
    remove: async (path) => void files.delete(path),
  });
}
