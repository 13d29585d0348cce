import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { routes } from '../src/routes/index.js';
import { assertRefused, clientFor, newPhone, signUp, verifiedSession } from './support/client.js';
import { everyRoute } from './support/every-route.js';
import { startServer } from './support/server.js';
import { UNIT } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

/** Someone with both roles and no tie to anything. */
async function newStranger() {
  const stranger = await signUp(server, 'tenant');
  await stranger.patch('/me', { activeRole: 'landlord' });
  return stranger;
}

test('every route that the server has is in the table of calls', async () => {
  const { paths } = await clientFor(server).get('/openapi.json');
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/, ':$1')}`,
    ),
  );
  assert.deepEqual(served.sort(), Object.keys((await everyRoute(server)).calls).sort());
});

for (const { method, url } of routes) {
  test(`${method} ${url} as nobody, a newcomer, a stranger, the wrong party and the right one`, async () => {
    const { a, calls } = await everyRoute(server);
    const { path = url, body, open, own, by, otherParty } = calls[`${method} ${url}`];
    const callAs = (person, suffix = '') => person.call(method, path + suffix, body);

    if (open) return assert.ok([200, 204, 422].includes((await callAs(clientFor(server))).status));
    assertRefused(await callAs(clientFor(server)), 401, 'no_session');
    assertRefused(await callAs(clientFor(server, 'made-up')), 401, 'no_session');
    const newcomer = await callAs(
      clientFor(server, (await verifiedSession(server, newPhone())).accessToken),
    );
    assert.equal(
      newcomer.status,
      { '/me': method === 'POST' ? 201 : 403, '/auth/sign-out': 204 }[url] ?? 403,
    );

    const stranger = await newStranger();
    if (own) {
      const suffixes =
        method === 'GET'
          ? ['?as=tenant', `?as=landlord&unitId=${a.unit.id}&leaseId=${a.lease.id}`]
          : [''];
      for (const suffix of suffixes) {
        const reply = await callAs(stranger, suffix);
        assert.ok(
          reply.status < 300 || ['profile_exists', 'code_expired'].includes(reply.body.code),
        );
        assert.deepEqual([reply.body.items ?? [], reply.body.overdueCount ?? 0], [[], 0]);
      }
      return;
    }
    assertRefused(await callAs(stranger), 404, 'not_found');
    assert.equal((await callAs(by === a.landlord ? a.tenant : a.landlord)).status, otherParty);
    assert.ok((await callAs(by)).status < 300);
  });
}

test("each decision is one party's, whatever their active role", async () => {
  const { a, waiting, paid } = await everyRoute(server);
  await a.tenant.patch('/me', { activeRole: 'landlord' });
  await a.landlord.patch('/me', { activeRole: 'tenant' });
  const decide = (person, { id }, status) =>
    person.call('PATCH', `/confirmations/${id}`, { status, rejectReason: 'x', reverseReason: 'x' });
  assertRefused(await decide(a.tenant, waiting, 'rejected'), 403, 'landlord_only');
  assertRefused(await decide(a.tenant, paid, 'reversed'), 403, 'landlord_only');
  assertRefused(await decide(a.landlord, waiting, 'withdrawn'), 403, 'tenant_only');
  assert.equal((await decide(a.landlord, waiting, 'approved')).status, 200);
  assert.deepEqual(await (await newStranger()).list('/installments?overdue=true'), []);
  assertRefused(
    await (await signUp(server, 'tenant')).call('POST', '/units', UNIT),
    403,
    'landlord_role_needed',
  );
});

test("an offer's PDF is its landlord's alone, and a loose upload its uploader's", async () => {
  const { a, offer } = await everyRoute(server);
  const loose = await a.tenant.upload();
  const statuses = (path) =>
    Promise.all(
      [a.landlord, a.tenant].map(
        async (person) => (await person.call('GET', `/files/${path}`)).status,
      ),
    );
  assert.deepEqual(
    [await statuses(offer.pdfPath), await statuses(loose)],
    [
      [200, 404],
      [404, 200],
    ],
  );
  assertRefused(
    await a.tenant.call(
      'POST',
      '/confirmations',
      a.paymentOf(3, '15000', { receiptPath: offer.pdfPath }),
    ),
    422,
    'file_missing',
  );
});
