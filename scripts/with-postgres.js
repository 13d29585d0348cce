// Runs a command beside a throwaway PostgreSQL cluster on a loopback port, named in TEST_POSTGRES_URL.
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Debian keeps the server's programs off the PATH.
const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const newest = existsSync(DEBIAN_VERSIONS) && Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
const program = (name) => (newest ? join(DEBIAN_VERSIONS, String(newest), 'bin', name) : name);

// PostgreSQL refuses to run as root.
const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
const owner = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

const folder = mkdtempSync(join(tmpdir(), 'rental-lease-postgres-'));
if (owner) chownSync(folder, owner.uid, owner.gid);
const run = (name, ...args) =>
  execFileSync(program(name), ['-D', 'data', ...args], {
    cwd: folder,
    stdio: ['ignore', 'ignore', 'inherit'],
    ...owner,
  });

const [port, password] = [await freePort(), randomUUID()];
writeFileSync(join(folder, 'password'), password);
run(
  'initdb',
  '--username=tester',
  '--pwfile=password',
  '--auth=scram-sha-256',
  '--encoding=UTF8',
  '--no-locale',
  '--no-sync',
);
run('pg_ctl', 'start', '--log=log', '--options', `-h 127.0.0.1 -p ${port} -k ${folder} -N 200`);
try {
  const [command, ...args] = process.argv.slice(2);
  const env = {
    ...process.env,
    TEST_POSTGRES_URL: `postgres://tester:${password}@127.0.0.1:${port}/postgres`,
  };
  const child = spawn(command, args, { stdio: 'inherit', env });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  process.exitCode = (await once(child, 'exit'))[0] ?? 1;
} finally {
  run('pg_ctl', 'stop', '--mode=immediate');
  rmSync(folder, { recursive: true });
}
