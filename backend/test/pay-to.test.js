import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY } from '../../rules/dates.js';
import { assertRefused, signUp } from './support/client.js';
import { startServer } from './support/server.js';
import { newTenancy } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const [IBAN, OTHER_IBAN] = ['SA0380000000608010167519', 'SA4420000001234567891234'];
const NOTHING = { iban: null, accountName: null, contactPhone: null, note: null };

const give = async (landlord, payTo) => (await landlord.patch('/me', { payTo })).payTo;
const shown = async ({ tenant, lease }) => (await tenant.get(`/leases/${lease.id}`)).payTo;
const ibanNotices = async (person) =>
  (await person.list('/notifications')).filter(({ title }) => title.includes('الآيبان'));

test('an IBAN is read however it is spaced or cased, in any digits', async () => {
  const landlord = await signUp(server, 'landlord');
  for (const iban of [
    'sa03 8000 0000 6080 1016 7519',
    '\u200eSA03-8000-0000-6080-1016-7519\u200f',
    'SA٠٣\u00a0٨٠٠٠ ٠٠٠٠ ٦٠٨٠ ١٠١٦ ٧٥١٩',
    'IBAN: SA0380000000608010167519\n',
    '03 8000 0000 6080 1016 7519',
  ])
    assert.equal((await give(landlord, { iban })).iban, IBAN);
});

test('a wrong IBAN is refused with its cause', async () => {
  const landlord = await signUp(server, 'landlord');
  for (const [iban, code] of [
    ['SA0380000000608010167591', 'iban_check'],
    ['SA038000000060801016751', 'iban_length'],
    ['AE070331234567890123456', 'iban_not_saudi'],
    ['608010167519', 'iban_not_saudi'],
  ])
    assertRefused(await landlord.call('PATCH', '/me', { payTo: { iban } }), 422, code);
});

test('tenants see only what was given; a field left out stays, and a blank one goes', async () => {
  const a = await newTenancy(server);
  assert.deepEqual(await shown(a), { ...NOTHING, ibanChangedOn: null, unconfirmed: true });
  await give(a.landlord, { iban: IBAN, contactPhone: '0501234567', note: 'اكتب رقم الشقة' });
  const given = { ...NOTHING, iban: IBAN, contactPhone: '+966501234567' };
  assert.deepEqual(await give(a.landlord, { note: ' ' }), given);
  assert.deepEqual(await shown(a), { ...given, ibanChangedOn: null, unconfirmed: true });
  assert.deepEqual((await a.tenant.list('/leases'))[0].payTo, await shown(a));
  assert.deepEqual(await ibanNotices(a.tenant), []);
  assert.deepEqual(await give(a.landlord, null), NOTHING);
});

test('the warning stays until a payment that the tenant sent is approved', async () => {
  const a = await newTenancy(server);
  await a.record(1, '15000');
  const sent = await a.submit(2, '15000');
  assert.equal((await shown(a)).unconfirmed, true);
  await a.approve(sent);
  assert.equal((await shown(a)).unconfirmed, false);
});

test('a payment for two leases takes the warning off both', async () => {
  const a = await newTenancy(server);
  const b = await newTenancy(server, { landlord: a.landlord, tenant: a.tenant });
  const installmentIds = [a.installments[0].id, b.installments[0].id];
  await a.approve(await a.submit(1, '30000', { installmentId: undefined, installmentIds }));
  assert.deepEqual([(await shown(a)).unconfirmed, (await shown(b)).unconfirmed], [false, false]);
});

test('a changed IBAN is told once to each tenant who owes, unquoted, and marked for 30 days', async () => {
  const a = await newTenancy(server);
  const { landlord, tenant } = a;
  await newTenancy(server, { landlord, tenant });
  const paidUp = await newTenancy(server, { landlord });
  await paidUp.record(1, '60000');
  await give(landlord, { iban: IBAN });
  await give(landlord, { iban: IBAN.toLowerCase(), accountName: 'خالد العتيبي' });
  await Promise.all([give(landlord, { iban: OTHER_IBAN }), give(landlord, { iban: OTHER_IBAN })]);

  const notices = await ibanNotices(tenant);
  assert.deepEqual(
    notices.map(({ kind }) => kind),
    ['lease_update'],
  );
  assert.doesNotMatch(JSON.stringify(notices), /SA\d\d|خالد/);
  assert.deepEqual(await ibanNotices(paidUp.tenant), []);
  for (const [days, mark] of [
    [30, '2025-05-15'],
    [1, null],
  ]) {
    server.clock.advance(days * DAY);
    await tenant.signInAgain();
    assert.equal((await shown(a)).ibanChangedOn, mark);
  }
});

test('removing the IBAN and then giving another is no way around the notice', async () => {
  const a = await newTenancy(server);
  for (const iban of [IBAN, null, OTHER_IBAN]) await give(a.landlord, { iban });
  assert.deepEqual(
    (await ibanNotices(a.tenant)).map(({ title }) => title),
    ['تغيّر رقم الآيبان', 'حُذف رقم الآيبان'],
  );
  assert.notEqual((await shown(a)).ibanChangedOn, null);
});
