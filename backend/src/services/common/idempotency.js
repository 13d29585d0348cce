import { Refusal } from '../../refusal.js';
import { digest } from '../../secrets.js';
import { lockRequestKey } from './locks.js';

/** Ends a request that has been carried out before, so that nothing after its transaction runs twice. */
class Repeat extends Error {
  constructor(reply) {
    super('repeat');
    this.reply = reply;
  }
}

/**
 * Carries a request out once per key, and gives its reply as JSON: the first one, for a repeat.
 * `handle(around)` runs the request, whose one transaction must give what the reply is made of.
 */
export async function oncePerKey({ db, userId, key, request, serialize }, handle) {
  const id = digest(`${userId}:${key}`);
  const requestHash = digest(JSON.stringify(request));

  async function refuseUsedKey(reader) {
    const first = await reader
      .selectFrom('idempotencyKeys')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (first?.requestHash === requestHash) throw new Repeat(first.reply);
    if (first)
      throw new Refusal(409, 'idempotency_conflict', { recordId: JSON.parse(first.reply)?.id });
  }

  async function around(context, work) {
    await lockRequestKey(context, id);
    await refuseUsedKey(context.db);
    const result = await work(context);
    await context.db
      .insertInto('idempotencyKeys')
      .values({
        id,
        userId,
        leaseId: result?.leaseId ?? result?.id,
        requestHash,
        reply: serialize(result),
        createdAt: context.now,
      })
      .execute();
    return result;
  }

  try {
    // What a service does ahead of its transaction could trip over the first request's work.
    await refuseUsedKey(db);
    return serialize(await handle(around));
  } catch (error) {
    if (error instanceof Repeat) return error.reply;
    throw error;
  }
}

/** Blanks fields in the stored replies that match, keeping the keys so that repeats stay harmless. */
export async function blankStoredReplies({ db }, matches, fields) {
  const rows = await db
    .selectFrom('idempotencyKeys')
    .select(['id', 'reply'])
    .where(matches)
    .execute();
  for (const { id, reply } of rows) {
    const blanked = JSON.stringify(JSON.parse(reply), (field, value) =>
      fields.includes(field) ? null : value,
    );
    await db.updateTable('idempotencyKeys').set({ reply: blanked }).where('id', '=', id).execute();
  }
}
