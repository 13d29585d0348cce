// The real command, in a process of its own.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

const settings = (env) => ({ PATH: process.env.PATH, PORT: '0', RATE_LIMIT: '0', ...env });

/** Runs a command to its end, and gives `{code, output}`. */
export const runCommand = (args, env) =>
  new Promise((resolve) => {
    execFile(process.execPath, [CLI, ...args], { env: settings(env) }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    );
  });

/** Starts `serve`, or another command line that listens, and reads sign-in codes off its terminal. */
export async function spawnServer(env, [program, ...args] = [process.execPath, CLI, 'serve']) {
  const child = spawn(program, args, { env: settings(env), stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const terminal = createInterface({ input: child.stdout });
  const lines = [];
  terminal.on('line', (line) => lines.push(line));

  async function takeLine(pattern) {
    for (;;) {
      const index = lines.findIndex((line) => pattern.test(line));
      if (index >= 0) return pattern.exec(lines.splice(index, 1)[0])[1];
      const ended = await Promise.race([once(terminal, 'line').then(() => false), exited]);
      if (ended) throw new Error(`The server ended with ${ended}:\n${lines.join('\n')}`);
    }
  }

  return {
    url: await takeLine(/^Listening on (\S+)/),
    pid: child.pid,
    lastCode: (phone) => takeLine(new RegExp(`^SMS to …${phone.slice(-4)}:.*(\\d{6})`)),
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

export const demoCommand = [process.execPath, CLI, 'demo'];
