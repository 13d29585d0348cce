// Parents come before the rows that refer to them.
export const TABLES = [
  'users',
  'signInCodes',
  'codeSends',
  'sessions',
  'tokens',
  'idempotencyKeys',
  'files',
  'units',
  'leases',
  'leaseDeclines',
  'installments',
  'confirmations',
  'documentCounters',
  'documents',
  'offers',
  'requests',
  'requestPhotos',
  'comments',
  'notifications',
  'jobRuns',
];

const BATCH = 500;

/** Every row of a table, a batch at a time. */
export async function* batchesOf(db, table) {
  const first = db.selectFrom(table).selectAll().orderBy('id').limit(BATCH);
  let rows = await first.execute();
  while (rows.length > 0) {
    yield rows;
    rows = await first.where('id', '>', rows.at(-1).id).execute();
  }
}

/** Copies all records between two open transactions, of either engine. */
export async function copyRecords(source, target) {
  let count = 0;
  for (const table of TABLES) {
    for await (const rows of batchesOf(source, table)) {
      await target.insertInto(table).values(rows).execute();
      count += rows.length;
    }
  }
  return count;
}
