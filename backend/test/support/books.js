import assert from 'node:assert/strict';
import { sumOf, toHalalas } from '../../../rules/money.js';

export const total = (rows, field) => sumOf(rows, (row) => toHalalas(row[field]));

export async function listAll(person, path) {
  const rows = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, nextCursor } = await person.get(`${path}?limit=200&cursor=${cursor}`);
    rows.push(...items);
    cursor = nextCursor;
  }
  return rows;
}

function assertTotalsBalance({ items, lease }, payments, outflows) {
  const [paid, waived, remaining, credit] = ['paid', 'waived', 'remaining', 'credit'].map((name) =>
    toHalalas(lease.totals[name]),
  );
  const linesOf = (status) =>
    payments
      .filter((payment) => payment.status === status)
      .flatMap(({ lines }) => lines.filter(({ leaseId }) => leaseId === lease.id));
  const standing = outflows.filter(
    ({ kind, reversedAt }) => kind !== 'deposit_return' && !reversedAt,
  );
  const moved = (column) =>
    total(
      standing.filter((outflow) => outflow[column] === lease.id),
      'amount',
    );
  const owed = items.filter(({ status }) => status !== 'cancelled');

  assert.equal(paid + waived + remaining - credit, total(owed, 'amount'));
  assert.deepEqual(
    [paid, paid - credit, waived, remaining],
    [
      total(linesOf('approved'), 'amount') + moved('toLeaseId') - moved('leaseId'),
      total(items, 'paid'),
      total(items, 'waived'),
      total(items, 'balance'),
    ],
  );
  for (const { id, status, balance, paidAt } of items) {
    const waiting = linesOf('under_review').filter(({ installmentId }) => installmentId === id);
    assert.equal(waiting.length, Number(status === 'pending_review'));
    assert.equal(balance === '0.00', status === 'paid' || status === 'cancelled');
    assert.equal(paidAt !== null, status === 'paid');
    assert.ok(credit === 0 || status !== 'unpaid', 'credit is left while something is unpaid');
  }
}

function assertStatementCloses({ items, lease: { totals } }, { today, lines, balance }) {
  const due = items.filter(({ status, dueDate }) => status !== 'cancelled' && dueDate <= today);
  const closing = total(due, 'amount') - toHalalas(totals.paid) - toHalalas(totals.waived);
  assert.deepEqual(
    [toHalalas(balance), total(lines, 'debit') - total(lines, 'credit')],
    [closing, closing],
  );
}

function assertVouchersAgree(payments, documents) {
  const vouchers = documents.filter(({ type }) => type === 'receipt_voucher');
  for (const { id, status, source, amount, lines } of payments) {
    assert.equal(total(lines, 'amount'), toHalalas(amount));
    const standing = vouchers.filter((one) => one.confirmationId === id && !one.voidedAt);
    const earnsOne = status === 'approved' && source !== 'history' && amount !== '0.00';
    assert.deepEqual(
      standing.map((voucher) => voucher.amount),
      earnsOne ? [amount] : [],
    );
  }
  const numbers = vouchers
    .filter(({ number }) => number.startsWith('RV-'))
    .map(({ number }) => Number(number.slice(3)))
    .sort((first, second) => first - second);
  assert.deepEqual(
    numbers,
    numbers.map((_, index) => index + 1),
  );
}

function assertArrearsAgree({ items }, row) {
  const late = items.filter(({ overdue }) => overdue);
  assert.equal(row?.oldestDueDate, late[0]?.dueDate);
  if (row)
    assert.deepEqual([toHalalas(row.amount), row.count], [total(late, 'balance'), late.length]);
}

/**
 * Checks the totals, installments, payments, refunds, statements and vouchers of one landlord's
 * tenancies against each other. Gives the `payments`, `documents` and `schedules` that it read.
 */
export async function assertBooksBalance(...tenancies) {
  const [{ landlord }] = tenancies;
  const payments = await listAll(landlord, '/confirmations');
  const documents = await listAll(landlord, '/documents');
  assertVouchersAgree(payments, documents);
  const arrears = await listAll(landlord, '/arrears');
  const schedules = [];
  for (const { lease } of tenancies) {
    const schedule = await landlord.get(`/installments?leaseId=${lease.id}`);
    assertTotalsBalance(schedule, payments, await landlord.list(`/leases/${lease.id}/credit`));
    assertStatementCloses(schedule, await landlord.get(`/leases/${lease.id}/statement`));
    assertArrearsAgree(
      schedule,
      arrears.find(({ leaseId }) => leaseId === lease.id),
    );
    schedules.push(schedule);
  }
  return { payments, documents, schedules };
}
