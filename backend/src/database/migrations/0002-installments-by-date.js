// For a page of a landlord's installments of every status, which would otherwise sort them all.
export const indexInstallmentsByDate = (db) =>
  db.schema
    .createIndex('installments_landlordId_dueDate_id')
    .on('installments')
    .columns(['landlordId', 'dueDate', 'id'])
    .execute();
