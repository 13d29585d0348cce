import { leaseStatus } from '../../../../rules/status.js';
import { canStillReopen, movesFrom, REQUEST_MOVES } from '../../../../rules/transitions.js';
import { filtered, hasRow } from '../../database/filters.js';
import { newId } from '../../database/ids.js';
import { page } from '../../database/paging.js';
import { conflict, forbidden, found } from '../../refusal.js';
import { action } from '../common/context.js';
import { attachFile } from '../common/files.js';
import { leasesRunningOn } from '../common/lease-view.js';
import { notify } from '../notices/notifications.js';
import {
  addParties,
  leaseIdOf,
  partyOf,
  requireParty,
  selectLeases,
  selectWithParties,
  showTenant,
  visibleFinder,
  visibleUnder,
} from '../common/access.js';
import { lockLandlordOf, lockLease } from '../common/locks.js';

export const UNFINISHED = ['open', 'in_progress'];

const selectRequests = (db) =>
  selectWithParties(db, 'requests')
    .innerJoin('users as sender', 'sender.id', 'requests.tenantId')
    .select(['sender.fullName as senderName', 'sender.phone as senderPhone']);

export const findRequest = visibleFinder('requests', selectRequests);

/** The code of what forbids a move that the request's status allows. */
function obstacleTo(status, request, now) {
  if (status !== 'open') return null;
  if (request.landlordGoneAt) return 'landlord_gone';
  return canStillReopen(JSON.parse(request.timeline).at(-1).at, now) ? null : 'reopen_too_late';
}

async function presentRequests({ db, user, now }, rows) {
  if (rows.length === 0) return [];
  const photos = await db
    .selectFrom('requestPhotos')
    .selectAll()
    .where(
      'requestId',
      'in',
      rows.map(({ id }) => id),
    )
    .orderBy('id')
    .execute();
  for (const row of rows) {
    addParties(row, user);
    row.tenantName = row.senderName;
    row.tenantPhone = row.senderPhone;
    row.photoPaths = photos.filter(({ requestId }) => requestId === row.id).map(({ path }) => path);
    row.moves = movesFrom(REQUEST_MOVES, row.status, row.party).filter(
      (status) => !obstacleTo(status, row, now),
    );
    row.timeline = JSON.parse(row.timeline);
  }
  return rows;
}

export async function readRequest(context, id) {
  const [request] = await presentRequests(context, [await findRequest(context, id)]);
  return request;
}

export async function listRequests(
  context,
  { as = context.user.activeRole, unitId, status, updatedSince, ...paging },
) {
  const query = filtered(
    selectRequests(context.db).where(
      visibleUnder(as, context.user, 'requests', ['unitId', unitId]),
    ),
    ['requests.status', 'in', status],
    ['requests.updatedAt', '>=', updatedSince],
  );
  const { items, nextCursor } = await page(
    query,
    { by: ['requests.id'], direction: 'desc' },
    paging,
  );
  return { items: await presentRequests(context, items), nextCursor };
}

export const tellOtherParty = (context, lease, request, event, values) => {
  const to = partyOf(lease, context.user) === 'tenant' ? 'landlord' : 'tenant';
  // The lease's present tenant doesn't hear of an earlier holder's requests.
  if (to === 'tenant' && request.tenantId !== lease.tenantId) return;
  return notify(context, lease, {
    to,
    event,
    target: ['request', request.id],
    values: { category: request.category, ...values },
  });
};

/** The tenant's active lease on the unit, else their latest. */
async function leaseForRequest(context, unitId) {
  const { db, user, today } = context;
  const unit = db.selectFrom('units').where('id', '=', unitId);
  await lockLandlordOf(context, 'units', unitId);
  const onUnit = selectLeases(db).where('leases.unitId', '=', unitId);
  const held = await onUnit
    .where('leases.tenantId', '=', user.id)
    .orderBy('leases.startDate', 'desc')
    .execute();
  if (held.length === 0 && (await hasRow(unit.where('landlordId', '=', user.id))))
    throw forbidden('tenant_only');

  const active = held.find((lease) => leaseStatus(lease, today) === 'active');
  const lease = found(active ?? held[0]);
  if (lease.landlordGoneAt) throw conflict('landlord_gone');
  if (lease.terminatedOn) throw conflict('lease_terminated');
  if (!active && (await hasRow(onUnit.where(leasesRunningOn(today))))) throw conflict('unit_relet');
  return lease;
}

export const createRequest = action(async (context, { photoPaths, ...input }) => {
  const { db, user, now } = context;
  const lease = await leaseForRequest(context, input.unitId);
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

export function setRequestStatus({ db, now }, request, status) {
  const timeline = JSON.stringify([...JSON.parse(request.timeline), { status, at: now }]);
  return db
    .updateTable('requests')
    .set({ status, timeline, updatedAt: now })
    .where('id', '=', request.id)
    .execute();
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
