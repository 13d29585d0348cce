// What happens to waiting business when one party leaves a lease. Both run inside changeLedger.
import { withdrawWaitingPayments } from '../payments/decisions.js';
import { cancelUnfinishedRequests } from '../requests/requests.js';
import { unlinkTenant } from './lease-links.js';

/** With `senderId`, only what that tenant sent, and nobody is told. */
export async function withdrawWaiting(context, lease, senderId) {
  const options = { tell: !senderId, senderId };
  await withdrawWaitingPayments(context, lease, options);
  await cancelUnfinishedRequests(context, lease, options);
}

/**
 * The holder loses the lease, and what the landlord wrote for it goes to the next one. A wrong
 * person's waiting business is withdrawn. That of a tenant who lost their account or number stays.
 */
export async function replaceTenant(context, lease) {
  const { db } = context;
  if (lease.tenantId && lease.tenantPhone) await withdrawWaiting(context, lease, lease.tenantId);
  await unlinkTenant(context, lease, { declinedAt: null });
  const sentByTenant = db
    .selectFrom('confirmations')
    .select('id')
    .whereRef('id', '=', 'documents.confirmationId')
    .where('source', '=', 'tenant');
  await db
    .updateTable('documents')
    .set({ tenantId: null })
    .where('leaseId', '=', lease.id)
    .where(({ not, exists }) => not(exists(sentByTenant)))
    .execute();
}
