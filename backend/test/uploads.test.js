import assert from 'node:assert/strict';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { after, test } from 'node:test';
import { DAY } from '../../rules/dates.js';
import { limits } from '../../rules/limits.js';
import { assertRefused, signUp } from './support/client.js';
import { makePdf, makePhoto } from './support/sample-files.js';
import { startServer } from './support/server.js';
import { stallUpload } from './support/stalling.js';
import { newTenancy } from './support/tenancy.js';

const server = await startServer({ env: { RATE_LIMIT: '6000' } });
after(server.close);

function lower(t, name, value) {
  const stated = limits[name];
  limits[name] = value;
  t.after(() => (limits[name] = stated));
}

const times = (length, make) => Array.from({ length }, make);
const outcomesOf = (uploads) => Promise.all(uploads.map(({ outcome }) => outcome));
const namesOnDisk = () => readdir(server.parts.config.dataDir, { recursive: true });
const pdfOf = (length) => Buffer.concat([makePdf(), Buffer.alloc(length, ' ')], length);

const dailyLimits = [
  ['uploadsPerDay', 5, 'too_many_uploads'],
  ['uploadMiBPerDay', 1, 'too_many_upload_bytes'],
];
for (const [name, value, code] of dailyLimits) {
  test(`uploads that end together stop exactly at ${name}, for that account and day`, async (t) => {
    lower(t, name, value);
    const [greedy, other] = [await signUp(server, 'tenant'), await signUp(server, 'tenant')];
    const before = await namesOnDisk();
    const fifth = pdfOf(200_000);
    const uploads = times(12, () => stallUpload(server, greedy, fifth));
    await other.upload();
    uploads.forEach(({ finish }) => finish());

    assert.deepEqual((await outcomesOf(uploads)).sort(), [
      ...Array(5).fill(201),
      ...Array(7).fill(429),
    ]);
    assertRefused(await greedy.sendFile(fifth), 429, code);
    assert.equal((await namesOnDisk()).length, before.length + 6);
    await other.upload(fifth);
    server.clock.advance(DAY);
    await greedy.signInAgain();
    await greedy.upload(fifth);
  });
}

test('stalled uploads are bounded, keep no one else waiting, and free their places', async () => {
  const [greedy, other] = [await signUp(server, 'tenant'), await signUp(server, 'tenant')];
  for (const ending of ['drop', 'finish']) {
    const uploads = times(limits.uploadsInFlight + 1, () => stallUpload(server, greedy, makePdf()));
    assert.equal(await Promise.race(uploads.map(({ outcome }) => outcome)), 429);
    await other.upload();
    uploads.forEach((upload) => upload[ending]());
    const stored = (await outcomesOf(uploads)).filter((status) => status === 201);
    assert.equal(stored.length, ending === 'drop' ? 0 : limits.uploadsInFlight);
    await other.upload();
  }
});

test('a file or a JSON body that stops arriving is cut off', async (t) => {
  const person = await signUp(server, 'tenant');
  lower(t, 'stallSeconds', 0.2);
  assert.equal(await stallUpload(server, person, makePdf()).outcome, 'cut');

  const headers = { 'content-type': 'application/json', 'content-length': 100 };
  const json = request(`${server.url}/auth/refresh`, { method: 'POST', headers });
  json.write('{');
  await assert.rejects(once(json, 'response'), { code: 'ECONNRESET' });
});

test('a killed worker gives 503 and a line in the log, and the same request then works', async (t) => {
  const log = [];
  const own = await startServer({ logStream: { write: (line) => log.push(line) } });
  t.after(own.close);
  const { tenant, lease } = await newTenancy(own);
  const photo = await makePhoto();
  const calls = [
    () => tenant.sendFile(photo),
    () => tenant.sendFile(makePdf()),
    () => tenant.call('GET', `/leases/${lease.id}/statement/pdf`),
  ];

  const kill = ({ process: child }) => child.once('spawn', () => child.kill('SIGKILL'));
  subscribe('child_process', kill);
  for (const call of calls) assertRefused(await call(), 503, 'worker_lost');
  unsubscribe('child_process', kill);

  assert.equal(log.filter((line) => line.includes('A worker was lost: SIGKILL')).length, 3);
  for (const call of calls) assert.ok((await call()).status < 300);
});
