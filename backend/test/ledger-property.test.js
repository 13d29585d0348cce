import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../rules/dates.js';
import { ledgerOfSchedule, paymentEffect } from '../../rules/effects.js';
import { toDecimal, toHalalas } from '../../rules/money.js';
import { assertBooksBalance, total } from './support/books.js';
import { startServer } from './support/server.js';
import { LEASE_A, REFUND, REVERSAL, twoTenancies } from './support/tenancy.js';

const any = (items, pick) => items[pick % items.length];

/** A payment of `count` unpaid installments, and of `amount` on top of all but the last. */
function paymentOf({ schedules }, { count, pick, amount, date }) {
  const unpaid = schedules.flatMap(({ items }) => items).filter(({ payable }) => payable);
  if (unpaid.length === 0) return null;
  const rows = [...new Set(Array.from({ length: count }, (_, at) => any(unpaid, pick + at * 3)))];
  return {
    installmentIds: rows.map(({ id }) => id),
    amount: toDecimal(total(rows.slice(1), 'balance') + toHalalas(amount)),
    paidOn: date,
    method: 'cash',
  };
}

function pay(person, scene, step, more) {
  const payment = paymentOf(scene, step);
  return payment && person.call('POST', '/confirmations', { ...payment, ...more });
}

/** A correction's effect, as the app works it out from the schedules. */
const correctedEffect = (schedules, { lines }, { amount, paidOn }, shortfall) =>
  paymentEffect(schedules.map(ledgerOfSchedule), {
    installmentIds: lines.map(({ installmentId }) => installmentId),
    ...{ amount: toHalalas(amount), paidOn, shortfall },
  });

async function decide({ a, payments, schedules }, { pick, shortfall }, status, correction) {
  const from = status === 'reversed' ? 'approved' : 'under_review';
  const { id } =
    any(
      payments.filter((payment) => payment.status === from),
      pick,
    ) ?? {};
  if (!id) return null;
  const path = `/confirmations/${id}`;
  const payment = await a.landlord.get(path);
  const shown = correction
    ? correctedEffect(schedules, payment, correction, shortfall)
    : payment.effects[{ reversed: 'reversal', rejected: 'rejection' }[status] ?? shortfall];
  const reply = await (status === 'withdrawn' ? a.tenant : a.landlord).call('PATCH', path, {
    ...{ status, shortfall, rejectReason: 'x', reverseReason: 'x' },
    ...correction,
    expectedEffect: shown.key,
  });
  // What was shown beforehand is what happened.
  assert.equal(reply.status, shown.blocked ? 409 : 200, JSON.stringify(reply.body));
  if (status === 'approved') {
    assert.equal(reply.body.waived, shown.waived);
    if (shortfall === 'keep' && !correction)
      assert.deepEqual(reply.body.allocations, payment.allocations);
  }
  return reply;
}

const onLease = ({ a, schedules }, { pick }, method, path, body) =>
  a.landlord.call(method, `/leases/${any(schedules, pick).lease.id}${path}`, body);

function spendCredit({ a, schedules }, { pick, amount }, path, bodyOf) {
  const { lease } =
    any(
      schedules.filter((each) => each.lease.totals.credit !== '0.00'),
      pick,
    ) ?? {};
  if (!lease) return null;
  const sum = toDecimal(Math.min(toHalalas(amount), toHalalas(lease.totals.credit)));
  return a.landlord.call('POST', `/leases/${lease.id}${path}`, { amount: sum, ...bodyOf(lease) });
}

const pathOf = ({ id, kind }) => `/${kind === 'move' ? 'credit-moves' : 'refunds'}/${id}`;

async function standingOutflows({ a, schedules }) {
  const lists = schedules.map(({ lease }) => a.landlord.list(`/leases/${lease.id}/credit`));
  const standing = (await Promise.all(lists)).flat().filter(({ reversedAt }) => !reversedAt);
  return [...new Map(standing.map((outflow) => [outflow.id, outflow])).values()];
}

const ACTIONS = {
  submit: async (scene, step) =>
    pay(scene.a.tenant, scene, step, { receiptPath: await scene.a.receipt() }),
  record: (scene, step) => pay(scene.a.landlord, scene, step, { shortfall: step.shortfall }),
  writeOff: (scene, step) =>
    pay(
      scene.a.landlord,
      scene,
      { ...step, count: 1 },
      { amount: 0, shortfall: 'waive', note: 'x' },
    ),
  approve: (scene, step) => decide(scene, step, 'approved'),
  correct: (scene, step) =>
    decide(scene, step, 'approved', { amount: step.amount, paidOn: step.date }),
  reject: (scene, step) => decide(scene, step, 'rejected'),
  withdraw: (scene, step) => decide(scene, step, 'withdrawn'),
  reverse: (scene, step) => decide(scene, step, 'reversed'),
  payThrough: (scene, step) => onLease(scene, step, 'POST', '/paid-through', { date: step.date }),
  terminate: (scene, step) =>
    onLease(scene, step, 'PATCH', '', { status: 'terminated', terminatedOn: step.date }),
  takeBack({ a, schedules }, { pick }) {
    const { lease } =
      any(
        schedules.filter((each) => each.lease.terminatedOn),
        pick,
      ) ?? {};
    return lease && a.landlord.call('PATCH', `/leases/${lease.id}`, { terminatedOn: null });
  },
  editTable(scene, step) {
    const { items } = any(scene.schedules, step.pick);
    const row = { dueDate: step.date, amount: step.amount };
    const chosen = any(items, step.pick >> 3);
    const others = items.filter((item) => item !== chosen);
    const tables = [
      [...items, { ...row, label: 'ماء' }],
      [...others, { ...chosen, ...row }],
      others,
    ];
    return onLease(scene, step, 'PUT', '/installments', { items: tables[step.count - 1] });
  },
  refund: (scene, step) => spendCredit(scene, step, '/refunds', () => REFUND),
  move: (scene, step) =>
    spendCredit(scene, step, '/credit-moves', ({ id }) => ({
      toLeaseId: any(
        scene.schedules.filter(({ lease }) => lease.id !== id),
        step.pick,
      ).lease.id,
    })),
  async reverseOutflow(scene, { pick }) {
    const outflow = any(await standingOutflows(scene), pick);
    if (!outflow) return null;
    const { key, blocked } = outflow.reversal;
    const body = { ...REVERSAL, expectedEffect: key };
    const reply = await scene.a.landlord.call('PATCH', pathOf(outflow), body);
    assert.equal(reply.status, blocked ? 409 : 200);
    return reply;
  },
  async renew({ a, schedules, tenancies }, { pick }) {
    const { lease } = schedules[pick % 2];
    const reply = await a.landlord.call('POST', '/leases', {
      ...{ ...LEASE_A, startDate: '2026-01-01', endDate: '2026-12-31' },
      ...{ unitId: lease.unit.id, tenantPhone: a.tenant.phone, renewsLeaseId: lease.id },
    });
    if (reply.status !== 201) return reply;
    tenancies.push({ landlord: a.landlord, lease: reply.body });
    assert.equal(reply.body.totals.paid, lease.totals.credit);
    return reply;
  },
};

