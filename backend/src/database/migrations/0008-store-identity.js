import { randomUUID } from 'node:crypto';

// One row, whose id the files folder carries too.
export async function identifyStore(db) {
  await db.schema
    .createTable('storeIdentity')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .execute();
  await db.insertInto('storeIdentity').values({ id: randomUUID() }).execute();
}
