// What a landlord's Home adds: the month's takings, what is coming, and what happened last.
import { addDays } from '../../../../rules/dates.js';
import { ENDING_SOON_DAYS } from '../../../../rules/status.js';
import { compiledOnce } from '../../database/compiled.js';
import { countOf } from '../../database/filters.js';
import { selectParties, tenantNameForLandlord, unitOf, unitsOf } from '../common/access.js';
import { leasesEndingSoon } from '../common/lease-view.js';

const DUE_SOON_DAYS = 30;
const RECENT = 5;

const readOutlook = compiledOnce((db, { userId, today, monthStart, dueBy, endsBy }) => {
  const own = (table) => db.selectFrom(table).where(`${table}.landlordId`, '=', userId);
  const sumOf = (rows, column) => rows.select(({ fn }) => fn.sum(column).as('sum'));
  const collected = own('confirmations')
    .where('status', '=', 'approved')
    .where('paidOn', '>=', monthStart)
    .where('paidOn', '<=', today);
  const dueSoon = own('installments')
    .where('status', '=', 'unpaid')
    .where('dueDate', '>=', today)
    .where('dueDate', '<=', dueBy);
  return db.selectNoFrom([
    sumOf(collected, 'amount').as('collected'),
    sumOf(dueSoon, 'balance').as('dueSoon'),
    countOf(own('leases').where(leasesEndingSoon(today, endsBy))).as('endingSoon'),
    unitsOf({ db, user: { id: userId } })
      .clearSelect()
      .select('id')
      .limit(1)
      .as('someUnitId'),
  ]);
});

const latestOf = (table, detail) =>
  compiledOnce((db, { userId }) =>
    selectParties(db, table)
      .select(['id', 'status', 'tenantId', 'createdAt', detail].map((name) => `${table}.${name}`))
      .select('leases.tenantId as holderId')
      .where(`${table}.landlordId`, '=', userId)
      .orderBy(`${table}.id`, 'desc')
      .limit(RECENT),
  );

const LATEST = {
  confirmation: latestOf('confirmations', 'amount'),
  request: latestOf('requests', 'category'),
};

const presentActivity = (type, row) => ({
  type,
  id: row.id,
  status: row.status,
  amount: row.amount ?? null,
  category: row.category ?? null,
  unit: unitOf(row),
  // What an earlier holder of the lease sent isn't put under the present tenant's name.
  tenantName: row.tenantId && row.tenantId !== row.holderId ? null : tenantNameForLandlord(row),
  createdAt: row.createdAt,
});

async function readActivity(context) {
  const activity = [];
  for (const [type, read] of Object.entries(LATEST)) {
    const rows = await read(context, { userId: context.user.id });
    activity.push(...rows.map((row) => presentActivity(type, row)));
  }
  return activity.sort((first, second) => (first.id < second.id ? 1 : -1)).slice(0, RECENT);
}

export async function readLandlordHome(context) {
  const { user, today } = context;
  const monthStart = `${today.slice(0, 8)}01`;
  const dueBy = addDays(today, DUE_SOON_DAYS);
  const [outlook] = await readOutlook(context, {
    userId: user.id,
    today,
    monthStart,
    dueBy,
    endsBy: addDays(today, ENDING_SOON_DAYS),
  });
  return {
    collected: { amount: outlook.collected ?? 0, from: monthStart, to: today },
    dueSoon: { amount: outlook.dueSoon ?? 0, from: today, to: dueBy },
    endingSoon: outlook.endingSoon,
    hasUnits: outlook.someUnitId !== null,
    activity: await readActivity(context),
  };
}