const MORE_OFTEN = ['submit', 'submit', 'submit', 'record', 'record', 'approve', 'refund', 'move'];

const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), ...MORE_OFTEN),
  count: fc.integer({ min: 1, max: 3 }),
  amount: fc
    .oneof(
      fc.constantFrom(1, 500_000, 900_000, 1_499_000, 1_500_000, 3_000_000, 6_100_000, 7_000_000),
      fc.integer({ min: 1, max: 9_000_000 }),
    )
    .map(toDecimal),
  shortfall: fc.constantFrom('keep', 'waive'),
  date: fc.nat(364).map((days) => addDays('2025-01-01', days)),
  pick: fc.nat(999),
});

/** Each payment's allocations and credit make its amount, and are what each installment was paid. */
async function assertTraced({ a, payments, schedules }) {
  const approved = payments.filter(({ status }) => status === 'approved');
  const details = await Promise.all(approved.map(({ id }) => a.tenant.get(`/confirmations/${id}`)));
  for (const { amount, allocations, credit } of details)
    assert.equal(total(allocations, 'amount') + toHalalas(credit), toHalalas(amount));

  const row = schedules.flatMap(({ items }) => items).findLast(({ paid }) => paid !== '0.00');
  if (!row) return;
  const { paidBy } = await a.tenant.get(`/installments/${row.id}`);
  assert.equal(total(paidBy, 'amount'), toHalalas(row.paid));
  const claims = details.flatMap(({ id, allocations }) =>
    allocations
      .filter((one) => one.installmentId === row.id)
      .map(({ amount }) => `${id} ${amount}`),
  );
  assert.deepEqual(
    paidBy
      .filter(({ moveId }) => !moveId)
      .map((one) => `${one.confirmationId} ${one.amount}`)
      .sort(),
    claims.sort(),
  );
}

function assertVouchersUnchanged(issued, documents) {
  for (const { id, voidedAt, voidReason, ...shown } of documents) {
    if (!issued.has(id)) issued.set(id, shown);
    assert.deepEqual(shown, issued.get(id));
    if (shown.origin === 'payment')
      assert.equal(total(shown.lines, 'amount') + toHalalas(shown.credit), toHalalas(shown.amount));
  }
}

test('after any sequence of money actions, every riyal is accounted for', async (t) => {
  const server = await startServer({ now: '2026-01-15T09:00:00Z' });
  t.after(server.close);
  const succeeded = new Set();

  async function run(steps) {
    const { a, flat } = await twoTenancies(server);
    const tenancies = [a, flat];
    const issued = new Map();
    const look = async () => ({ a, tenancies, ...(await assertBooksBalance(...tenancies)) });
    let scene = await look();
    for (const each of steps) {
      server.clock.advance(1000);
      const reply = await ACTIONS[each.action](scene, each);
      if (!reply) continue;
      assert.ok([200, 201, 409, 422].includes(reply.status), JSON.stringify(reply.body));
      if (reply.status < 300) succeeded.add(each.action);
      // Nothing of a payment can have been refunded or moved before it came.
      if (reply.body.status === 'approved') assert.equal(reply.body.creditSpent, '0.00');
      scene = await look();
      await assertTraced(scene);
      assertVouchersUnchanged(issued, scene.documents);
    }

    // Undoing everything, newest first, leaves nothing behind.
    const outflows = (await standingOutflows(scene)).sort((x, y) => y.id.localeCompare(x.id));
    for (const outflow of outflows) await a.landlord.patch(pathOf(outflow), REVERSAL);
    for (const payment of scene.payments.filter(({ status }) => status === 'approved'))
      await a.reverse(payment);
    for (const { lease } of (await look()).schedules) {
      const { paid, waived, credit } = lease.totals;
      assert.deepEqual([paid, waived, credit], ['0.00', '0.00', '0.00']);
    }
  }

  const steps = fc.array(fc.noBias(step), { minLength: 24, maxLength: 30 });
  await fc.assert(fc.asyncProperty(steps, run), { seed: 4, numRuns: 16, endOnFailure: true });
  assert.deepEqual([...succeeded].sort(), Object.keys(ACTIONS).sort());
});
