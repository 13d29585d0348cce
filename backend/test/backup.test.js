import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { open, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { tablesOf } from '../src/database/tables.js';
import { assertBooksBalance } from './support/books.js';
import { clientFor, signUp } from './support/client.js';
import { everyRoute } from './support/every-route.js';
import { runCommand } from './support/process.js';
import { makePhoto } from './support/sample-files.js';
import { everythingStored } from './support/server.js';
import {
  assertFails,
  assertRuns,
  newFolder,
  newStore,
  serverOn,
  signInLater,
  SQLITE,
} from './support/stores.js';
import { newTenancy, OFFER, UNIT } from './support/tenancy.js';

const NOT_RESTORED = { except: ['sessions', 'tokens', 'signInCodes', 'storeIdentity'] };

async function setUp(t, { from, to } = {}) {
  const [source, target, folder] = [
    await newStore(t, from),
    await newStore(t, to),
    await newFolder(t),
  ];
  return { source, target, folder, server: await serverOn(t, source) };
}

for (const [name, engines] of [
  ['from SQLite', { from: SQLITE }],
  ['to SQLite', { to: SQLITE }],
]) {
  test(`backup and restore round-trip every record and file, ${name}`, async (t) => {
    const { source, target, folder, server } = await setUp(t, engines);
    const { a, calls, waiting } = await everyRoute(server);
    const request = await a.openRequest({ photoPaths: [await a.tenant.upload(await makePhoto())] });
    const key = { 'idempotency-key': 'k' };
    await a.tenant.post(`/requests/${request.id}/comments`, { body: 'شكرًا' }, key);
    await a.tenant.post(calls['POST /leases/:id/decline'].path);
    await server.runDailyJob();
    assert.deepEqual(
      (await server.db.introspection.getTables()).map(({ name }) => name).sort(),
      (await tablesOf(server.parts.database)).map(({ name }) => name).sort(),
    );
    const before = await everythingStored(server, NOT_RESTORED);

    assert.match(
      await assertRuns(['backup', folder], source),
      /^Backed up \d+ records and \d+ files/,
    );
    assert.match(
      await assertRuns(['restore', folder], target),
      /^Restored \d+ records and \d+ files/,
    );
    const restored = await serverOn(t, target);
    assert.equal(await everythingStored(restored, NOT_RESTORED), before);
    const path = `/files/${waiting.receiptPath}`;
    const landlord = await signInLater(restored, a.landlord);
    assert.deepEqual(await landlord.get(path), await a.landlord.get(path));

    await assertFails(['restore', folder], target, /already has accounts/);
    await assertFails(['backup', folder], source, /is not empty/);
  });
}

test('a backup taken under load is consistent', async (t) => {
  const { source, target, folder, server } = await setUp(t);
  const { a } = await everyRoute(server);
  let result;
  runCommand(['backup', folder], source).then((finished) => (result = finished));
  while (!result) {
    const payment = await a.submit(3, '1', { receiptPath: await a.tenant.upload() });
    await a.approve(payment, { shortfall: 'keep' });
  }
  assert.equal(result.code, 0);
  await assertRuns(['restore', folder], target);
  await assertBooksBalance({
    ...a,
    landlord: await signInLater(await serverOn(t, target), a.landlord),
  });
});

test('bad files are listed, and all the rest is backed up and restored', async (t) => {
  const { source, target, folder, server } = await setUp(t);
  const a = await newTenancy(server);
  const paths = [];
  for (const seq of [1, 2, 3, 4]) {
    paths.push(await a.tenant.upload());
    await a.tenant.post('/confirmations', a.paymentOf(seq, '15000', { receiptPath: paths.at(-1) }));
  }
  const [missing, damaged, rotting, sound] = paths;
  const listed = (output) => output.match(/\w{40} is \w+/g).sort();

  await rm(join(source.DATA_DIR, 'files', missing));
  await writeFile(join(source.DATA_DIR, 'files', damaged), 'rot');
  assert.deepEqual(
    listed(await assertFails(['backup', folder], source, /^Backed up \d+ records and 2 files/)),
    [`${missing} is missing`, `${damaged} is damaged`].sort(),
  );
  await writeFile(join(folder, 'files', rotting), 'rot');
  assert.deepEqual(
    listed(await assertFails(['restore', folder], target, /^Restored \d+ records and 1 files/)),
    [`${missing} is missing`, `${damaged} is missing`, `${rotting} is damaged`].sort(),
  );
  const landlord = await signInLater(await serverOn(t, target), a.landlord);
  assert.equal((await landlord.list('/confirmations')).length, 4);
  assert.deepEqual(await landlord.get(`/files/${sound}`), await a.landlord.get(`/files/${sound}`));
});

test('an account that is deleted during a backup is no fault, and leaves nothing in it', async (t) => {
  const { source, target, folder, server } = await setUp(t);
  const leaving = await signUp(server, 'landlord');
  const { id: unitId } = await leaving.post('/units', UNIT);
  const paths = [await leaving.upload(), await leaving.upload()].sort();
  for (const pdfPath of paths) await leaving.post('/offers', { ...OFFER, unitId, pdfPath });
  const staying = await (await signUp(server, 'tenant')).upload();

  // A pipe in the first file's place holds the backup after its snapshot.
  const first = join(source.DATA_DIR, 'files', paths[0]);
  const bytes = await readFile(first);
  await rm(first);
  execFileSync('mkfifo', [first]);
  const backingUp = assertRuns(['backup', folder], source);
  const pipe = await open(first, 'w');
  await leaving.delete('/me');
  await pipe.writeFile(bytes);
  await pipe.close();

  await backingUp;
  assert.deepEqual(await readdir(join(folder, 'files')), [staying]);
  await assertRuns(['restore', folder], target);
  assert.ok(!(await everythingStored(await serverOn(t, target))).includes(leaving.fullName));
});

test('no session survives a restore, and the operator can skip the numbers issued since', async (t) => {
  const { source, target, folder, server } = await setUp(t);
  const a = await newTenancy(server);
  await a.record(1, '15000');
  await assertRuns(['backup', folder], source);
  assert.equal((await a.record(2, '15000')).documentNumber, 'RV-000002');

  assert.match(await assertRuns(['restore', folder], target), /will repeat[^]*skip-numbers/);
  await assertFails(['skip-numbers', '-5'], target, /^Usage/);
  await assertRuns(['skip-numbers', '100'], target);
  const restored = await serverOn(t, target);
  const { accessToken, refreshToken } = a.landlord;
  const stale = clientFor(restored, accessToken);
  assert.equal((await stale.call('GET', '/me')).status, 401);
  assert.equal((await stale.call('POST', '/auth/refresh', { refreshToken })).status, 401);

  const landlord = await signInLater(restored, a.landlord);
  const payment = await landlord.post('/confirmations', a.paymentOf(2, '15000'));
  const invoice = await landlord.post('/documents', {
    type: 'invoice',
    amount: '1',
    issueDate: '2025-01-01',
  });
  assert.deepEqual([payment.documentNumber, invoice.number], ['RV-000102', 'INV-000101']);
});
