import { DAY, earlierOf, HOUR, MINUTE } from '../../../../rules/dates.js';
import { compiledOnce } from '../../database/compiled.js';
import { newId } from '../../database/ids.js';
import { Refusal } from '../../refusal.js';
import { digest, randomToken } from '../../secrets.js';
import { action } from '../common/context.js';
import { lockSession } from '../common/locks.js';
import { accountOf, presentUser, updateAccount } from './account-rows.js';

const TOKEN_LIVES = { access: 15 * MINUTE, refresh: 30 * DAY };
const SESSION_LIFE = 180 * DAY;

/** No use of an account goes without new tokens for long, so this is where its use is noted. */
async function issueTokens(context, session, parentHash) {
  const { db, now, fromNow } = context;
  const tokens = { access: randomToken(), refresh: randomToken() };
  const rows = Object.entries(tokens).map(([kind, token]) => ({
    id: digest(token),
    sessionId: session.id,
    kind,
    parentHash,
    expiresAt: earlierOf(fromNow(TOKEN_LIVES[kind]), session.expiresAt),
  }));
  await db.insertInto('tokens').values(rows).execute();
  await updateAccount(context, session.userId, { lastUsedAt: now });
  return { accessToken: tokens.access, refreshToken: tokens.refresh };
}

/** A new number's session holds the id that its account will take. */
export async function startSession(context, phone) {
  const { db, fromNow } = context;
  const user = await accountOf(context, phone);
  const session = {
    id: newId(),
    userId: user?.id ?? newId(),
    newPhone: user ? null : phone,
    expiresAt: fromNow(SESSION_LIFE),
  };
  await db.insertInto('sessions').values(session).execute();
  return { ...(await issueTokens(context, session, null)), user: user ? presentUser(user) : null };
}

const sessionOfToken = (db, hash, kind, now) =>
  db
    .selectFrom('tokens')
    .innerJoin('sessions', 'sessions.id', 'tokens.sessionId')
    .where('tokens.id', '=', hash)
    .where('tokens.kind', '=', kind)
    .where('tokens.expiresAt', '>', now);

const readCaller = compiledOnce((db, { hash, now }) =>
  sessionOfToken(db, hash, 'access', now)
    .leftJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['tokens.sessionId', 'sessions.userId', 'sessions.newPhone']),
);

/** `{session, user}` for a live access token. The user is null until the profile is set up. */
export async function identify(parts, accessToken) {
  const now = parts.clock().toISOString();
  const [row] = await readCaller(parts, { hash: digest(accessToken), now });
  if (!row || row.deletedAt) return {};
  const { sessionId, userId, newPhone, ...user } = row;
  return { session: { id: sessionId, userId, newPhone }, user: user.id ? user : null };
}

const deleteSession = (db, id) => db.deleteFrom('sessions').where('id', '=', id).execute();

/** Ends the sessions that match a condition, but for one. */
export async function endSessions(context, matches, keptId) {
  const sessions = context.db.selectFrom('sessions').select('id').where(matches).orderBy('id');
  for (const { id } of await sessions.execute()) {
    if (id === keptId) continue;
    await lockSession(context, id);
    await deleteSession(context.db, id);
  }
}

/**
 * Gives the caller's new account to the sessions waiting on its number, and returns whether there
 * were any. Another device's joins only within an hour of its code, since numbers change hands.
 */
export async function joinWaitingSessions(context) {
  const { db, session, fromNow } = context;
  const waiting = (eb) => eb('newPhone', '=', session.newPhone);
  const stale = (eb) => waiting(eb).and('expiresAt', '<', fromNow(SESSION_LIFE - HOUR));
  await endSessions(context, stale, session.id);
  const joined = await db
    .updateTable('sessions')
    .set({ userId: session.userId, newPhone: null })
    .where(waiting)
    .executeTakeFirst();
  return joined.numUpdatedRows > 0;
}

const rotateTokens = action(async (context, refreshToken) => {
  const { db, now } = context;
  const hash = digest(refreshToken);
  const presented = sessionOfToken(db, hash, 'refresh', now);
  await lockSession(context, presented.select('sessions.id'));
  const session = await presented
    .leftJoin('users', 'users.id', 'sessions.userId')
    .selectAll('sessions')
    .select(['tokens.parentHash', 'users.deletedAt'])
    .executeTakeFirst();
  if (!session) return null;
  if (session.deletedAt) throw new Refusal(401, 'account_deleted');

  // The last token used may come again, since its reply can be lost. Any older one was copied.
  if (session.lastRefreshHash !== hash && session.lastRefreshHash !== session.parentHash) {
    await deleteSession(db, session.id);
    return null;
  }
  await db
    .updateTable('sessions')
    .set({ lastRefreshHash: hash })
    .where('id', '=', session.id)
    .execute();
  return issueTokens(context, session, hash);
});

export async function refreshSession(context, { refreshToken }) {
  const tokens = await rotateTokens(context, refreshToken);
  if (!tokens) throw new Refusal(401, 'no_session');
  return tokens;
}

export const signOut = action((context) =>
  endSessions(context, (eb) => eb('id', '=', context.session.id)),
);

/** A device that signed out offline keeps only this hash, which can end a session but not use it. */
export const revokeSession = action((context, { refreshTokenHash }) => {
  const token = context.db.selectFrom('tokens').select('sessionId');
  return endSessions(context, (eb) => eb('id', '=', token.where('id', '=', refreshTokenHash)));
});
