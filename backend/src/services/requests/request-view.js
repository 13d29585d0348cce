// Reading maintenance requests.
import { canStillReopen, movesFrom, REQUEST_MOVES } from '../../../../rules/transitions.js';
import { filtered } from '../../database/filters.js';
import { page } from '../../database/paging.js';
import { partiesOf, selectWithParties, visibleFinder, visibleUnder } from '../common/access.js';

const selectRequests = (db) =>
  selectWithParties(db, 'requests')
    .innerJoin('users as sender', 'sender.id', 'requests.tenantId')
    .select([
      'leases.tenantId as holderId',
      'sender.fullName as senderName',
      'sender.deletedAt as senderGoneAt',
    ]);

export const findRequest = visibleFinder('requests', selectRequests);

/** The code of what forbids a move that the request's status allows. */
export function obstacleTo(status, request, now) {
  if (status !== 'open') return null;
  if (request.landlordGoneAt) return 'landlord_gone';
  return canStillReopen(JSON.parse(request.timeline).at(-1).at, now) ? null : 'reopen_too_late';
}

/** Why the other party would hear of no move or comment, if so. */
function absenceOf(row, party) {
  if (party === 'tenant') return row.landlordGoneAt ? 'deleted' : null;
  if (row.senderGoneAt) return 'deleted';
  return row.tenantId === row.holderId ? null : 'off_lease';
}

function presentRequest(row, photoPaths, { user, now }) {
  const parties = partiesOf(row, user);
  // What an earlier holder of the lease sent stays under their name.
  const earlierHolder = row.tenantId !== row.holderId && {
    tenantName: row.senderName,
    tenantAccountName: null,
    tenantPhone: null,
  };
  return {
    id: row.id,
    unitId: row.unitId,
    leaseId: row.leaseId,
    tenantId: row.tenantId,
    category: row.category,
    description: row.description,
    priority: row.priority,
    photoPaths,
    status: row.status,
    moves: movesFrom(REQUEST_MOVES, row.status, parties.party).filter(
      (status) => !obstacleTo(status, row, now),
    ),
    otherPartyGone: absenceOf(row, parties.party),
    timeline: JSON.parse(row.timeline),
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    ...parties,
    ...earlierHolder,
  };
}

async function presentRequests(context, rows) {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const photos = await context.db
    .selectFrom('requestPhotos')
    .select(['requestId', 'path'])
    .where('requestId', 'in', ids)
    .orderBy('id')
    .execute();
  return rows.map((row) => {
    const own = photos.filter(({ requestId }) => requestId === row.id);
    return presentRequest(
      row,
      own.map(({ path }) => path),
      context,
    );
  });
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
