// The size counts only toward a day's uploads, so earlier files can stay at 0.
export const addFileSizes = (db) =>
  db.schema
    .alterTable('files')
    .addColumn('size', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
