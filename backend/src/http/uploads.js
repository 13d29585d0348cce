import { tmpdir } from 'node:os';
import multipart from '@fastify/multipart';
import { limits } from '../../../rules/limits.js';
import { withSpool } from '../files/spool.js';
import { invalid, Refusal } from '../refusal.js';
import { createTurns } from '../turns.js';

// Room for the boundaries and headers around the file.
const MULTIPART_BYTES = limits.fileBytes + limits.bodyBytes;

async function receive(request, spool) {
  const { socket } = request.raw;
  socket.setTimeout(limits.stallSeconds * 1000);
  try {
    // The parser would wait for ever on a request that is already gone.
    const part = !request.raw.destroyed && (await request.file());
    if (part?.fieldname !== 'file') throw invalid('file', 'required');
    await spool.write(part.file);
    if (part.file.truncated) throw new Refusal(413, 'file_too_large');
  } catch (error) {
    // The parser's own errors, from a body that is cut short or malformed, carry no status.
    const isKnown = error instanceof Refusal || error.statusCode || error.syscall === 'write';
    throw isKnown ? error : new Refusal(422, 'bad_request');
  } finally {
    socket.setTimeout(0);
  }
}

/** Adds `request.withUpload(work)`, which calls `work(read)` once the file has arrived whole. */
export async function acceptUploads(app, { config, demo }) {
  await app.register(multipart, {
    limits: { fileSize: limits.fileBytes, files: 1, fields: 10, fieldSize: 1024 },
  });
  const inFlight = new Set();
  // A file is in memory from its inspection until it is saved.
  const turns = createTurns({ slots: 32, perOwner: 2 });

  app.decorateRequest('withUpload', async function (work) {
    if (Number(this.headers['content-length']) > MULTIPART_BYTES)
      throw new Refusal(413, 'file_too_large');
    const owner = this.caller.user.id;
    const own = [...inFlight].filter(({ caller }) => caller.user.id === owner);
    if (config.rateLimit > 0 && own.length >= limits.uploadsInFlight)
      throw new Refusal(429, 'too_many_requests', { retryAfter: 1 });

    inFlight.add(this);
    try {
      return await withSpool(demo ? tmpdir() : config.dataDir, async (spool) => {
        await receive(this, spool);
        return turns.take(owner, () => work(spool.read));
      });
    } finally {
      inFlight.delete(this);
    }
  });
}
