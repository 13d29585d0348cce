// Runs the core job after each way of getting the last commit: its tarball and a clone, both with
// no install script, and a git URL, whose `prepare` builds the web app.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { clientFor } from '../backend/test/support/client.js';
import { spawnServer } from '../backend/test/support/process.js';
import { makePhoto } from '../backend/test/support/sample-files.js';
import { newTenancy } from '../backend/test/support/tenancy.js';

const root = new URL('..', import.meta.url);
const scratch = mkdtempSync(join(tmpdir(), 'rental-lease-install-'));
const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

async function checkWebApp(server) {
  const page = String(await clientFor(server).get('/'));
  const [, script] = /<script src="([^"]+\/index-[^"]+)"/.exec(page);
  assert.ok((await clientFor(server).get(script)).length > 100_000);
}

async function runCoreJob(server) {
  await checkWebApp(server);
  const a = await newTenancy(server);
  const receiptPath = await a.tenant.upload(await makePhoto());
  const { documentId } = await a.approve(await a.submit(1, '15000', { receiptPath }));
  assert.match(String(await a.tenant.get(`/documents/${documentId}/pdf`)), /^%PDF-/);
  return a;
}

async function checkInstall(name, ...source) {
  const folder = join(scratch, name);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', ...source);
  assert.ok(!existsSync(join(folder, 'node_modules/expo')), 'The install brought Expo with it.');

  async function running(command, work) {
    const server = await spawnServer({ DATA_DIR: join(folder, 'data') }, [
      join(folder, 'node_modules/.bin/rental-lease'),
      command,
    ]);
    return work(server).finally(() => server.stop());
  }
  await running('demo', (server) => runCoreJob({ ...server, lastCode: () => '123456' }));
  const { tenant, lease } = await running('serve', runCoreJob);
  const { totals } = await running('serve', (server) =>
    clientFor(server, tenant.accessToken).get(`/leases/${lease.id}`),
  );
  assert.equal(totals.paid, '15000.00');
  console.log(`${name}: demo and serve ran the core job, and it was there after a restart`);
}

async function checkClone() {
  const folder = join(scratch, 'clone');
  execFileSync('git', ['clone', '--quiet', fileURLToPath(root), folder]);
  const env = { ...process.env, DATA_DIR: join(folder, 'data'), npm_config_ignore_scripts: 'true' };
  const server = await spawnServer(env, ['npm', '--prefix', folder, 'start']);
  await runCoreJob(server).finally(() => server.stop('SIGTERM'));
  await assert.rejects(fetch(`${server.url}/health`), 'The server outlived npm.');
  console.log('clone: npm start ran the core job, and SIGTERM to npm stopped it');
}

try {
  const tarball = npm(fileURLToPath(root), 'pack', '--silent', '--pack-destination', scratch)
    .trim()
    .split('\n')
    .at(-1);
  await checkInstall('tarball', join(scratch, tarball), '--ignore-scripts');
  await checkInstall('git', `git+${root.href.replace(/\/$/, '')}`);
  await checkClone();
} finally {
  rmSync(scratch, { recursive: true });
}
