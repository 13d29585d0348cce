// The one thing that takes a name off an issued document: its owner deletes their account.
import { foldForSearch } from '../../../../rules/typing.js';
import { searchTextOfDocument } from './issuing.js';

function withoutTenant(row, user) {
  const { typedName, partyName, accountName } = row;
  const account = row.namedId === user.id && { accountName: null, namedId: null };
  // On a lease that has passed to someone else, the typed name and the number are that person's.
  if ((row.tenantId ?? row.holderId) !== user.id) return account;
  const ownNames = [user.fullName, typedName, accountName].filter(Boolean).map(foldForSearch);
  const isOwnName = partyName && ownNames.includes(foldForSearch(partyName));
  return {
    ...account,
    typedName: null,
    tenantPhone: null,
    partyName: isOwnName ? null : partyName,
  };
}

/** Call it while the caller still holds their leases. A tradesman's name on a voucher stays. */
export async function takeNameOffDocuments({ db, user }) {
  await db
    .updateTable('documents')
    .set({ issuerName: null })
    .where('landlordId', '=', user.id)
    .execute();
  const rows = await db
    .selectFrom('documents')
    .innerJoin('leases', 'leases.id', 'documents.leaseId')
    .selectAll('documents')
    .select('leases.tenantId as holderId')
    .where((eb) =>
      eb.or(['leases.tenantId', 'documents.tenantId', 'namedId'].map((id) => eb(id, '=', user.id))),
    )
    .execute();
  for (const row of rows) {
    const columns = withoutTenant(row, user);
    if (!columns) continue;
    await db
      .updateTable('documents')
      .set({ ...columns, searchText: searchTextOfDocument({ ...row, ...columns }) })
      .where('id', '=', row.id)
      .execute();
  }
}
