import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../rules/dates.js';
import { digest } from '../src/secrets.js';
import { assertRefused, clientFor, newPhone, signUp, verifiedSession } from './support/client.js';
import { everythingStored, startServer } from './support/server.js';

let server, nobody;
before(async () => {
  server = await startServer({ now: '2025-01-01T09:00:00Z' });
  nobody = clientFor(server);
});
after(() => server.close());

const send = (phone) => nobody.call('POST', '/auth/otp/send', { phone });
const verify = (phone, code) => nobody.call('POST', '/auth/otp/verify', { phone, code });
const refresh = (refreshToken) => nobody.call('POST', '/auth/refresh', { refreshToken });
const wrongCode = (phone) => (server.lastCode(phone) === '123456' ? '654321' : '123456');
const statusOfMe = async (accessToken) =>
  (await clientFor(server, accessToken).call('GET', '/me')).status;

test('a new number signs in, can only set up its profile, and is known next time', async () => {
  const phone = newPhone();
  const { accessToken, user } = await verifiedSession(server, phone);
  assert.equal(user, null);
  const person = clientFor(server, accessToken);
  assertRefused(await person.call('GET', '/home'), 403, 'profile_needed');

  const me = await person.post('/me', { fullName: ' سارة  الحربي ', role: 'landlord' });
  assert.deepEqual(
    [me.phone, me.fullName, me.roles, me.locale, me.remindDaysBefore, me.pushToken],
    [phone, 'سارة الحربي', ['landlord'], 'ar', 3, null],
  );
  assertRefused(
    await person.call('POST', '/me', { fullName: 'غيرها', role: 'tenant' }),
    409,
    'profile_exists',
  );
  server.clock.advance(MINUTE);
  assert.deepEqual((await verifiedSession(server, phone)).user, me);
});

test('two devices that signed in with a new number share the one account', async () => {
  const phone = newPhone();
  const first = clientFor(server, (await verifiedSession(server, phone)).accessToken);
  server.clock.advance(MINUTE);
  const second = await signUp(server, 'tenant', { phone });
  assert.equal((await first.get('/me')).id, second.id);
});

test("a sign-in left at Profile setup doesn't open the account of the number's next holder", async () => {
  const phone = newPhone();
  const seller = await verifiedSession(server, phone);
  server.clock.advance(2 * HOUR);
  await signUp(server, 'tenant', { phone });
  assertRefused(await refresh(seller.refreshToken), 401, 'no_session');
});

test('Profile setup can be finished the next day', async () => {
  const { refreshToken } = await verifiedSession(server, newPhone());
  server.clock.advance(DAY);
  const person = clientFor(server, (await refresh(refreshToken)).body.accessToken);
  const me = await person.post('/me', { fullName: 'سارة الحربي', role: 'tenant' });
  assert.deepEqual(await person.get('/me'), me);
});

test('a code works once, for five minutes, typed in any digits', async () => {
  const phone = newPhone();
  await send(`0${phone.slice(4)}`);
  const code = server.lastCode(phone);
  assert.ok(server.messages.at(-1).text.length <= 70);
  server.clock.advance(5 * MINUTE - 1);
  assert.equal(
    (
      await verify(
        phone,
        code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]),
      )
    ).status,
    200,
  );
  assertRefused(await verify(phone, code), 422, 'code_expired');

  await send(phone);
  server.clock.advance(5 * MINUTE);
  assertRefused(await verify(phone, server.lastCode(phone)), 422, 'code_expired');
});

test('codes differ, and neither they nor tokens are stored readable', async () => {
  const phones = Array.from({ length: 5 }, newPhone);
  for (const phone of phones) await send(phone);
  assert.ok(new Set(phones.map(server.lastCode)).size > 1);
  const { accessToken, refreshToken } = await signUp(server, 'tenant');
  const stored = await everythingStored(server);
  for (const secret of [accessToken, refreshToken, `"${server.lastCode(phones[0])}"`])
    assert.ok(!stored.includes(secret));
});

test('the fifth wrong code kills the code, and a resend does not restart the count', async () => {
  const phone = newPhone();
  await send(phone);
  for (let tries = 0; tries < 3; tries++)
    assertRefused(await verify(phone, wrongCode(phone)), 422, 'code_wrong');
  server.clock.advance(MINUTE);
  await send(phone);
  assertRefused(await verify(phone, wrongCode(phone)), 422, 'code_wrong');
  assertRefused(await verify(phone, wrongCode(phone)), 429, 'too_many_tries');
  assertRefused(await verify(phone, server.lastCode(phone)), 422, 'code_expired');
});

test('a send within the minute says whether the last code still works, and how long to wait', async () => {
  const phone = newPhone();
  await send(phone);
  server.clock.advance(15_000);
  assertRefused(await send(phone), 429, 'code_too_soon');
  for (let tries = 0; tries < 5; tries++) await verify(phone, wrongCode(phone));
  const refused = await send(phone);
  assertRefused(refused, 429, 'code_wait');
  assert.equal(refused.body.retryAfter, 45);

  server.clock.advance(45_000);
  await send(phone);
  await verify(phone, server.lastCode(phone));
  assertRefused(await send(phone), 429, 'code_wait');
});

test('a code sent while the clock was a year ahead holds no later one back', async () => {
  const phone = newPhone();
  server.clock.advance(365 * DAY);
  await send(phone);
  server.clock.advance(-365 * DAY);
  assert.equal((await send(phone)).status, 200);
});

