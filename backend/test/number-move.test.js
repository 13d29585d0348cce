import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY, MINUTE } from '../../rules/dates.js';
import { moveAccount } from '../src/services/accounts/number-move.js';
import { createContext } from '../src/services/common/context.js';
import { assertRefused, clientFor, newPhone, signUp, verifiedSession } from './support/client.js';
import { startServer } from './support/server.js';
import { LEASE_A, newTenancy, UNIT } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const withKey = () => ({ 'idempotency-key': randomUUID() });
const newestNotice = async (person) => (await person.list('/notifications'))[0];
const leaseIds = async (person) => (await person.list('/leases?as=tenant')).map(({ id }) => id);
const operatorMoves = (input) => moveAccount(createContext(server.parts), input);

async function codeFor(person, phone) {
  server.clock.advance(MINUTE);
  await person.post('/me/phone/send', { phone }, withKey());
  return { phone, code: server.lastCode(phone) };
}

const move = async (person, phone) =>
  person.call('POST', '/me/phone', await codeFor(person, phone), withKey());

const leaseTo = async (landlord, tenantPhone) =>
  landlord.post('/leases', {
    ...LEASE_A,
    tenantPhone,
    unitId: (await landlord.post('/units', UNIT)).id,
  });

/** Sends a code, and gives a function that answers with it. */
async function startSignIn(phone) {
  server.clock.advance(MINUTE);
  const nobody = clientFor(server);
  await nobody.post('/auth/otp/send', { phone });
  const code = server.lastCode(phone);
  return (more) => nobody.call('POST', '/auth/otp/verify', { phone, code, ...more });
}

test('an account moves with its leases, its landlords are told, and its other sessions end', async () => {
  const a = await newTenancy(server);
  await a.approve(await a.submit(1, '15000'));
  const phone = newPhone();
  const waiting = await leaseTo(await signUp(server, 'landlord'), phone);
  server.clock.advance(MINUTE);
  const otherDevice = clientFor(
    server,
    (await verifiedSession(server, a.tenant.phone)).accessToken,
  );
  const atProfileSetup = clientFor(server, (await verifiedSession(server, phone)).accessToken);

  const answer = await codeFor(a.tenant, phone);
  assert.ok(server.messages.at(-1).text.length <= 70);
  const moved = await a.tenant.post('/me/phone', answer, withKey());
  assert.deepEqual([moved.id, moved.phone], [a.tenant.id, phone]);
  assert.deepEqual(await a.tenant.post('/me/phone', answer), moved);

  assert.deepEqual((await leaseIds(a.tenant)).sort(), [a.lease.id, waiting.id].sort());
  assert.equal((await a.landlord.list(`/leases?q=${phone.slice(4)}`))[0].tenantPhone, phone);
  assert.equal((await newestNotice(a.landlord)).title, 'تغيّر رقم المستأجر');
  for (const device of [otherDevice, atProfileSetup])
    assertRefused(await device.call('GET', '/me'), 401, 'no_session');

  assert.deepEqual(await leaseIds(await signUp(server, 'tenant', { phone: a.tenant.phone })), []);
  assert.equal((await (await startSignIn(phone))()).body.user.id, a.tenant.id);
});

test("a landlord's contact number follows when it was the old number", async () => {
  const landlord = await signUp(server, 'landlord');
  await landlord.patch('/me', { payTo: { contactPhone: landlord.phone } });
  const phone = newPhone();
  assert.equal((await move(landlord, phone)).body.payTo.contactPhone, phone);
});

test("a move is refused to the same number, another account's, or one's own tenant's", async () => {
  const [person, other] = [await signUp(server, 'landlord'), await signUp(server, 'tenant')];
  const same = await person.call('POST', '/me/phone/send', { phone: person.phone });
  assertRefused(same, 422, 'number_unchanged');
  assertRefused(await move(person, other.phone), 409, 'phone_taken');
  const { tenantPhone } = await leaseTo(person, newPhone());
  assertRefused(await move(person, tenantPhone), 409, 'number_on_own_lease');
  assert.equal((await person.get('/me')).phone, person.phone);
});

test("a move's code moves that account only, signs nobody in, and dies at the fifth wrong try", async () => {
  const [person, other] = [await signUp(server, 'tenant'), await signUp(server, 'tenant')];
  const answer = await codeFor(person, newPhone());
  assertRefused(await other.call('POST', '/me/phone', answer), 422, 'code_expired');
  assertRefused(await other.call('POST', '/auth/otp/verify', answer), 422, 'code_expired');
  const wrong = { ...answer, code: answer.code === '000000' ? '000001' : '000000' };
  for (const status of [422, 422, 429])
    assert.equal((await person.call('POST', '/me/phone', wrong, withKey())).status, status);
  assertRefused(await person.call('POST', '/me/phone', answer), 422, 'code_expired');
});

test('a move and a Profile setup on one number at once leave it one account', async () => {
  for (let round = 0; round < 10; round++) {
    const [person, phone] = [await signUp(server, 'tenant'), newPhone()];
    const newcomer = clientFor(server, (await verifiedSession(server, phone)).accessToken);
    const answer = await codeFor(person, phone);
    const replies = await Promise.all([
      person.call('POST', '/me/phone', answer),
      newcomer.call('POST', '/me', { fullName: 'سارة', role: 'tenant' }),
    ]);
    const statuses = replies.map(({ status }) => status);
    assert.match(statuses.join(), /^(200,40[19]|409,201)$/);
  }
});

