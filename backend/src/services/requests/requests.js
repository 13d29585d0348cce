// Opening and moving maintenance requests.
import { leaseForRequest } from '../../../../rules/request-lease.js';
import { REQUEST_MOVES, UNFINISHED } from '../../../../rules/transitions.js';
import { filtered, hasRow } from '../../database/filters.js';
import { newId } from '../../database/ids.js';
import { conflict, forbidden, found } from '../../refusal.js';
import { leaseIdOf, partyOf, requireParty, selectLeases, showTenant } from '../common/access.js';
import { action } from '../common/context.js';
import { attachFile } from '../common/files.js';
import { lockLandlordOf, lockLease } from '../common/locks.js';
import { markRequestAnswered } from '../notices/answered.js';
import { notify } from '../notices/notifications.js';
import { findRequest, obstacleTo, readRequest } from './request-view.js';

export const tellOtherParty = (context, lease, request, event, values) => {
  const to = partyOf(lease, context.user) === 'tenant' ? 'landlord' : 'tenant';
  // The lease's present tenant doesn't hear of an earlier holder's requests.
  if (to === 'tenant' && request.tenantId !== lease.tenantId) return;
  return notify(context, lease, {
    to,
    event,
    target: ['request', request.id],
    values: { category: request.category, priority: request.priority, ...values },
  });
};

async function lockLeaseOn(context, unitId) {
  const { db, user, today } = context;
  await lockLandlordOf(context, 'units', unitId);
  const onUnit = await selectLeases(db).where('leases.unitId', '=', unitId).execute();
  const { lease, refusal } = leaseForRequest(onUnit, user.id, today);
  const owned = db.selectFrom('units').where('id', '=', unitId).where('landlordId', '=', user.id);
  if (!lease && (await hasRow(owned))) throw forbidden('tenant_only');
  if (found(lease).landlordGoneAt) throw conflict('landlord_gone');
  if (refusal) throw conflict(refusal);
  return lease;
}

export const createRequest = action(async (context, { photoPaths, ...input }) => {
  const { db, user, now } = context;
  const lease = await lockLeaseOn(context, input.unitId);
  const request = {
    ...input,
    id: newId(),
    leaseId: lease.id,
    landlordId: lease.landlordId,
    tenantId: user.id,
    status: 'open',
    timeline: JSON.stringify([{ status: 'open', at: now }]),
    createdAt: now,
    updatedAt: now,
  };
  await db.insertInto('requests').values(request).execute();
  for (const path of new Set(photoPaths)) {
    await attachFile(context, path, { field: 'photoPaths', kind: 'photo' });
    await db
      .insertInto('requestPhotos')
      .values({ id: newId(), requestId: request.id, path })
      .execute();
  }
  await showTenant(context, lease);
  await tellOtherParty(context, lease, request, 'request_opened');
  return readRequest(context, request.id);
});

async function setRequestStatus(context, request, status) {
  const { db, now } = context;
  const timeline = JSON.stringify([...JSON.parse(request.timeline), { status, at: now }]);
  await db
    .updateTable('requests')
    .set({ status, timeline, updatedAt: now })
    .where('id', '=', request.id)
    .execute();
  await markRequestAnswered(context, request);
}

/** For when a party leaves the lease. With `tell`, the party that stays hears of each. */
export async function cancelUnfinishedRequests(context, lease, { tell = true, senderId } = {}) {
  const requests = await filtered(context.db.selectFrom('requests'), ['tenantId', '=', senderId])
    .selectAll()
    .where('leaseId', '=', lease.id)
    .where('status', 'in', UNFINISHED)
    .execute();
  for (const request of requests) {
    await setRequestStatus(context, request, 'cancelled');
    if (tell) await tellOtherParty(context, lease, request, 'request_dropped');
  }
}

export const moveRequest = action(async (context, id, { status }) => {
  const lease = await lockLease(context, await leaseIdOf(context, 'requests', id));
  const request = await findRequest(context, id);
  const { by, from } = REQUEST_MOVES[status];
  requireParty(request, context.user, by);
  const obstacle =
    request.status === from ? obstacleTo(status, request, context.now) : 'request_moved';
  if (obstacle) throw conflict(obstacle);
  await setRequestStatus(context, request, status);
  await tellOtherParty(context, lease, request, 'request_moved', { requestStatus: status });
  return readRequest(context, id);
});
