import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../rules/dates.js';
import { readConfig } from '../src/config.js';
import { clientFor, newPhone, signUp } from './support/client.js';
import { startServer } from './support/server.js';

async function serverWith(t, env, parts) {
  const log = [];
  const logStream = { write: (line) => log.push(line) };
  const server = await startServer({ now: '2025-01-01T09:00:00Z', env, logStream, ...parts });
  t.after(server.close);
  return Object.assign(server, { log });
}

test('texts to numbers with no account are capped by default', () => {
  assert.equal(readConfig({}).newNumbersPerHour, 200);
});

test('a flood of new numbers stops at the cap, locks no account out, and reveals none', async (t) => {
  const server = await serverWith(t, { SMS_NEW_NUMBERS_PER_HOUR: '5' });
  const known = await signUp(server, 'tenant');
  server.clock.advance(HOUR);
  const call = async (path, body) =>
    (await clientFor(server).call('POST', `/auth/otp/${path}`, body)).body;
  server.messages.length = server.log.length = 0;
  await Promise.all(Array.from({ length: 20 }, () => call('send', { phone: newPhone() })));
  assert.equal(server.messages.length, 5);
  assert.equal(server.log.filter((line) => line.includes('SMS_NEW_NUMBERS_PER_HOUR')).length, 1);

  const unknown = newPhone();
  const repliesTo = async (phone) => [
    await call('send', { phone }),
    await call('send', { phone }),
    await call('verify', { phone, code: '000000' }),
  ];
  const replies = await repliesTo(unknown);
  assert.equal(replies[0].uncertain, true);
  assert.deepEqual(await repliesTo(known.phone), replies);
  assert.deepEqual(
    server.messages.slice(5).map(({ to }) => to),
    [known.phone],
  );
  const code = server.lastCode(known.phone);
  assert.equal((await call('verify', { phone: known.phone, code })).user.id, known.id);

  server.clock.advance(HOUR + MINUTE);
  assert.equal((await call('send', { phone: unknown })).uncertain, false);
  assert.equal(server.messages.at(-1).to, unknown);
});

test('at the cap, a slow or refusing gateway reveals no account either', async (t) => {
  let refuse;
  const texts = [];
  const sendSms = (message) =>
    texts.push(message) > 1 && new Promise((_, reject) => (refuse = reject));
  const server = await serverWith(t, { SMS_NEW_NUMBERS_PER_HOUR: '1' }, { sendSms });
  server.lastCode = () => texts.at(-1).text.match(/\d{6}/)[0];
  const known = await signUp(server, 'tenant');
  const unknown = newPhone();
  server.clock.advance(MINUTE);
  const send = async (phone) =>
    (await clientFor(server).call('POST', '/auth/otp/send', { phone })).body;

  assert.deepEqual(await send(known.phone), await send(unknown));
  refuse(new Error('The SMS gateway answered 400.'));
  assert.deepEqual(await send(known.phone), await send(unknown));
  assert.match(server.log.at(-1), /answered 400/);
});

// The addresses are from the ranges kept for documentation, and are only ever a header's text.
const ONE_CALLER = {
  'an IPv6 /64': (n) => `2001:db8:1:2:${n}::${n}`,
  'an address with changing ports': (n) => `203.0.113.7:${4000 + n}`,
  'an IPv6 address with changing ports': (n) => `[2001:db8::${n}]:${4000 + n}`,
  'an address however it is written': (n) => (n % 2 ? '203.0.113.7' : '::ffff:203.0.113.7'),
  'an address behind a proxy that has a port': (n) => `203.0.113.7, 127.0.0.1:${4000 + n}`,
};

const from = (server, address) => clientFor(server, null, { 'x-forwarded-for': address });

for (const [caller, addressOf] of Object.entries(ONE_CALLER)) {
  test(`the request limiter counts ${caller} as one caller`, async (t) => {
    const server = await serverWith(t, { RATE_LIMIT: '3' });
    const others = ['2001:db8:1:3::1', '203.0.113.8, 127.0.0.1:4001'];
    const statuses = [];
    for (const address of [...[1, 2, 3, 4].map(addressOf), ...others])
      statuses.push((await from(server, address).call('GET', '/auth/options')).status);
    assert.deepEqual(statuses, [200, 200, 200, 429, 200, 200]);
  });
}

test('the limit on codes per address ignores the port too', async (t) => {
  const server = await serverWith(t, { RATE_LIMIT: '600' });
  for (let port = 4000; port <= 4100; port++)
    await from(server, `203.0.113.7:${port}`).call('POST', '/auth/otp/send', { phone: newPhone() });
  assert.equal(server.messages.length, 100);
});
