import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  installmentsCovered,
  moveEffect,
  paymentEffect,
  reversalEffect,
  terminationEffect,
} from '../effects.js';
import { settle, tracePayment } from '../ledger.js';

const installments = ['2025-01-01', '2025-04-01', '2025-07-01', '2025-10-01'].map(
  (dueDate, index) => ({ id: index + 1, seq: index + 1, dueDate, amount: 1_500_000 }),
);
const paid = (seq, riyals, more) => ({
  id: `${seq}:${riyals}`,
  installmentId: seq,
  status: 'approved',
  amount: riyals * 100,
  waived: 0,
  paidOn: '2025-01-01',
  ...more,
});
const ledgerOf = (payments, terminatedOn = null) => ({ installments, payments, terminatedOn });
const effectOf = (ledger, { installmentId, ...payment }) =>
  paymentEffect([ledger], { ...payment, installmentIds: [installmentId] });
const shares = (lines) => lines.map(({ seq, amount }) => [seq, amount]);
const states = (ledger) =>
  settle(ledger).installments.map(({ status, balance }) => `${status} ${balance / 100}`);

test('a surplus names the installments that it covers, and the credit left over', () => {
  const effect = effectOf(ledgerOf([paid(2, 15000)]), paid(1, 31000));
  assert.deepEqual(
    effect.covers.map(({ seq, amount, inFull }) => [seq, amount, inFull]),
    [
      [3, '15000.00', true],
      [4, '1000.00', false],
    ],
  );
  assert.equal(effectOf(ledgerOf([]), paid(1, 60010)).credit, '10.00');
});

test('a short amount stays due or is waived', () => {
  const ledger = ledgerOf([paid(1, 5000, { status: 'under_review' })]);
  const outcomeOf = (shortfall) => {
    const { short, waived, staysDue, covers } = effectOf(ledger, paid(1, 5000, { shortfall }));
    return [short, waived, staysDue, covers];
  };
  assert.deepEqual(outcomeOf('keep'), ['10000.00', '0.00', '10000.00', []]);
  assert.deepEqual(outcomeOf('waive'), ['10000.00', '10000.00', '0.00', []]);
});

test('an amount fills the named installments by due date, and says which it misses', () => {
  const effect = paymentEffect([ledgerOf([])], { installmentIds: [4, 1, 3], amount: 2_000_000 });
  assert.deepEqual(shares(effect.lines), [
    [1, '15000.00'],
    [3, '5000.00'],
  ]);
  assert.deepEqual(
    [effect.due, effect.reachesLast, effect.short, shares(effect.unreached)],
    ['45000.00', false, '10000.00', [[4, '15000.00']]],
  );
});

test('an excess offers the oldest other installments that it pays in full', () => {
  const ledgers = [ledgerOf([paid(2, 15000, { status: 'under_review' })])];
  const covered = (amount) => installmentsCovered(ledgers, { installmentIds: [3], amount });
  assert.deepEqual([2_999_999, 3_000_000, 9_000_000].map(covered), [[], [1], [1, 4]]);
});

test('installments are filled by due date, whatever their numbers', () => {
  const charge = { id: 5, seq: 5, dueDate: '2025-02-01', amount: 20_000, label: 'Water' };
  const ledger = { ...ledgerOf([paid(1, 15300)]), installments: [...installments, charge] };
  assert.deepEqual(states(ledger).slice(0, 3), ['paid 0', 'paid 0', 'unpaid 14900']);
});

test("a backdated payment doesn't take the installments that an earlier one was given", () => {
  const ledger = ledgerOf([
    paid(4, 30000, { paidOn: '2025-01-01', countedAt: '2025-03-02' }),
    paid(3, 30000, { paidOn: '2025-02-01', countedAt: '2025-03-01' }),
  ]);
  const seqsOf = (id) => tracePayment([ledger], id).allocations.map((one) => one.installment.seq);
  assert.deepEqual(['3:30000', '4:30000'].map(seqsOf), [
    [1, 3],
    [2, 4],
  ]);
});

test('moved credit pays the oldest installments, and the rest stays as credit', () => {
  const effect = moveEffect({ ...ledgerOf([paid(1, 50000)]), inflows: [] }, 1_200_000);
  assert.deepEqual([shares(effect.covers), effect.credit], [[[4, '10000.00']], '2000.00']);
});

test('a waiver stays the amount fixed at its approval when an earlier payment is reversed', () => {
  const ledger = ledgerOf([paid(1, 5000), paid(1, 9000, { waived: 100_000 })]);
  assert.deepEqual(shares(reversalEffect([ledger], '1:5000').reopens), [[1, '5000.00']]);
});

test('paidAt is the latest date among the payments that filled an installment', () => {
  const { installments: settled } = settle(
    ledgerOf([paid(1, 20000, { paidOn: '2025-03-01' }), paid(2, 10000, { paidOn: '2025-02-01' })]),
  );
  assert.deepEqual(
    settled.map(({ paidAt }) => paidAt),
    ['2025-03-01', '2025-03-01', null, null],
  );
});

test('money on a cancelled installment goes to the oldest that is still owed', () => {
  assert.deepEqual(states(ledgerOf([paid(3, 4000)], '2025-05-15')), [
    'unpaid 11000',
    'unpaid 15000',
    'cancelled 0',
    'cancelled 0',
  ]);
});

test('termination spares only an installment that is under review', () => {
  const ledger = ledgerOf(
    [paid(3, 15000), paid(4, 100, { status: 'under_review' }), paid(1, 50000)],
    '2025-05-15',
  );
  assert.deepEqual(states(ledger), ['paid 0', 'paid 0', 'cancelled 0', 'pending_review 15000']);
  assert.equal(settle(ledger).totals.credit, 3_500_000);
});

test('a termination shows what is cancelled, where its money goes, and what stays owed', () => {
  const effect = terminationEffect(ledgerOf([paid(1, 15000), paid(4, 9000)]), '2025-05-15');
  assert.deepEqual(
    effect.cancelled.map(({ seq }) => seq),
    [3, 4],
  );
  assert.deepEqual(
    [shares(effect.covers), shares(effect.owed), effect.staysOwed, effect.credit],
    [[[2, '9000.00']], [[2, '6000.00']], '6000.00', '0.00'],
  );
});
