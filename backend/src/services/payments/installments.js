import { daysBetween } from '../../../../rules/dates.js';
import { settle } from '../../../../rules/ledger.js';
import { isOverdue } from '../../../../rules/status.js';
import { filtered } from '../../database/filters.js';
import { mapPage, page } from '../../database/paging.js';
import { findLease, partiesOf, selectWithParties, visibleFinder } from '../common/access.js';
import { visibleMatching } from '../common/lease-search.js';
import { presentLease } from '../common/lease-view.js';
import { loadLedgers, loadLedgersById, readerOfMany } from './ledger.js';
import { lineReader, presentPayment } from './payment-lines.js';
import { otherLeasesOf } from './same-people.js';
import { paymentsOn, timelineOf } from './timeline.js';

export const OLDEST_FIRST = { by: ['installments.dueDate', 'installments.id'], direction: 'asc' };

/** Adds the newest payment that names each installment: the one that waits, or was rejected. */
const withLastPayment = (query) =>
  query
    .leftJoin('confirmations as last', (join) =>
      join.on('last.id', '=', ({ selectFrom }) =>
        selectFrom('paymentParts')
          .select('paymentParts.confirmationId')
          .whereRef('paymentParts.installmentId', '=', 'installments.id')
          .orderBy('paymentParts.confirmationId', 'desc')
          .limit(1),
      ),
    )
    .select([
      'last.id as lastId',
      'last.status as lastStatus',
      'last.tenantId as lastSenderId',
      'last.rejectReason',
    ]);

/** `lease` is any row that has the lease's parties, and `last` any row of `withLastPayment`. */
export function presentInstallment(row, { user, today }, lease = row, last = row) {
  const { party, unit, landlordName, tenantName, tenantAccountName, tenantPhone } = partiesOf(
    lease,
    user,
  );
  const overdue = isOverdue(row, today);
  const lastStatus = party === 'landlord' || last.lastSenderId === user.id ? last.lastStatus : null;
  const wasRejected = row.status === 'unpaid' && lastStatus === 'rejected';
  return {
    id: row.id,
    leaseId: row.leaseId,
    seq: row.seq,
    dueDate: row.dueDate,
    label: row.label,
    periodStart: row.periodStart,
    periodEnd: row.periodEnd,
    amount: row.amount,
    paid: row.paid,
    waived: row.waived,
    balance: row.balance,
    status: row.status,
    paidAt: row.paidAt,
    overdue,
    daysLate: overdue ? daysBetween(row.dueDate, today) : 0,
    payable: row.status === 'unpaid' && !lease.landlordGoneAt,
    waitingId: lastStatus === 'under_review' ? last.lastId : null,
    rejection: wasRejected ? { confirmationId: last.lastId, reason: last.rejectReason } : null,
    party,
    unit,
    landlordName,
    tenantName,
    tenantAccountName,
    tenantPhone,
  };
}

const selectAnyInstallments = (db) => withLastPayment(selectWithParties(db, 'installments'));

export const selectInstallments = (db) =>
  selectAnyInstallments(db).where('installments.retiredAt', 'is', null);

const readOpenPayments = readerOfMany((db, leaseIds) =>
  withLastPayment(db.selectFrom('installments').select('installments.id'))
    .where('installments.leaseId', 'in', leaseIds)
    .where('installments.balance', '>', 0),
);

/** Whole schedules, with the ledgers from which the app can preview an action. */
async function schedulesOf(context, leases) {
  const ledgers = await loadLedgers(context, leases);
  const open = await readOpenPayments(
    context,
    leases.map(({ id }) => id),
  );
  const lastOn = new Map(open.map((row) => [row.id, row]));
  return ledgers.map(({ installments, payments, inflows, outflows }, index) => ({
    items: installments.map((row) =>
      presentInstallment(row, context, leases[index], lastOn.get(row.id)),
    ),
    nextCursor: null,
    lease: presentLease(leases[index], context),
    payments,
    inflows,
    outflows,
  }));
}

