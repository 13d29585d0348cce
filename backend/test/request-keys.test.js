import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { takesKey } from '../src/http/mount.js';
import { routes } from '../src/routes/index.js';
import { assertRefused } from './support/client.js';
import { everyRoute } from './support/every-route.js';
import { everythingStored, startServer } from './support/server.js';
import { newTenancy, OFFER } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const KEY = { 'idempotency-key': 'one' };
const endsSession = ({ method, url }) =>
  url === '/auth/sign-out' || `${method} ${url}` === 'DELETE /me';

for (const { method, url } of routes.filter((route) => takesKey(route) && !endsSession(route))) {
  test(`${method} ${url} sent twice with one key is done once, and answered alike`, async () => {
    const { calls } = await everyRoute(server);
    const { path = url, body, by } = calls[`${method} ${url}`];
    const first = await by.call(method, path, body, KEY);
    assert.ok(first.status < 500, JSON.stringify(first.body));
    const stored = await everythingStored(server);
    const second = await by.call(method, path, body, KEY);
    assert.deepEqual([second.status, second.body], [first.status, first.body]);
    assert.equal(await everythingStored(server), stored);
  });
}

test('a repeat is answered even when a check before the transaction would now refuse it', async () => {
  const { landlord, unit } = await newTenancy(server);
  const { id } = await landlord.post('/offers', { ...OFFER, unitId: unit.id });
  const edit = () => landlord.patch(`/offers/${id}`, { proposedRent: '61000' }, KEY);
  const first = await edit();
  await landlord.delete(`/offers/${id}`);
  assert.deepEqual(await edit(), first);
});

test('a key used for another request is refused', async () => {
  const { landlord, unit } = await newTenancy(server);
  const rename = (name) => landlord.call('PATCH', `/units/${unit.id}`, { name }, KEY);
  await rename('شقة 1');
  assertRefused(await rename('شقة 2'), 409, 'idempotency_conflict');
});
