import { detectKind } from './detect-kind.js';
import { createLane } from './lane.js';

const taskModule = (name) => new URL(`./tasks/${name}.js`, import.meta.url);
// Bytes come back from a worker as a bare Uint8Array.
const asBuffer = ({ buffer, byteOffset, length }) => Buffer.from(buffer, byteOffset, length);

/** All the heavy work on files. Each kind has a lane of its own, so none waits behind another. */
export function createWorkshop() {
  const lanes = {
    photo: createLane(taskModule('photo'), { workers: 2 }),
    // One HEIC takes some 300 MiB to decode, which only the end of its process gives back.
    heic: createLane(taskModule('heic'), { idleMs: 3_000, taskMs: 60_000 }),
    pdf: createLane(taskModule('pdf')),
    drawing: createLane(taskModule('drawing')),
  };
  const drawing = (task) => async (values) => asBuffer(await lanes.drawing.run(task, values));

  return {
    /** `{bytes, contentType}` to store, or `{refusal}` with the code of the cause. */
    async inspect(bytes) {
      if (bytes.length === 0) return { refusal: 'file_empty' };
      const kind = await detectKind(bytes);
      if (!kind) return { refusal: 'file_type' };
      try {
        // A task returns no bytes when the file is to be stored as it came.
        const result = await lanes[kind].run('inspect', bytes);
        return result.refusal ? result : { ...result, bytes: asBuffer(result.bytes ?? bytes) };
      } catch {
        // The decoder threw, crashed or hung.
        return { refusal: 'file_damaged' };
      }
    },

    /** A JPEG of a stored 'photo', or of a 'pdf''s first page. */
    drawPicture: async (kind, bytes, size) =>
      asBuffer(await lanes[kind].run('drawPicture', { bytes, size })),

    drawOffer: drawing('drawOffer'),
    drawDocument: drawing('drawDocument'),
    drawStatement: drawing('drawStatement'),
    writePaymentsSheet: drawing('writePaymentsSheet'),
    drawSampleReceipt: drawing('drawSampleReceipt'),

    /** Starts a photo worker ahead of need, as when an upload begins to arrive. Never throws. */
    warm() {
      // A worker that can't start is reported by the task that needs it.
      if (!lanes.photo.isBusy()) lanes.photo.run('wake').catch(() => {});
    },

    async close() {
      await Promise.all(Object.values(lanes).map((lane) => lane.close()));
    },
  };
}
