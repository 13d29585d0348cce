import Tinypool from 'tinypool';

/**
 * Runs the exports of one module in child processes that start on demand and end when idle, so the
 * module's libraries never weigh on the server, and a crash or a hang costs only the task at hand.
 */
export function createLane(moduleUrl, { workers = 1, idleMs = 30_000, taskMs = 30_000 } = {}) {
  const pool = new Tinypool({
    filename: moduleUrl.href,
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: [],
    minThreads: 0,
    maxThreads: workers,
    idleTimeout: idleMs,
  });
  // An idle worker died. No task was lost, and the next one starts another.
  pool.on('error', () => {});

  // Tasks wait here and not in the pool, where their time limit would already be running and where
  // they would be stranded by the death of the last worker.
  const waiting = [];
  let running = 0;
  let closed = false;

  async function run(name, input) {
    if (running < workers) running += 1;
    else await new Promise((takeTurn) => waiting.push(takeTurn));

    const overdue = new AbortController();
    const timer = setTimeout(() => overdue.abort(), taskMs);
    try {
      if (closed) throw new Error('The lane is closed.');
      return await pool.run(input, { name, signal: overdue.signal });
    } finally {
      clearTimeout(timer);
      const next = waiting.shift();
      if (next) next();
      else running -= 1;
    }
  }

  return {
    run,
    isBusy: () => running > 0,
    close() {
      closed = true;
      return pool.destroy();
    },
  };
}