async function readSchedule(context, leaseId, overdue) {
  const [schedule] = await schedulesOf(context, [await findLease(context, leaseId)]);
  return overdue ? { ...schedule, items: schedule.items.filter((row) => row.overdue) } : schedule;
}

/** A lease's schedule, then those of the other leases that one payment could also be for. */
export async function listSchedules(context, leaseId) {
  const lease = await findLease(context, leaseId);
  const others = (await otherLeasesOf(context, lease)).filter(({ remaining }) => remaining > 0);
  return { items: await schedulesOf(context, [lease, ...others]) };
}

/** A condition: no installment of the lease is unpaid, still to come, and due on an earlier day. */
const overdueOrNext =
  ({ db, today }) =>
  ({ not, exists }) =>
    not(
      exists(
        db
          .selectFrom('installments as earlier')
          .select('earlier.id')
          .whereRef('earlier.leaseId', '=', 'installments.leaseId')
          .whereRef('earlier.dueDate', '<', 'installments.dueDate')
          .where('earlier.status', '=', 'unpaid')
          .where('earlier.dueDate', '>=', today),
      ),
    );

export async function listInstallments(
  context,
  { leaseId, as = context.user.activeRole, overdue, payable, status, from, to, q, ...paging },
) {
  if (leaseId) return readSchedule(context, leaseId, overdue);
  let query = filtered(
    selectInstallments(context.db).where(
      await visibleMatching(context, { role: as, table: 'installments', q }),
    ),
    ['installments.status', '=', overdue || payable ? 'unpaid' : status],
    ['installments.dueDate', '<', overdue ? context.today : null],
    ['installments.dueDate', '>=', from],
    ['installments.dueDate', '<=', to],
  );
  if (overdue || payable) query = query.where('landlord.deletedAt', 'is', null);
  if (payable) query = query.where(overdueOrNext(context));
  return mapPage(await page(query, OLDEST_FIRST, paging), (row) =>
    presentInstallment(row, context),
  );
}

/** The payments and moves whose money is on an installment. An earlier holder's go unnamed. */
async function sourcesOf(context, { id, leaseId, paid }, visiblePayments) {
  if (paid === 0) return [];
  const [ledger] = await loadLedgersById(context, [leaseId]);
  const { filledBy } = settle(ledger).installments.find((row) => row.id === id);
  const sources = filledBy.filter(({ kind }) => kind !== 'waiver');
  const entryOf = (source) =>
    [...ledger.payments, ...ledger.inflows].find((entry) => entry.id === source.id);

  const known = new Set(visiblePayments.map((payment) => payment.id));
  const elsewhere = sources
    .filter((source) => source.kind === 'payment' && !known.has(source.id))
    .map((source) => entryOf(source).installmentId);
  const others = elsewhere.length > 0 ? await paymentsOn(context, elsewhere) : [];
  return sources.map((source) => {
    const payment = [...visiblePayments, ...others].find((row) => row.id === source.id);
    return {
      confirmationId: payment?.id ?? null,
      moveId: source.kind === 'move' ? source.id : null,
      amount: source.amount,
      paidOn: entryOf(source).paidOn,
      method: payment?.method ?? null,
      documentId: payment?.documentId ?? null,
      documentNumber: payment?.documentNumber ?? null,
    };
  });
}

const findInstallment = visibleFinder('installments', selectAnyInstallments);

export async function readInstallment(context, id) {
  const installment = await findInstallment(context, id);
  const payments = await paymentsOn(context, [id]);
  const linesOf = await lineReader(context, payments);
  return {
    ...presentInstallment(installment, context),
    paidBy: await sourcesOf(context, installment, payments),
    timeline: timelineOf(payments),
    attempts: payments.map((payment) => presentPayment(payment, linesOf(payment))),
  };
}
