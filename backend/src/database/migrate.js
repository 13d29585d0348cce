import { Migrator } from 'kysely';
import { OperatorError } from '../config.js';
import { createFirstTables } from './migrations/0001-first-tables.js';
import { indexInstallmentsByDate } from './migrations/0002-installments-by-date.js';
import { freezeDocuments } from './migrations/0003-issued-documents.js';
import { addPaymentTables } from './migrations/0004-payment-tables.js';
import { splitPayments } from './migrations/0005-split-payments.js';
import { addAccountDetails } from './migrations/0006-account-details.js';
import { extendNotices } from './migrations/0007-notices.js';
import { identifyStore } from './migrations/0008-store-identity.js';
import { addFileSizes } from './migrations/0009-file-sizes.js';
import { addOldestUnpaid } from './migrations/0010-oldest-unpaid.js';
import { indexTotals } from './migrations/0011-quicker-totals.js';
import { hasTable } from './tables.js';

// A released migration never changes. A new one goes at the end.
const MIGRATIONS = {
  '0001-first-tables': createFirstTables,
  '0002-installments-by-date': indexInstallmentsByDate,
  '0003-issued-documents': freezeDocuments,
  '0004-payment-tables': addPaymentTables,
  '0005-split-payments': splitPayments,
  '0006-account-details': addAccountDetails,
  '0007-notices': extendNotices,
  '0008-store-identity': identifyStore,
  '0009-file-sizes': addFileSizes,
  '0010-oldest-unpaid': addOldestUnpaid,
  '0011-quicker-totals': indexTotals,
};

export const CURRENT_FORMAT = Object.keys(MIGRATIONS).at(-1);

/** The name of a database's last migration, or null if it has had none. Refuses a newer version's. */
export async function formatOf(database, transaction = database.db) {
  if (!(await hasTable(database, 'kysely_migration', transaction))) return null;
  const rows = await transaction.selectFrom('kysely_migration').select('name').execute();
  const names = rows.map(({ name }) => name).sort();
  if (names.some((name) => !MIGRATIONS[name]))
    throw new OperatorError('This store was made by a newer version. Upgrade to open it.');
  return names.at(-1) ?? null;
}

/** Brings a database to a format, in one transaction. */
export async function migrate(database, format = CURRENT_FORMAT) {
  if ((await formatOf(database)) === format) return;
  const { db, columnTypes } = database;
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, apply]) => [
      name,
      { up: (trx) => apply(trx, columnTypes) },
    ]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateTo(format);
  if (error) throw error;
}
