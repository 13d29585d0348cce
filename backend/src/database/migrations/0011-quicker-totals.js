import { sql } from 'kysely';

export async function indexTotals(db) {
  // What is owed to a landlord, or on a lease, is summed from a slim index alone.
  for (const owner of ['landlordId', 'leaseId']) {
    await db.schema
      .createIndex(`installments_${owner}_status_dueDate_balance`)
      .on('installments')
      .columns([owner, 'status', 'dueDate', 'balance'])
      .execute();
  }

  // The same rule of one waiting payment. While its condition was a plain comparison, SQLite
  // prepared every query on a payment's status again at each run, to see if the index applied.
  await db.schema.dropIndex('confirmations_installmentId').execute();
  await db.schema
    .createIndex('confirmations_installmentId')
    .on('confirmations')
    .column('installmentId')
    .unique()
    .where(sql.raw("(status = 'under_review') is true"))
    .execute();
}
