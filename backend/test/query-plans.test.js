// A call's work may follow the size of the caller's own data, but never that of the whole store.
import assert from 'node:assert/strict';
import { after, before, mock, test } from 'node:test';
import Database from 'better-sqlite3';
import { routes } from '../src/routes/index.js';
import { clientFor } from './support/client.js';
import { everyRoute } from './support/every-route.js';
import { startServer } from './support/server.js';

let server;
before(async () => (server = await startServer({ standIn: true, now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

/** The steps that read a table from end to end, among them the checks of foreign keys. */
function scansOf({ this: connection, arguments: [text] }) {
  const blanks = Array(text.split('?').length - 1).fill(null);
  return connection
    .prepare(`explain query plan ${text}`)
    .all(blanks)
    .filter(({ detail }) => /^SCAN (?!CONSTANT|\d)/.test(detail))
    .map(({ detail }) => `${detail} in: ${text}`);
}

// It looks for the person's number and name in what was stored for everyone else.
const isDeletion = ({ method, url }) => method === 'DELETE' && url === '/me';

test('no route but the deletion of an account reads a whole table', async () => {
  const prepare = mock.method(Database.prototype, 'prepare');
  for (const { method, url } of routes.filter((route) => !isDeletion(route))) {
    const { a, calls } = await everyRoute(server);
    const { path = url, body, by = clientFor(server) } = calls[`${method} ${url}`];
    await by.call(method, path, body);
    if (method !== 'GET' || path !== url) continue;
    for (const query of ['q=شقة', `unitId=${a.unit.id}`, `leaseId=${a.lease.id}`, 'payable=true']) {
      for (const person of [a.landlord, a.tenant]) await person.get(`${url}?${query}`);
    }
  }
  const { calls: statements } = prepare.mock;
  prepare.mock.restore();

  assert.ok(statements.length > routes.length);
  assert.deepEqual(statements.flatMap(scansOf), []);
});
