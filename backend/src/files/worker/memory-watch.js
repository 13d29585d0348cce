// A thread that ends its process at the memory limit. Node's own limits count neither libvips nor
// WebAssembly, and a timer on the main thread would wait for the decoder.
import { writeSync } from 'node:fs';
import { workerData } from 'node:worker_threads';

setInterval(() => {
  if (process.memoryUsage.rss() <= workerData.memoryBytes) return;
  try {
    writeSync(workerData.alarm, '!');
  } finally {
    process.kill(process.pid, 'SIGKILL');
  }
}, 10);
