import { createTurns } from '../turns.js';
import { startWorker } from './worker/start.js';

/**
 * Runs the exports of one module in child processes that start on demand and end when idle, so the
 * module's libraries never weigh on the server, and a crash or a hang costs only the task at hand.
 */
export function createLane(
  moduleUrl,
  { workers = 1, memoryMiB = 256, idleMs = 30_000, taskMs = 30_000 } = {},
) {
  const turns = createTurns({ slots: workers, perOwner: 1 });
  const places = Array.from({ length: workers }, () => ({}));
  let closed = false;

  async function runAt(place, name, input) {
    if (closed) throw new Error('The lane is closed.');
    const isNew = !place.worker?.isUsable();
    if (isNew) place.worker = startWorker(moduleUrl, { memoryBytes: memoryMiB * 2 ** 20, taskMs });
    const outcome = await place.worker.run(name, input);
    // Only in a new worker is all the memory this task's own.
    return outcome.failure === 'memory' && !isNew ? runAt(place, name, input) : outcome;
  }

  async function runNow(name, input) {
    const place = places.find(({ taken }) => !taken);
    place.taken = true;
    clearTimeout(place.idle);
    try {
      return await runAt(place, name, input);
    } finally {
      place.taken = false;
      place.idle = setTimeout(() => place.worker?.stop(), idleMs).unref();
    }
  }

  return {
    /** Owners take turns. The input is read only when its turn comes, so a queue holds no files. */
    run: (owner, name, readInput) =>
      turns.take(owner, async () => runNow(name, await readInput?.())),
    isBusy: turns.isBusy,
    async close() {
      closed = true;
      await Promise.all(places.map(({ worker }) => worker?.stop()));
    },
  };
}
