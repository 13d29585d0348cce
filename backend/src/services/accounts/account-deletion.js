// Deleting an account takes out the name and the number, and leaves the money to the other party.
import { leaseStatus } from '../../../../rules/status.js';
import { NOTICES } from '../../../../rules/text/notices.js';
import { hasRow } from '../../database/filters.js';
import { conflict } from '../../refusal.js';
import { action } from '../common/context.js';
import { forgetUnusedFiles } from '../common/files.js';
import { blankStoredReplies } from '../common/idempotency.js';
import { leasesRunningOn } from '../common/lease-view.js';
import { lockPhones } from '../common/locks.js';
import { takeNameOffDocuments } from '../documents/forgetting.js';
import { terminate } from '../leases/termination.js';
import { NO_TENANT, tenantColumns } from '../leases/lease-links.js';
import { withdrawWaiting } from '../leases/lease-withdrawal.js';
import { changeLedger } from '../payments/ledger.js';
import { updateAccount } from './account-rows.js';
import { tellOwingTenants } from './announcements.js';
import { NO_PAY_TO } from './pay-to-change.js';
import { lockWithLandlords } from './tenant-leases.js';

const REMINDERS = Object.keys(NOTICES).filter((event) =>
  ['due_soon', 'overdue'].includes(NOTICES[event].kind),
);

/** Rent that can no longer be paid is no longer asked for, and those who owed it hear why. */
async function releaseTenants(context, leases) {
  const { db, now } = context;
  await tellOwingTenants(context, 'landlord_left');
  await db
    .updateTable('notifications')
    .set({ readAt: now, updatedAt: now })
    .where('leaseId', 'in', leases)
    .where('event', 'in', REMINDERS)
    .where('readAt', 'is', null)
    .execute();
}

async function leaveAsLandlord(context) {
  const { db, user, today } = context;
  const leases = db.selectFrom('leases').select('id').where('landlordId', '=', user.id);
  if (await hasRow(leases.where(leasesRunningOn(today)))) throw conflict('owns_active_leases');

  await releaseTenants(context, leases);
  for (const { id } of await leases.execute()) {
    await changeLedger(context, id, async (lease) => {
      await withdrawWaiting(context, lease);
      if (leaseStatus(lease, today) === 'pending') await terminate(context, lease, today);
    });
  }
  await db.deleteFrom('offers').where('landlordId', '=', user.id).execute();
  await blankStoredReplies(context, (eb) => eb('leaseId', 'in', leases), ['landlordName', 'payTo']);
}

/** A lease that the account declined has its number, but someone else's name. It stays as it is. */
async function leaveAsTenant(context) {
  const { db, user } = context;
  const leases = db.selectFrom('leases').select('id').where('tenantId', '=', user.id);
  // A unit's reply is filed under its own id, and names its tenant.
  const units = leases.clearSelect().select('unitId');
  await blankStoredReplies(
    context,
    (eb) =>
      eb.or([
        eb('leaseId', 'in', leases),
        eb('leaseId', 'in', units),
        eb('reply', 'like', `%${user.phone}%`),
      ]),
    ['tenantName', 'typedTenantName', 'tenantAccountName', 'partyName', 'tenantPhone'],
  );
  await db
    .updateTable('leases')
    .set({ ...NO_TENANT, ...tenantColumns(null, null) })
    .where('tenantId', '=', user.id)
    .execute();
}

const deleteRecords = action(async (context) => {
  const { db, user, now } = context;
  await lockPhones(context, user.phone);
  await lockWithLandlords(context, user);

  await leaveAsLandlord(context);
  await takeNameOffDocuments(context);
  await leaveAsTenant(context);
  for (const table of ['notifications', 'idempotencyKeys']) {
    await db.deleteFrom(table).where('userId', '=', user.id).execute();
  }
  // Its sessions now open nothing. They stay until they expire, to tell each phone to wipe itself.
  await updateAccount(context, user.id, {
    ...NO_PAY_TO,
    phone: null,
    fullName: null,
    searchText: null,
    pushToken: null,
    deletedAt: now,
  });
  return forgetUnusedFiles(context, 'uploaderId', '=', user.id);
});

export async function deleteAccount(context) {
  for (const path of await deleteRecords(context)) await context.files.remove(path);
  await context.database.purgeDeleted();
}
