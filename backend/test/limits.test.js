import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../rules/dates.js';
import { limits } from '../../rules/limits.js';
import { assertRefused, clientFor, newPhone, signUp } from './support/client.js';
import { makePdf } from './support/sample-files.js';
import { startServer } from './support/server.js';

async function serverWith(t, env, more) {
  const server = await startServer({ env, ...more });
  t.after(server.close);
  return server;
}

async function statusesOf(count, call) {
  const statuses = [];
  while (statuses.length < count) statuses.push((await call()).status);
  return statuses;
}

const from = (server, address) => clientFor(server, null, { 'x-forwarded-for': address });

test('each account has its own rate, whatever address it shares', async (t) => {
  const server = await serverWith(t, { RATE_LIMIT: '4' });
  const [busy, quiet] = [await signUp(server, 'tenant'), await signUp(server, 'tenant')];
  assert.deepEqual(await statusesOf(4, () => busy.call('GET', '/me')), [200, 200, 200, 429]);
  assert.ok((await busy.call('GET', '/me')).headers.get('retry-after') > 0);
  assert.equal((await quiet.call('GET', '/me')).status, 200);
});

test('behind a trusted proxy the rate is per client, by the address that the proxy added', async (t) => {
  const server = await serverWith(t, { RATE_LIMIT: '1' });
  const statusFrom = async (address) =>
    (await from(server, address).call('GET', '/auth/options')).status;
  assert.deepEqual(
    [
      await statusFrom('192.0.2.1'),
      await statusFrom('192.0.2.2'),
      await statusFrom('192.0.2.9, 192.0.2.1'),
    ],
    [200, 200, 429],
  );
});

test('a forwarded address from anyone but a trusted proxy is ignored', async (t) => {
  const server = await serverWith(t, { RATE_LIMIT: '1', TRUST_PROXY: '127.0.0.99' });
  await from(server, '192.0.2.1').get('/auth/options');
  assertRefused(
    await from(server, '192.0.2.2').call('GET', '/auth/options'),
    429,
    'too_many_requests',
  );
});

test('one address can ask for a hundred codes an hour', async (t) => {
  const server = await serverWith(t, { RATE_LIMIT: '600' });
  const statuses = await statusesOf(101, () =>
    clientFor(server).call('POST', '/auth/otp/send', { phone: newPhone() }),
  );
  assert.equal(statuses.indexOf(429), 100);
});

test('an account has a daily limit of uploads', async (t) => {
  const server = await serverWith(t, { RATE_LIMIT: '6000' });
  const person = await signUp(server, 'tenant');
  const statuses = await statusesOf(limits.uploadsPerDay + 1, () => person.sendFile(makePdf()));
  assert.equal(statuses.indexOf(429), limits.uploadsPerDay);
  server.clock.advance(DAY);
  await person.signInAgain();
  assert.equal((await person.sendFile(makePdf())).status, 201);
});

test('logs hold no token or number, even when a request fails', async (t) => {
  const log = [];
  const server = await serverWith(
    t,
    { LOG_LEVEL: 'info' },
    { logStream: { write: (line) => log.push(line) } },
  );
  const person = await signUp(server, 'landlord');
  await person.call('GET', `/nowhere?q=${person.phone}`);
  await server.db.schema.alterTable('units').renameTo('gone').execute();
  assertRefused(await person.call('GET', `/units?q=${person.phone}`), 500, 'server_error');
  assert.match(log.join(), /GET \/units/);
  assert.doesNotMatch(
    log.join(),
    new RegExp([person.phone.slice(4), person.accessToken, person.refreshToken].join('|')),
  );
});

test('pages may load only from this server, and only configured origins may call it', async (t) => {
  const server = await serverWith(t, { CORS_ORIGINS: 'https://app.example' });
  const preflight = async (origin) =>
    (
      await clientFor(server).call('OPTIONS', '/me', undefined, {
        origin,
        'access-control-request-method': 'PATCH',
      })
    ).headers;
  assert.match(
    (await preflight('https://app.example')).get('access-control-allow-methods'),
    /PATCH/,
  );
  assert.equal((await preflight('https://other.example')).get('access-control-allow-origin'), null);
  const policy = (await clientFor(server).call('GET', '/')).headers.get('content-security-policy');
  assert.match(policy, /default-src 'self';script-src 'self' 'wasm-unsafe-eval';/);
  assert.doesNotMatch(policy, /https?:|\*/);
});
