// Faults of scale that small test data would never show.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DatabaseSync } from '@photostructure/sqlite';
import { routes } from '../src/routes/index.js';
import { clientFor } from './support/client.js';
import { everyRoute } from './support/every-route.js';
import { startServer } from './support/server.js';

async function serverInMemory(t) {
  const server = await startServer({ demo: true, now: '2025-05-15T09:00:00Z' });
  t.after(server.close);
  return server;
}

function planOf({ this: connection, arguments: [text] }) {
  const blanks = Array(text.split('?').length - 1).fill(null);
  const steps = connection.prepare(`explain query plan ${text}`).all(...blanks);
  return steps.map(({ detail }) => `${detail} in: ${text}`);
}

/** SQLite's steps for each statement that `work` is the first to run, with its foreign key checks. */
async function stepsOf(t, work) {
  const prepare = t.mock.method(DatabaseSync.prototype, 'prepare');
  await work();
  const statements = prepare.mock.calls;
  prepare.mock.restore();
  assert.ok(statements.length > 0);
  return statements.flatMap(planOf);
}

// It looks for the person's number and name in what was stored for everyone else.
const isDeletion = ({ method, url }) => method === 'DELETE' && url === '/me';

test('no route but the deletion of an account reads a whole table', async (t) => {
  const server = await serverInMemory(t);
  const steps = await stepsOf(t, async () => {
    for (const { method, url } of routes.filter((route) => !isDeletion(route))) {
      const { a, calls } = await everyRoute(server);
      const { path = url, body, by = clientFor(server) } = calls[`${method} ${url}`];
      await by.call(method, path, body);
      if (method !== 'GET' || url.includes(':')) continue;
      for (const query of [
        'q=شقة',
        `unitId=${a.unit.id}`,
        `leaseId=${a.lease.id}`,
        'payable=true',
      ]) {
        for (const person of [a.landlord, a.tenant]) await person.get(`${url}?${query}`);
      }
    }
  });
  assert.deepEqual(
    steps.filter((step) => /^SCAN (?!CONSTANT|\d)/.test(step)),
    [],
  );
});

test("a page of a landlord's list is read in order, without sorting all of its rows", async (t) => {
  const { a } = await everyRoute(await serverInMemory(t));
  const lists = [
    '/units',
    '/leases',
    '/installments',
    '/installments?overdue=true',
    '/installments?status=paid',
    '/confirmations',
    '/confirmations?status=under_review',
    '/documents',
    '/documents?type=invoice',
    '/offers',
    '/requests',
    '/requests?status=closed',
  ];
  const steps = await stepsOf(t, () => Promise.all(lists.map((list) => a.landlord.get(list))));
  assert.deepEqual(
    steps.filter((step) => /^USE TEMP B-TREE.* limit /.test(step)),
    [],
  );
});
