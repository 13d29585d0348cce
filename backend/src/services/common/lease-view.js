// Reading leases.
import { addDays } from '../../../../rules/dates.js';
import { leaseForRequest } from '../../../../rules/request-lease.js';
import { ENDING_SOON_DAYS, lastDayOf, leaseStanding } from '../../../../rules/status.js';
import { page } from '../../database/paging.js';
import { findLease, partiesOf, partyOf, selectLeases } from './access.js';
import { allowedChanges } from './lease-allowances.js';
import { visibleMatching } from './lease-search.js';
import { presentPayTo } from './pay-to.js';

/** A condition: leases that are pending or active on a day. */
export const leasesLiveOn = (day) => (eb) =>
  eb.and([
    eb.or([eb('leases.terminatedOn', 'is', null), eb('leases.terminatedOn', '>', day)]),
    eb('leases.endDate', '>=', day),
  ]);

/** A condition: leases that are active on a day. */
export const leasesRunningOn = (day) => (eb) =>
  eb.and([leasesLiveOn(day)(eb), eb('leases.startDate', '<=', day)]);

/** The renewals of a lease, but for any that was terminated before it began. */
const renewalsOf = (db, leaseId) =>
  db
    .selectFrom('leases as renewal')
    .select('renewal.id')
    .where('renewal.renewsLeaseId', '=', leaseId)
    .where(({ or, eb, ref }) =>
      or([
        eb('renewal.terminatedOn', 'is', null),
        eb('renewal.terminatedOn', '>=', ref('renewal.startDate')),
      ]),
    );

/** A condition: active leases whose last day is near, and that no renewal follows. */
export const leasesEndingSoon =
  (day, horizon = addDays(day, ENDING_SOON_DAYS)) =>
  (eb) =>
    eb.and([
      leasesRunningOn(day)(eb),
      eb.or([eb('leases.endDate', '<=', horizon), eb('leases.terminatedOn', '<=', horizon)]),
      eb.not(eb.exists(renewalsOf(eb, eb.ref('leases.id')))),
    ]);

export function presentLease(row, context) {
  const { user, today } = context;
  const { status, daysLeft, endsSoon } = leaseStanding(row, today);
  const { party, unit, landlordName, tenantName, tenantAccountName } = partiesOf(row, user);
  const isLandlord = party === 'landlord';
  return {
    id: row.id,
    unitId: row.unitId,
    landlordId: row.landlordId,
    // Whether a typed number has an account is not the landlord's to know.
    tenantId: isLandlord ? row.shownTenantId : row.tenantId,
    party,
    unit,
    landlordName,
    tenantName,
    tenantAccountName,
    tenantPhone: row.tenantPhone,
    typedTenantName: isLandlord ? row.typedTenantName : null,
    startDate: row.startDate,
    endDate: row.endDate,
    lastDay: lastDayOf(row),
    rentAmount: row.rentAmount,
    frequency: row.frequency,
    lastPeriod: row.lastPeriod,
    deposit: row.deposit,
    status,
    daysLeft,
    endsSoon,
    terminatedOn: row.terminatedOn,
    declinedAt: row.declinedAt,
    landlordGone: row.landlordGoneAt !== null,
    totals: { paid: row.paid, waived: row.waived, remaining: row.remaining, credit: row.credit },
    paymentNote: row.paymentNote,
    payTo: presentPayTo(row, context),
    tableEdited: row.tableEditedAt !== null,
    tableVersion: row.tableVersion,
    lastSeq: row.lastSeq,
    createdAt: row.createdAt,
  };
}

/** The sum that is overdue on each of these leases or units, by its id. */
export async function overdueAmounts({ db, today }, column, ids) {
  const sums = await db
    .selectFrom('leases')
    .innerJoin('installments', 'installments.leaseId', 'leases.id')
    .select(({ fn }) => [`${column} as id`, fn.sum('installments.balance').as('amount')])
    .where(column, 'in', ids)
    .where('leases.remaining', '>', 0)
    .where('installments.status', '=', 'unpaid')
    .where('installments.dueDate', '<', today)
    .groupBy(column)
    .execute();
  return new Map(sums.map(({ id, amount }) => [id, amount]));
}

function takesRequests({ id, tenantId, landlordGoneAt }, onUnit, today) {
  const { lease, refusal } = leaseForRequest(onUnit, tenantId, today);
  return lease?.id === id && !refusal && !landlordGoneAt;
}

/** Adds what a lease's own row can't say, in two queries however many leases there are. */
async function presentLeases(context, rows) {
  if (rows.length === 0) return [];
  const { db, user, today } = context;
  const overdue = await overdueAmounts(
    context,
    'leases.id',
    rows.map(({ id }) => id),
  );
  const held = rows.filter((row) => partyOf(row, user) === 'tenant');
  const neighbours =
    held.length === 0
      ? []
      : await db
          .selectFrom('leases')
          .select(['id', 'unitId', 'tenantId', 'startDate', 'endDate', 'terminatedOn'])
          .where(
            'unitId',
            'in',
            held.map(({ unitId }) => unitId),
          )
          .execute();
  return rows.map((row) => {
    const lease = presentLease(row, context);
    const onUnit = neighbours.filter(({ unitId }) => unitId === row.unitId);
    lease.overdueAmount = overdue.get(row.id) ?? 0;
    lease.takesRequests = lease.party === 'tenant' && takesRequests(row, onUnit, today);
    // A tenant's few leases are read offline from their list. A landlord's list stays light.
    if (lease.party === 'tenant') lease.terms = row.terms;
    return lease;
  });
}

export async function readLease(context, id) {
  const row = await findLease(context, id);
  const [lease] = await presentLeases(context, [row]);
  const renewal =
    lease.party === 'landlord' && (await renewalsOf(context.db, id).executeTakeFirst());
  return {
    ...lease,
    ...(await allowedChanges(context, row)),
    renewalId: renewal?.id ?? null,
    terms: row.terms,
  };
}

const LATEST_START = { by: ['leases.startDate', 'leases.id'], direction: 'desc' };
const NEAREST_END = { by: ['lastDay', 'id'], direction: 'asc' };

function endingSoon({ db, today }, leases) {
  const ending = leases
    .where(leasesEndingSoon(today))
    .select(({ fn }) => fn.coalesce('leases.terminatedOn', 'leases.endDate').as('lastDay'));
  return db.selectFrom(ending.as('ending')).selectAll();
}

export async function listLeases(
  context,
  { as = context.user.activeRole, unitId, q, endsSoon, ...paging },
) {
  const leases = selectLeases(context.db).where(
    await visibleMatching(context, { role: as, table: 'leases', q, under: ['unitId', unitId] }),
  );
  const { items, nextCursor } = endsSoon
    ? await page(endingSoon(context, leases), NEAREST_END, paging)
    : await page(leases, LATEST_START, paging);
  return { items: await presentLeases(context, items), nextCursor };
}
