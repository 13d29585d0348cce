import { DAY, earlierOf, MINUTE } from '../../../../rules/dates.js';
import { compiledOnce } from '../../database/compiled.js';
import { newId } from '../../database/ids.js';
import { Refusal } from '../../refusal.js';
import { digest, randomToken } from '../../secrets.js';
import { action } from '../common/context.js';
import { presentUser } from './profile.js';
import { lockSession } from '../common/locks.js';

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
  if (!row) return {};
  const { sessionId, userId, newPhone, ...user } = row;
  return { session: { id: sessionId, userId, newPhone }, user: user.id ? user : null };
}

const deleteSession = (db, id) => db.deleteFrom('sessions').where('id', '=', id).execute();

const rotateTokens = action(async (context, refreshToken) => {
  const { db, now } = context;
  const hash = digest(refreshToken);
  const presented = sessionOfToken(db, hash, 'refresh', now);
  await lockSession(context, presented.select('sessions.id'));
  const session = await presented
    .selectAll('sessions')
    .select('tokens.parentHash')
    .executeTakeFirst();
  if (!session) return null;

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

export const signOut = action(async (context) => {
  const { db, session } = context;
  await lockSession(context, session.id);
  await deleteSession(db, session.id);
});
