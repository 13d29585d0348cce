// A lease keeps the due date of its oldest unpaid installment, so arrears are read in order.
export async function addOldestUnpaid(db, { date }) {
  await db.schema.alterTable('leases').addColumn('oldestUnpaidOn', date).execute();
  await db
    .updateTable('leases')
    .set('oldestUnpaidOn', ({ selectFrom }) =>
      selectFrom('installments')
        .select(({ fn }) => fn.min('dueDate').as('oldest'))
        .whereRef('leaseId', '=', 'leases.id')
        .where('status', '=', 'unpaid'),
    )
    .execute();
  await db.schema
    .createIndex('leases_landlordId_oldestUnpaidOn_id')
    .on('leases')
    .columns(['landlordId', 'oldestUnpaidOn', 'id'])
    .where('oldestUnpaidOn', 'is not', null)
    .execute();
}
