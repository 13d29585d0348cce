// What a worker process runs.
import { Worker } from 'node:worker_threads';

const settings = JSON.parse(process.argv[2]);

new Worker(new URL('./memory-watch.js', import.meta.url), { workerData: settings }).unref();
const tasks = import(settings.moduleUrl);

async function outcomeOf(task, input) {
  try {
    return { result: await task(input) };
  } catch (error) {
    return { failure: 'threw', error };
  }
}

process.on('message', async ({ name, input }) => {
  const outcome = await outcomeOf((await tasks)[name], input);
  // WebAssembly neither gives memory back nor recovers from a trap, and the next file mustn't pay.
  const spent =
    outcome.error instanceof WebAssembly.RuntimeError ||
    process.memoryUsage.rss() > settings.memoryBytes * 0.6;
  process.send({ ...outcome, spent }, () => {});
});
