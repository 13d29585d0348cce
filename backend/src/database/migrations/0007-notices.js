import { sql } from 'kysely';

export async function extendNotices(db, { moment }) {
  await db.schema.alterTable('users').addColumn('warningChangedAt', sql.raw(moment)).execute();

  // What was already decided or withdrawn no longer waits in the landlord's bell.
  await sql`
    update notifications set "readAt" = "updatedAt"
    where event = 'payment_submitted' and "readAt" is null and not exists (
      select 1 from confirmations
      where confirmations.id = notifications."targetId" and status = 'under_review'
    )`.execute(db);
}
