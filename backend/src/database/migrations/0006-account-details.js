import { sql } from 'kysely';

const REFRESH_TOKEN_LIFE = 30 * 86_400_000;

const columns = ({ id, moment }) => ({
  users: {
    iban: 'text',
    accountName: 'text',
    contactPhone: 'text',
    payToNote: 'text',
    ibanChangedAt: moment,
    lastUsedAt: moment,
    formerPhone: 'text',
  },
  signInCodes: { movingUserId: id },
  codeSends: { toNewNumber: 'integer not null default 0' },
});

/** Earlier versions kept no time of last use, so it is the latest trace that the account left. */
async function inferLastUse(db) {
  await db
    .updateTable('users')
    .set({ lastUsedAt: sql.ref('createdAt') })
    .execute();
  const latest = (query, userId, moment) =>
    query
      .select(({ fn }) => [sql.ref(userId).as('userId'), fn.max(moment).as('at')])
      .where(moment, 'is not', null)
      .groupBy(userId)
      .execute();
  const refreshes = await latest(
    db
      .selectFrom('tokens')
      .innerJoin('sessions', 'sessions.id', 'tokens.sessionId')
      .where('kind', '=', 'refresh'),
    'sessions.userId',
    'tokens.expiresAt',
  );
  const traces = [
    ...refreshes.map(({ userId, at }) => ({
      userId,
      at: new Date(Date.parse(at) - REFRESH_TOKEN_LIFE).toISOString(),
    })),
    ...(await latest(db.selectFrom('notifications'), 'userId', 'readAt')),
    ...(await latest(db.selectFrom('files'), 'uploaderId', 'createdAt')),
  ];
  const lastUse = new Map();
  for (const { userId, at } of traces) if (!(lastUse.get(userId) > at)) lastUse.set(userId, at);
  for (const [userId, at] of lastUse) {
    await db
      .updateTable('users')
      .set({ lastUsedAt: at })
      .where('id', '=', userId)
      .where('lastUsedAt', '<', at)
      .execute();
  }
}

export async function addAccountDetails(db, columnTypes) {
  for (const [table, added] of Object.entries(columns(columnTypes))) {
    for (const [column, definition] of Object.entries(added))
      await db.schema.alterTable(table).addColumn(column, sql.raw(definition)).execute();
  }
  await db.schema
    .createIndex('codeSends_sentAt')
    .on('codeSends')
    .column('sentAt')
    .where(sql.raw('"toNewNumber" = 1'))
    .execute();
  await inferLastUse(db);
}
