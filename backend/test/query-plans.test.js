// Faults of scale that small test data would never show.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CompiledQuery } from 'kysely';
import { routes } from '../src/routes/index.js';
import { clientFor } from './support/client.js';
import { everyRoute } from './support/every-route.js';
import { startServer } from './support/server.js';

async function serverInMemory(t) {
  const server = await startServer({ demo: true, now: '2025-05-15T09:00:00Z' });
  t.after(server.close);
  return server;
}

/** SQLite's steps for each statement that `work` runs, with its foreign key checks. */
async function stepsOf({ db }, work) {
  const connection = await db.getExecutor().provideConnection(async (only) => only);
  const { executeQuery } = connection;
  const statements = new Map();
  connection.executeQuery = (query) => {
    statements.set(query.sql, query.parameters);
    return executeQuery.call(connection, query);
  };
  await work();
  connection.executeQuery = executeQuery;
  assert.ok(statements.size > 0);

  const steps = [];
  for (const [text, parameters] of statements) {
    // A search that fits no lease. SQLite plans a scan, but stops before its first row.
    if (/ (where|and) false\b/.test(text)) continue;
    const { rows } = await db.executeQuery(
      CompiledQuery.raw(`explain query plan ${text}`, parameters),
    );
    steps.push(...rows.map(({ detail }) => `${detail} in: ${text}`));
  }
  return steps;
}

// It looks for the person's number and name in what was stored for everyone else.
const isDeletion = ({ method, url }) => method === 'DELETE' && url === '/me';

test('no route but the deletion of an account reads a whole table', async (t) => {
  const server = await serverInMemory(t);
  const steps = await stepsOf(server, async () => {
    for (const { method, url } of routes.filter((route) => !isDeletion(route))) {
      const { a, calls } = await everyRoute(server);
      const { path = url, body, by = clientFor(server) } = calls[`${method} ${url}`];
      await by.call(method, path, body);
      if (method !== 'GET' || url.includes(':')) continue;
      for (const query of [
        'q=شقة',
        `unitId=${a.unit.id}`,
        `leaseId=${a.lease.id}`,
        `installmentId=${a.installments[0].id}`,
        'q=15000',
        'q=RV-000001',
        'from=2025-01-01&to=2025-03-31',
        'vacant=true',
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
  const server = await serverInMemory(t);
  const { a } = await everyRoute(server);
  const lists = [
    '/units',
    '/units?vacant=true',
    '/units?order=building',
    '/leases',
    '/installments',
    '/installments?overdue=true',
    '/installments?status=paid',
    '/arrears',
    '/confirmations',
    '/confirmations?from=2025-01-01',
    '/confirmations?status=under_review',
    '/confirmations?q=15000',
    '/documents',
    '/documents?q=شقة',
    '/documents?type=invoice',
    '/offers',
    '/requests',
    '/requests?status=closed',
    '/notifications',
  ];
  const steps = await stepsOf(server, () => Promise.all(lists.map((list) => a.landlord.get(list))));
  assert.deepEqual(
    steps.filter((step) => /^USE TEMP B-TREE.* limit /.test(step)),
    [],
  );
});