test('the count starts again after a success', async () => {
  const phone = newPhone();
  for (let round = 0; round < 2; round++) {
    server.clock.advance(MINUTE);
    await send(phone);
    for (let tries = 0; tries < 4; tries++)
      assertRefused(await verify(phone, wrongCode(phone)), 422, 'code_wrong');
    assert.equal((await verify(phone, server.lastCode(phone))).status, 200);
  }
});

test('a number gets one code a minute, five an hour and twenty a day', async () => {
  const phone = newPhone();
  for (let hour = 0; hour < 4; hour++) {
    for (let minute = 0; minute < 5; minute++) {
      assert.equal((await send(phone)).status, 200);
      assert.equal((await send(phone)).status, 429);
      server.clock.advance(MINUTE);
    }
    assertRefused(await send(phone), 429, 'too_many_codes');
    server.clock.advance(HOUR);
  }
  const refused = await send(phone);
  assertRefused(refused, 429, 'too_many_codes');
  server.clock.advance(Number(refused.headers.get('retry-after')) * 1000);
  assert.equal((await send(phone)).status, 200);
});

test('replies are the same whether or not a number has an account', async () => {
  const phones = [(await signUp(server, 'tenant')).phone, newPhone()];
  server.clock.advance(MINUTE);
  const replies = [];
  for (const phone of phones)
    replies.push([
      (await send(phone)).body,
      (await send(phone)).body,
      (await verify(phone, wrongCode(phone))).body,
    ]);
  assert.deepEqual(replies[0], replies[1]);
});

test('access lasts 15 minutes and a refresh token 30 days', async () => {
  const { accessToken, refreshToken } = await signUp(server, 'tenant');
  assert.deepEqual(
    [await statusOfMe(refreshToken), (await refresh(accessToken)).status],
    [401, 401],
  );
  server.clock.advance(15 * MINUTE - 1);
  assert.equal(await statusOfMe(accessToken), 200);
  server.clock.advance(1);
  assert.equal(await statusOfMe(accessToken), 401);
  server.clock.advance(30 * DAY - 15 * MINUTE);
  assertRefused(await refresh(refreshToken), 401, 'no_session');
});

test('a session ends 180 days after sign-in, however often it is refreshed', async () => {
  let tokens = await signUp(server, 'tenant');
  for (let days = 20; days < 180; days += 20) {
    server.clock.advance(20 * DAY);
    tokens = (await refresh(tokens.refreshToken)).body;
    assert.equal(await statusOfMe(tokens.accessToken), 200);
  }
  server.clock.advance(20 * DAY);
  assert.equal((await refresh(tokens.refreshToken)).status, 401);
});

test('a refresh can be repeated until its successor is used, and after that ends the session', async () => {
  const { refreshToken } = await signUp(server, 'tenant');
  await refresh(refreshToken);
  const repeated = await refresh(refreshToken);
  const next = await refresh(repeated.body.refreshToken);
  assert.equal(await statusOfMe(next.body.accessToken), 200);

  assert.equal((await refresh(refreshToken)).status, 401);
  assert.deepEqual(
    [await statusOfMe(next.body.accessToken), (await refresh(next.body.refreshToken)).status],
    [401, 401],
  );
});

test('sign-out ends this session and no other', async () => {
  const person = await signUp(server, 'tenant');
  server.clock.advance(MINUTE);
  const otherDevice = await verifiedSession(server, person.phone);
  await person.post('/auth/sign-out', undefined, { 'content-type': 'application/json' });
  assert.deepEqual(
    [
      await statusOfMe(person.accessToken),
      (await refresh(person.refreshToken)).status,
      await statusOfMe(otherDevice.accessToken),
    ],
    [401, 401, 200],
  );
});

test("a refresh token's hash ends its session, also after the token was replaced", async () => {
  const person = await signUp(server, 'tenant');
  server.clock.advance(MINUTE);
  const otherDevice = await verifiedSession(server, person.phone);
  const renewed = (await refresh(person.refreshToken)).body;
  const refreshTokenHash = digest(person.refreshToken);
  assert.equal((await refresh(refreshTokenHash)).status, 401);
  for (let repeat = 0; repeat < 2; repeat++)
    await nobody.post('/auth/revoke', { refreshTokenHash });
  assert.deepEqual(
    [await statusOfMe(renewed.accessToken), await statusOfMe(otherDevice.accessToken)],
    [401, 200],
  );
});

test("messages follow Accept-Language, else the account's language, else Arabic", async () => {
  const person = await signUp(server, 'tenant');
  const isArabic = async (caller, language) =>
    /\p{Script=Arabic}/u.test(
      (await caller.call('GET', '/units/1', undefined, { 'accept-language': language })).body
        .message,
    );
  assert.deepEqual(
    [
      await isArabic(nobody, '*'),
      await isArabic(nobody, 'fr, en-GB;q=0.8'),
      await isArabic(person, 'fr'),
    ],
    [true, false, true],
  );
  const changed = await person.patch('/me', {
    locale: 'en',
    activeRole: 'landlord',
    remindDaysBefore: '٧',
  });
  assert.deepEqual([changed.roles, changed.remindDaysBefore], [['tenant', 'landlord'], 7]);
  assert.deepEqual([await isArabic(person, '*'), await isArabic(person, 'ar-SA')], [false, true]);
});
