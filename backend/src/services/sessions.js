import { DAY, earlierOf, MINUTE } from '../../../rules/dates.js';
import { newId } from '../database/paging.js';
import { Refusal } from '../refusal.js';
import { digest, randomToken } from '../secrets.js';
import { action } from './context.js';
import { presentUser } from './profile.js';

const TOKEN_LIVES = { access: 15 * MINUTE, refresh: 30 * DAY };
const SESSION_LIFE = 180 * DAY;

async function issueTokens({ db, fromNow }, session, parentHash) {
  const tokens = { access: randomToken(), refresh: randomToken() };
  const rows = Object.entries(tokens).map(([kind, token]) => ({
    id: digest(token),
    sessionId: session.id,
    kind,
    parentHash,
    expiresAt: earlierOf(fromNow(TOKEN_LIVES[kind]), session.expiresAt),
  }));
  await db.insertInto('tokens').values(rows).execute();
  return { accessToken: tokens.access, refreshToken: tokens.refresh };
}

/** A new number's session holds the id that its account will take. */
export async function startSession(context, phone) {
  const { db, fromNow } = context;
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .executeTakeFirst();
  const session = {
    id: newId(),
    userId: user?.id ?? newId(),
    newPhone: user ? null : phone,
    expiresAt: fromNow(SESSION_LIFE),
  };
  await db.insertInto('sessions').values(session).execute();
  return { ...(await issueTokens(context, session, null)), user: user ? presentUser(user) : null };
}

const sessionOfToken = (db, token, kind, now) =>
  db
    .selectFrom('tokens')
    .innerJoin('sessions', 'sessions.id', 'tokens.sessionId')
    .where('tokens.id', '=', digest(token))
    .where('tokens.kind', '=', kind)
    .where('tokens.expiresAt', '>', now);

/** `{session, user}` for a live access token. The user is null until the profile is set up. */
export async function identify({ database, clock }, accessToken) {
  const row = await sessionOfToken(database.db, accessToken, 'access', clock().toISOString())
    .leftJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['tokens.sessionId', 'sessions.userId', 'sessions.newPhone'])
    .executeTakeFirst();
  if (!row) return {};
  const { sessionId, userId, newPhone, ...user } = row;
  return { session: { id: sessionId, userId, newPhone }, user: user.id ? user : null };
}

const deleteSession = (db, id) => db.deleteFrom('sessions').where('id', '=', id).execute();

const rotateTokens = action(async (context, refreshToken) => {
  const { db, now } = context;
  const presented = sessionOfToken(db, refreshToken, 'refresh', now);
  await context.lock(presented.select('sessions.id'));
  const session = await presented
    .selectAll('sessions')
    .select('tokens.parentHash')
    .executeTakeFirst();
  if (!session) return null;

  // The last token used may come again, since its reply can be lost. Any older one was copied.
  const hash = digest(refreshToken);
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

export const signOut = action(async ({ db, lock, session }) => {
  await lock(session.id);
  await deleteSession(db, session.id);
});