test('of two devices that move one account at once, one wins and stays signed in', async () => {
  for (let round = 0; round < 10; round++) {
    const person = await signUp(server, 'tenant');
    server.clock.advance(MINUTE);
    const other = clientFor(server, (await verifiedSession(server, person.phone)).accessToken);
    const devices = [person, other];
    const answers = [await codeFor(person, newPhone()), await codeFor(other, newPhone())];
    const replies = await Promise.all(
      devices.map((device, index) => device.call('POST', '/me/phone', answers[index])),
    );
    const statuses = replies.map(({ status }) => status);
    assert.deepEqual(statuses.toSorted(), [200, 401]);
    const winner = statuses.indexOf(200);
    assert.equal((await devices[winner].get('/me')).phone, answers[winner].phone);
  }
});

test('an account in use is never asked its name, nor freed', async () => {
  const person = await signUp(server, 'tenant');
  server.clock.advance(20 * DAY);
  await clientFor(server).post('/auth/refresh', { refreshToken: person.refreshToken });
  server.clock.advance(179 * DAY);
  const answer = await startSignIn(person.phone);
  assert.equal((await answer({ newHolder: true })).body.user.id, person.id);
});

test('after 180 days the right code also needs the first and last name, which is never shown', async () => {
  const person = await signUp(server, 'tenant', { fullName: 'عبد الله بن أحمد الأحمدي' });
  server.clock.advance(180 * DAY);
  const answer = await startSignIn(person.phone);
  assertRefused(await answer({ code: '000000', newHolder: true }), 422, 'code_wrong');
  const [asked, wrong] = [await answer(), await answer({ fullName: 'عبد الرحمن الأحمدي' })];
  assertRefused(asked, 409, 'name_needed');
  assertRefused(wrong, 422, 'name_wrong');
  assert.deepEqual(Object.keys(wrong.body.fields), ['fullName']);
  assert.doesNotMatch(JSON.stringify([asked.body, wrong.body]), /الأحمدي/);

  assert.equal((await answer({ fullName: 'عبدالله الاحمدى' })).body.user.id, person.id);
  assert.equal((await (await startSignIn(person.phone))()).status, 200);
});

test('wrong names count as wrong codes, and free nothing', async () => {
  const person = await signUp(server, 'tenant', { fullName: 'Sara Al-Harbi' });
  server.clock.advance(180 * DAY);
  const answer = await startSignIn(person.phone);
  for (const status of [422, 422, 422, 422, 429])
    assert.equal((await answer({ fullName: 'Sara Qahtani', newHolder: true })).status, status);
  assertRefused(await answer({ fullName: person.fullName }), 422, 'code_expired');
  const again = await startSignIn(person.phone);
  assert.equal((await again({ fullName: 'sara al harbi' })).body.user.id, person.id);
});

async function recycledTenancy() {
  const a = await newTenancy(server);
  a.paid = await a.approve(await a.submit(1, '15000'));
  server.clock.advance(90 * DAY);
  await a.landlord.signInAgain();
  server.clock.advance(90 * DAY);
  const { body } = await (await startSignIn(a.tenant.phone))({ newHolder: true });
  assert.equal(body.user, null);
  a.holder = clientFor(server, body.accessToken);
  await a.holder.post('/me', { fullName: 'صاحب الرقم الجديد', role: 'tenant' });
  await a.landlord.signInAgain();
  return a;
}

test("a number's new holder inherits nothing, and the landlord no longer has it to call", async () => {
  const a = await recycledTenancy();
  for (const path of ['/leases', '/confirmations', '/documents', '/notifications'])
    assert.deepEqual(await a.holder.list(path), []);
  assert.equal((await a.holder.call('GET', `/files/${a.paid.receiptPath}`)).status, 404);

  const lease = await a.landlord.get(`/leases/${a.lease.id}`);
  assert.deepEqual([lease.tenantPhone, lease.tenantName], [null, a.tenant.fullName]);
  assert.equal((await newestNotice(a.landlord)).title, 'رقم المستأجر لم يعد له');
});

test('the operator gives a freed account a number, and it has all of its records', async () => {
  const a = await recycledTenancy();
  const [from, to] = [a.tenant.phone, newPhone()];
  await assert.rejects(operatorMoves({ from, to: from }), { code: 'phone_taken' });
  assert.deepEqual(await operatorMoves({ from: `0${from.slice(4)}`, to }), {
    fullName: a.tenant.fullName,
    phone: to,
    otherAccountStays: true,
  });
  const tenant = clientFor(server, (await verifiedSession(server, to)).accessToken);
  assert.equal((await tenant.get(`/leases/${a.lease.id}`)).tenantPhone, to);
  assert.equal((await tenant.call('GET', `/files/${a.paid.receiptPath}`)).status, 200);
  assert.equal((await a.holder.get('/me')).phone, from);
});

test("the operator can move a recycled number's present account, and then undo the freeing", async () => {
  const a = await recycledTenancy();
  const from = a.tenant.phone;
  const moved = await operatorMoves({ from, to: newPhone(), current: true });
  assert.equal(moved.fullName, 'صاحب الرقم الجديد');
  assertRefused(await a.holder.call('GET', '/me'), 401, 'no_session');
  await operatorMoves({ from, to: from });
  assert.equal((await (await startSignIn(from))()).body.user.id, a.tenant.id);
});

test("the operator's move names a number that is wrong or has no account", async () => {
  const to = newPhone();
  await assert.rejects(operatorMoves({ from: '12345', to }), { code: 'phone_invalid' });
  await assert.rejects(operatorMoves({ from: newPhone(), to }), { code: 'number_has_no_account' });
});
