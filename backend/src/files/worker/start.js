import { fork } from 'node:child_process';
import { once } from 'node:events';

const MEMORY_ALARM = 4;

/**
 * A child process that runs a module's exports, one at a time. A run gives `{result}`, or else
 * `{failure, error}`, where the failure is 'threw', 'memory' or 'lost'.
 */
export function startWorker(moduleUrl, { memoryBytes, taskMs }) {
  const settings = JSON.stringify({ moduleUrl, memoryBytes, alarm: MEMORY_ALARM });
  const child = fork(new URL('./main.js', import.meta.url), [settings], {
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc', 'pipe'],
  });
  let usable = true;
  let verdict;
  const lost = (cause) => ({ failure: 'lost', error: new Error(`A worker was lost: ${cause}.`) });
  const ended = once(child, 'close')
    .then(
      ([code, signal]) => verdict ?? lost(signal ?? `exit code ${code}`),
      (error) => lost(error.message),
    )
    .finally(() => (usable = false));
  child.stdio?.[MEMORY_ALARM].on('data', () => {
    verdict = { failure: 'memory', error: new Error('A worker passed its memory limit.') };
  });

  let settle;
  ended.then((outcome) => settle?.(outcome));
  child.on('message', (outcome) => settle(outcome));

  function stop() {
    usable = false;
    child.kill('SIGKILL');
    return ended;
  }

  async function run(name, input) {
    const timer = setTimeout(() => {
      verdict = lost(`${name} took over ${taskMs} ms`);
      stop();
    }, taskMs);
    const outcome = await new Promise((resolve) => {
      settle = resolve;
      child.send({ name, input }, (error) => error && stop());
    }).finally(() => clearTimeout(timer));
    if (outcome.spent) await stop();
    return outcome;
  }

  return { run, stop, isUsable: () => usable };
}
