import assert from 'node:assert/strict';
import { test } from 'node:test';
import { paymentEffect, reversalEffect, terminationEffect } from '../effects.js';
import { settle } from '../ledger.js';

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
const states = (ledger) =>
  settle(ledger).installments.map(({ status, balance }) => `${status} ${balance / 100}`);

test('a surplus names the installments that it covers, and the credit left over', () => {
  const effect = paymentEffect(ledgerOf([paid(2, 15000)]), paid(1, 31000));
  assert.deepEqual(
    effect.covers.map(({ seq, amount, inFull }) => [seq, amount, inFull]),
    [
      [3, '15000.00', true],
      [4, '1000.00', false],
    ],
  );
  assert.equal(paymentEffect(ledgerOf([]), paid(1, 60010)).credit, '10.00');
});

test('a short amount stays due or is waived', () => {
  const effectOf = (shortfall) =>
    paymentEffect(
      ledgerOf([paid(1, 5000, { status: 'under_review' })]),
      paid(1, 5000, { shortfall }),
    );
  assert.deepEqual(effectOf('keep'), {
    short: '10000.00',
    waived: '0.00',
    staysDue: '10000.00',
    covers: [],
    credit: '0.00',
  });
  assert.deepEqual(effectOf('waive'), {
    short: '10000.00',
    waived: '10000.00',
    staysDue: '0.00',
    covers: [],
    credit: '0.00',
  });
});

test('a waiver stays the amount fixed at its approval when an earlier payment is reversed', () => {
  const ledger = ledgerOf([paid(1, 5000), paid(1, 9000, { waived: 100_000 })]);
  assert.deepEqual(reversalEffect(ledger, '1:5000').reopens, [
    { seq: 1, dueDate: '2025-01-01', amount: '5000.00' },
  ]);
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

test('termination spares an installment that is under review or was settled by its own payments', () => {
  const ledger = ledgerOf(
    [paid(3, 15000), paid(4, 100, { status: 'under_review' }), paid(1, 50000)],
    '2025-05-15',
  );
  assert.deepEqual(states(ledger), ['paid 0', 'paid 0', 'paid 0', 'pending_review 15000']);
  assert.equal(settle(ledger).totals.credit, 2_000_000);
});

test('a termination shows what is cancelled, what stays owed and what was paid ahead', () => {
  const effect = terminationEffect(ledgerOf([paid(1, 15000), paid(4, 15000)]), '2025-05-15');
  assert.deepEqual(
    [effect.cancelled.map(({ seq }) => seq), effect.owed.map(({ seq }) => seq)],
    [[3], [2]],
  );
  assert.deepEqual([effect.staysOwed, effect.paidAhead], ['15000.00', '15000.00']);
});
