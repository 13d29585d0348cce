import { limits } from '../../../rules/limits.js';
import { Refusal } from '../refusal.js';
import { detectKind, HEAD_BYTES } from './detect-kind.js';
import { createLane } from './lane.js';

const taskModule = (name) => new URL(`./tasks/${name}.js`, import.meta.url);
// Bytes may come back from a worker as a bare Uint8Array.
const asBuffer = ({ buffer, byteOffset, length }) => Buffer.from(buffer, byteOffset, length);

/** A worker that was killed or hung says nothing about its file, so the caller is to try again. */
function resultOf({ result, failure, error }) {
  if (failure === 'lost') throw new Refusal(503, 'worker_lost', { cause: error });
  if (failure) throw error;
  return result;
}

/** The code of the refusal, where the file is what made a task fail. */
const faultOf = (kind, { failure }) =>
  ({ threw: 'file_damaged', memory: kind === 'pdf' ? 'pdf_too_heavy' : 'image_pixels' })[failure];

/** `read(length?)` gives a file's bytes, or its first ones. */
function workFor(owner, lanes) {
  const making = (lane) => (task) => async (values) =>
    asBuffer(resultOf(await lane.run(owner, task, () => values)));
  const drawing = making(lanes.drawing);

  async function inspectAs(kind, read) {
    if (kind === 'heic') return lanes.large.run(owner, 'inspectHeic', read);
    const outcome = await lanes[kind].run(owner, 'inspect', read);
    const needsRoom =
      outcome.result?.needsRoom || (kind === 'photo' && outcome.failure === 'memory');
    return needsRoom ? lanes.large.run(owner, 'storePhoto', read) : outcome;
  }

  return {
    /** `{bytes, contentType}` to store, or `{refusal}` with the code of the cause. */
    async inspect(read) {
      const head = await read(HEAD_BYTES);
      if (head.length === 0) return { refusal: 'file_empty' };
      const kind = await detectKind(head);
      if (!kind) return { refusal: 'file_type' };
      const outcome = await inspectAs(kind, read);
      const refusal = faultOf(kind, outcome) ?? resultOf(outcome).refusal;
      if (refusal) return { refusal };
      // A task returns no bytes when the file is to be stored as it came.
      const { bytes, contentType } = outcome.result;
      return { bytes: asBuffer(bytes ?? (await read())), contentType };
    },

    /** A JPEG of a stored 'photo', or of the first page of a 'pdf'. */
    async drawPicture(kind, read, size) {
      const readInput = async () => ({ bytes: await read(), size });
      const outcome = await lanes[kind].run(owner, 'drawPicture', readInput);
      const fault = faultOf(kind, outcome);
      if (fault) throw new Refusal(422, fault);
      // Copied, since a view would keep the worker's whole message for as long as it is cached.
      return Buffer.from(resultOf(outcome));
    },

    drawOffer: drawing('drawOffer'),
    drawDocument: drawing('drawDocument'),
    drawStatement: drawing('drawStatement'),
    writePaymentsSheet: making(lanes.sheets)('writePaymentsSheet'),
    drawSampleReceipt: drawing('drawSampleReceipt'),

    /** Starts a photo worker ahead of need, as when an upload begins to arrive. Never throws. */
    warm() {
      // A worker that can't start is reported by the task that needs it.
      if (!lanes.photo.isBusy()) lanes.photo.run(owner, 'wake').catch(() => {});
    },
  };
}

/**
 * All the heavy work on files. Each kind has a lane of its own, so none waits behind another, and
 * in each lane the accounts take turns.
 */
export function createWorkshop() {
  const lanes = {
    photo: createLane(taskModule('photo'), { workers: 2 }),
    // What must be decoded whole takes memory that only the end of its process gives back.
    large: createLane(taskModule('large'), {
      memoryMiB: limits.decodingMiB,
      idleMs: 3_000,
      taskMs: 60_000,
    }),
    pdf: createLane(taskModule('pdf'), { memoryMiB: 384 }),
    drawing: createLane(taskModule('drawing'), { memoryMiB: 1024 }),
    sheets: createLane(taskModule('sheets'), { memoryMiB: 512, idleMs: 3_000 }),
  };
  return {
    ...workFor(null, lanes),
    forAccount: (id) => workFor(id, lanes),
    async close() {
      await Promise.all(Object.values(lanes).map((lane) => lane.close()));
    },
  };
}
