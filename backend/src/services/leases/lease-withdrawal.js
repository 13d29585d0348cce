// What happens to waiting business when one party leaves a lease. Both run inside changeLedger.
import { unlinkTenant } from './lease-links.js';
import { setRequestStatus, UNFINISHED } from '../requests/requests.js';

export async function withdrawWaiting(context, lease) {
  const { db, now } = context;
  await db
    .updateTable('confirmations')
    .set({ status: 'withdrawn', updatedAt: now })
    .where('leaseId', '=', lease.id)
    .where('status', '=', 'under_review')
    .execute();
  const requests = await db
    .selectFrom('requests')
    .selectAll()
    .where('leaseId', '=', lease.id)
    .where('status', 'in', UNFINISHED)
    .execute();
  for (const request of requests) await setRequestStatus(context, request, 'cancelled');
}

/** The wrong person loses the lease, and their name comes off what the landlord wrote for it. */
export async function replaceTenant(context, lease) {
  const { db } = context;
  await unlinkTenant(context, lease, { declinedAt: null });
  await withdrawWaiting(context, lease);
  const sentByTenant = db
    .selectFrom('confirmations')
    .select('id')
    .whereRef('id', '=', 'documents.confirmationId')
    .where('source', '=', 'tenant');
  await db
    .updateTable('documents')
    .set({ tenantId: null, accountName: null })
    .where('leaseId', '=', lease.id)
    .where('tenantId', '=', lease.tenantId)
    .where(({ not, exists }) => not(exists(sentByTenant)))
    .execute();
}
