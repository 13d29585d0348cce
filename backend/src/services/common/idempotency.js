import { Refusal } from '../../refusal.js';
import { digest } from '../../secrets.js';
import { lockRequestKey } from './locks.js';

/** A reply that is already JSON. */
export class StoredReply {
  constructor(json) {
    this.json = json;
  }
}

/** Runs a transaction's work once per key, and answers a repeat with the first reply. */
export const oncePerKey =
  ({ key, request, serialize }) =>
  async (context, work) => {
    const { db, session, now } = context;
    const id = digest(`${session.userId}:${key}`);
    const requestHash = digest(JSON.stringify(request));
    await lockRequestKey(context, id);

    const first = await db
      .selectFrom('idempotencyKeys')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (first?.requestHash === requestHash) return new StoredReply(first.reply);
    if (first)
      throw new Refusal(409, 'idempotency_conflict', { recordId: JSON.parse(first.reply)?.id });

    const result = await work(context);
    const reply = result ? serialize(result) : 'null';
    await db
      .insertInto('idempotencyKeys')
      .values({
        id,
        userId: session.userId,
        leaseId: result?.leaseId ?? result?.id,
        requestHash,
        reply,
        createdAt: now,
      })
      .execute();
    return new StoredReply(reply);
  };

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
