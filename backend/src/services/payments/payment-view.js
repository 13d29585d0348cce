// Reading payments.
import {
  effectOfPlan,
  isFarDate,
  paidLine,
  rejectionEffect,
  reversalEffect,
} from '../../../../rules/effects.js';
import { SHORTFALLS } from '../../../../rules/enums.js';
import { planPayment } from '../../../../rules/ledger-changes.js';
import { tracePayment } from '../../../../rules/ledger.js';
import { builtOnce } from '../../database/compiled.js';
import { filtered, unindexed } from '../../database/filters.js';
import { page } from '../../database/paging.js';
import { partiesOf, selectWithParties, visibleFinder } from '../common/access.js';
import { loadLedgersById } from './ledger.js';
import { lineReader, presentPayment, withFirstLine } from './payment-lines.js';
import { paymentsMatching } from './payment-search.js';
import { paymentsOn, timelineOf } from './timeline.js';
import { hasTwin, twinReader } from './twins.js';

const MOST_TWINS_IN_A_ROW = 10;

const selectPayments = builtOnce((db) =>
  withFirstLine(selectWithParties(db, 'confirmations'))
    .leftJoin('users as sender', 'sender.id', 'confirmations.tenantId')
    .leftJoin('documents', 'documents.confirmationId', 'confirmations.id')
    .select([
      'leases.startDate',
      'leases.tenantId as holderId',
      'sender.fullName as senderName',
      'documents.id as documentId',
      'documents.number as documentNumber',
      hasTwin,
    ]),
);

function presentWithParties(row, user, lines, twins) {
  const parties = partiesOf(row, user);
  const oldest = lines.find(({ installmentId }) => installmentId === row.installmentId);
  const { installmentId: id, installmentAmount: amount, seq, dueDate, balance, status } = oldest;
  const { label, periodStart, periodEnd } = oldest;
  // What an earlier holder of the lease sent stays under their name.
  const sender =
    row.tenantId && row.tenantId !== row.holderId
      ? { tenantName: row.senderName, tenantAccountName: null, tenantPhone: null }
      : null;
  // Spreading objects this wide costs a tenth of the queue's time.
  return Object.assign(presentPayment(row, lines), parties, sender, {
    installment: { id, seq, dueDate, label, periodStart, periodEnd, amount, balance, status },
    farDate: isFarDate(row.paidOn, row.startDate),
    duplicateOf: parties.party === 'landlord' ? twins.map((twin) => twin.id) : undefined,
  });
}

/** What the payment pays, or would pay, and what each decision still open on it would do. */
async function outcomeOf(context, { id, status, party, amount, paidOn, lines }) {
  if (status !== 'approved' && status !== 'under_review')
    return { allocations: [], credit: 0, creditSpent: 0, effects: {} };
  const units = new Map(lines.map(({ leaseId, unit }) => [leaseId, unit]));
  const ledgers = await loadLedgersById(context, [...units.keys()]);
  const withTrace = (state, effects) => {
    const { allocations, credit, spent } = tracePayment(state, id);
    const allocationOf = ({ installment, amount: share }) => ({
      ...paidLine(installment, share),
      unit: units.get(installment.leaseId),
    });
    return { allocations: allocations.map(allocationOf), credit, creditSpent: spent, effects };
  };
  if (status === 'approved')
    return withTrace(
      ledgers,
      party === 'landlord' ? { reversal: reversalEffect(ledgers, id) } : {},
    );

  const installmentIds = lines.map(({ installmentId }) => installmentId);
  const [keep, waive] = SHORTFALLS.map((shortfall) =>
    planPayment(ledgers, { id, installmentIds, amount, paidOn, shortfall }),
  );
  return withTrace(keep.approved, {
    keep: effectOfPlan(keep),
    waive: effectOfPlan(waive),
    rejection: rejectionEffect(ledgers, id),
  });
}

const findPayment = visibleFinder('confirmations', selectPayments);

export async function readPayment(context, id) {
  const row = await findPayment(context, id);
  const lines = (await lineReader(context, [row]))(row);
  const twins = (await twinReader(context, [row]))(row);
  const payment = presentWithParties(row, context.user, lines, twins);
  const installmentIds = lines.map(({ installmentId }) => installmentId);
  return {
    ...payment,
    ...(await outcomeOf(context, payment)),
    twins: payment.party === 'landlord' ? twins : undefined,
    timeline: timelineOf(await paymentsOn(context, installmentIds)),
  };
}

async function conditionsOf(context, filters) {
  const { as = context.user.activeRole, status, installmentId, q, from, to } = filters;
  const matching = await paymentsMatching(context, as, q);
  const naming = context.db
    .selectFrom('paymentParts')
    .select('confirmationId')
    .where('paymentParts.installmentId', '=', installmentId ?? null);
  return (query) =>
    filtered(
      query.where((eb) => (installmentId ? unindexed(matching(eb)) : matching(eb))),
      ['confirmations.id', 'in', installmentId ? naming : null],
      ['confirmations.status', '=', status],
      ['confirmations.paidOn', '>=', from],
      ['confirmations.paidOn', '<=', to],
      ['confirmations.updatedAt', '>=', filters.updatedSince],
    );
}

async function approvedTotal({ db, user }, narrow, { as = user.activeRole }) {
  const payments = db.selectFrom('confirmations');
  // Without the join, a landlord's total is read from an index alone.
  const rows =
    as === 'tenant' ? payments.innerJoin('leases', 'leases.id', 'confirmations.leaseId') : payments;
  const { total } = await narrow(rows)
    .where('confirmations.status', '=', 'approved')
    .select(({ fn }) => fn.sum('confirmations.amount').as('total'))
    .executeTakeFirst();
  return total ?? 0;
}

/** The queue is worked oldest first. History is read newest first, between dates by those dates. */
function orderOf({ status, from, to }) {
  if (status === 'under_review') return { by: ['confirmations.id'], direction: 'asc' };
  const dated = from || to ? ['confirmations.paidOn'] : [];
  return { by: [...dated, 'confirmations.id'], direction: 'desc' };
}

export async function listPayments(context, { limit, cursor, ...filters }) {
  const narrow = await conditionsOf(context, filters);
  const query = narrow(selectPayments(context.db));
  const { items, nextCursor } = await page(query, orderOf(filters), { limit, cursor });
  const linesOf = await lineReader(context, items);
  const twinsOf = await twinReader(context, items);
  const hasTotal = (filters.from || filters.to) && !cursor;
  return {
    items: items.map((row) =>
      presentWithParties(
        row,
        context.user,
        linesOf(row),
        twinsOf(row).slice(0, MOST_TWINS_IN_A_ROW),
      ),
    ),
    nextCursor,
    total: hasTotal ? await approvedTotal(context, narrow, filters) : undefined,
  };
}
