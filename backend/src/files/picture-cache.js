import { LRUCache } from 'lru-cache';

const CACHE_BYTES = 24 * 1024 * 1024;

export const PICTURE_SIZES = ['thumb', 'page'];

/**
 * Lets a file store remember the pictures lately drawn from its files. They stay in memory, so no
 * backup or folder holds one, and they go when their file does.
 */
export function withPictures(store) {
  const pictures = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length,
    fetchMethod: (key, stale, { context: draw }) => draw(),
    allowStaleOnFetchAbort: true,
  });
  return {
    ...store,
    /** Requests that come together share one `draw()`. One that loses its place draws its own. */
    picture: async (path, size, draw) =>
      (await pictures.fetch(`${path}/${size}`, { context: draw })) ?? draw(),
    async remove(path) {
      await store.remove(path);
      for (const size of PICTURE_SIZES) pictures.delete(`${path}/${size}`);
    },
  };
}
