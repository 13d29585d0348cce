// Deleting an account takes out the name and the number, and leaves the money to the other party.
import { leaseStatus } from '../../../../rules/status.js';
import { hasRow } from '../../database/filters.js';
import { conflict } from '../../refusal.js';
import { action } from '../common/context.js';
import { forgetUnusedFiles } from '../common/files.js';
import { blankStoredReplies } from '../common/idempotency.js';
import { terminate } from '../leases/lease-actions.js';
import { NO_TENANT, tenantColumns } from '../leases/lease-links.js';
import { withdrawWaiting } from '../leases/lease-withdrawal.js';
import { leasesRunningOn } from '../common/lease-view.js';
import { changeLedger } from '../payments/ledger.js';
import { lockLandlords, lockPhones } from '../common/locks.js';
import { NO_PAY_TO } from './pay-to-change.js';

async function leaveAsLandlord(context) {
  const { db, user, today } = context;
  const leases = db.selectFrom('leases').select('id').where('landlordId', '=', user.id);
  if (await hasRow(leases.where(leasesRunningOn(today)))) throw conflict('owns_active_leases');

  for (const { id } of await leases.execute()) {
    await changeLedger(context, id, async (lease) => {
      await withdrawWaiting(context, lease);
      if (leaseStatus(lease, today) === 'pending') await terminate(context, lease, today);
    });
  }
  await db.deleteFrom('offers').where('landlordId', '=', user.id).execute();
  await db
    .updateTable('documents')
    .set({ issuerName: null })
    .where('landlordId', '=', user.id)
    .execute();
  await blankStoredReplies(context, (eb) => eb('leaseId', 'in', leases), ['landlordName']);
}

async function leaveAsTenant(context) {
  const { db, user } = context;
  const leases = db.selectFrom('leases').select('id').where('tenantPhone', '=', user.phone);
  await blankStoredReplies(
    context,
    (eb) => eb.or([eb('leaseId', 'in', leases), eb('reply', 'like', `%${user.phone}%`)]),
    ['tenantName', 'typedTenantName', 'tenantPhone'],
  );
  await db
    .updateTable('leases')
    .set({ ...NO_TENANT, ...tenantColumns(null, null) })
    .where('tenantPhone', '=', user.phone)
    .execute();
  await db
    .updateTable('documents')
    .set({ accountName: null })
    .where('tenantId', '=', user.id)
    .execute();
}

const deleteRecords = action(async (context) => {
  const { db, user, now } = context;
  await lockPhones(context, user.phone);
  const landlords = await db
    .selectFrom('leases')
    .select('landlordId')
    .where('tenantPhone', '=', user.phone)
    .execute();
  await lockLandlords(context, user.id, ...landlords.map(({ landlordId }) => landlordId));

  await leaveAsLandlord(context);
  await leaveAsTenant(context);
  for (const table of ['notifications', 'sessions', 'idempotencyKeys']) {
    await db.deleteFrom(table).where('userId', '=', user.id).execute();
  }
  await db
    .updateTable('users')
    .set({
      ...NO_PAY_TO,
      phone: null,
      fullName: null,
      searchText: null,
      pushToken: null,
      deletedAt: now,
    })
    .where('id', '=', user.id)
    .execute();
  return forgetUnusedFiles(context, 'uploaderId', '=', user.id);
});

export async function deleteAccount(context) {
  for (const path of await deleteRecords(context)) await context.files.remove(path);
}
