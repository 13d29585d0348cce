// The real server on a loopback port, with a clock that tests move and an SMS sender that they read.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '../../src/app.js';
import { readConfig } from '../../src/config.js';
import { tablesOf } from '../../src/database/tables.js';
import { createWorkshop } from '../../src/files/workshop.js';
import { DEMO_CODE } from '../../src/server.js';
import { createContext } from '../../src/services/common/context.js';
import { runDailyJob } from '../../src/services/jobs/daily-job.js';
import { openMemoryStore, openStore } from '../../src/store.js';
import { createTestDatabase } from './postgres.js';

/** Settings for an empty store: on PostgreSQL under `npm run test:postgres`, else on SQLite. */
export async function emptyStore(settings) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'rental-lease-'));
  const DATABASE_URL =
    settings?.DATABASE_URL ?? (process.env.TEST_POSTGRES_URL && (await createTestDatabase()));
  return {
    env: { DATA_DIR, DATABASE_URL },
    remove: () => rm(DATA_DIR, { recursive: true, force: true }),
  };
}

/** Runs in real time until it is set. Then it stands still between moves. */
function movableClock(start) {
  let fixed = start && new Date(start);
  const clock = () => new Date(fixed ?? Date.now());
  clock.set = (moment) => void (fixed = new Date(moment));
  clock.advance = (milliseconds) => clock.set(clock().getTime() + milliseconds);
  return clock;
}

/** With `demo` it is in memory, and any number signs in with 123456. */
export async function startServer({ demo = false, now, env, ...ownParts } = {}) {
  const store = demo || env?.DATA_DIR ? null : await emptyStore();
  const config = readConfig({ RATE_LIMIT: '0', ...store?.env, ...env });
  const messages = [];
  const parts = {
    ...(await (demo ? openMemoryStore() : openStore(config))),
    config,
    clock: movableClock(now),
    sendSms: (message) => void messages.push(message),
    workshop: createWorkshop(),
    demo: demo ? { code: DEMO_CODE } : undefined,
    ...ownParts,
  };
  const app = await buildApp(parts);
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    app,
    parts,
    db: parts.database.db,
    clock: parts.clock,
    messages,
    lastCode: (phone) => messages.findLast(({ to }) => to === phone).text.match(/\d{6}/)[0],
    runDailyJob: () => runDailyJob(createContext(parts)),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await parts.workshop.close();
      await parts.database.db.destroy();
      await store?.remove();
    },
  };
}

/** Every row of every table but those in `except`, as one text to search or compare. */
export async function everythingStored({ db, parts }, { except = [] } = {}) {
  const stored = {};
  for (const { name, key } of await tablesOf(parts.database)) {
    if (except.includes(name)) continue;
    const keyOf = (row) => key.map((column) => row[column]).join();
    const rows = await db.selectFrom(name).selectAll().execute();
    stored[name] = rows.sort((first, second) => (keyOf(first) < keyOf(second) ? -1 : 1));
  }
  return JSON.stringify(stored);
}
