import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { join } from 'node:path';

/**
 * Gives `work` a file for an upload to arrive in, so that a slow one holds no memory. The file has
 * no name, so even a crash leaves no photo behind with its location still in it.
 */
export async function withSpool(folder, work) {
  const path = join(folder, `.upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    return await work({
      write: (stream) => file.writeFile(stream),
      async read(most = Infinity) {
        const bytes = Buffer.alloc(Math.min(most, (await file.stat()).size));
        await file.read(bytes, 0, bytes.length, 0);
        return bytes;
      },
    });
  } finally {
    await file.close();
  }
}
