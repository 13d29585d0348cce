import { sql } from 'kysely';

export async function indexTotals(db) {
  // Without ids, an index of what is owed is summed in two thirds of the time.
  await db.schema
    .createIndex('installments_landlordId_status_dueDate_balance')
    .on('installments')
    .columns(['landlordId', 'status', 'dueDate', 'balance'])
    .execute();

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
