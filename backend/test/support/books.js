import assert from 'node:assert/strict';
import { sumOf, toHalalas } from '../../../rules/money.js';

const total = (rows, field) => sumOf(rows, (row) => toHalalas(row[field]));

export async function listAll(person, path) {
  const rows = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, nextCursor } = await person.get(`${path}?limit=200&cursor=${cursor}`);
    rows.push(...items);
    cursor = nextCursor;
  }
  return rows;
}

/** Checks a lease's totals, installments, payments and vouchers against each other. */
export async function assertBooksBalance({ landlord, lease }) {
  const {
    items,
    lease: { totals },
  } = await landlord.get(`/installments?leaseId=${lease.id}`);
  const ofLease = (rows) => rows.filter(({ leaseId }) => leaseId === lease.id);
  const payments = ofLease(await listAll(landlord, '/confirmations'));
  const documents = await listAll(landlord, '/documents');
  const [paid, waived, remaining, credit] = ['paid', 'waived', 'remaining', 'credit'].map((name) =>
    toHalalas(totals[name]),
  );
  const approved = payments.filter(({ status }) => status === 'approved');

  assert.equal(
    paid + waived + remaining - credit,
    total(
      items.filter(({ status }) => status !== 'cancelled'),
      'amount',
    ),
  );
  assert.deepEqual(
    [paid, paid - credit, waived, remaining],
    [
      total(approved, 'amount'),
      total(items, 'paid'),
      total(items, 'waived'),
      total(items, 'balance'),
    ],
  );
  for (const { id, status, balance, paidAt } of items) {
    const waiting = payments.filter(
      (payment) => payment.installmentId === id && payment.status === 'under_review',
    );
    assert.equal(waiting.length, Number(status === 'pending_review'));
    assert.equal(balance === '0.00', status === 'paid' || status === 'cancelled');
    assert.equal(paidAt !== null, status === 'paid');
    assert.ok(credit === 0 || status !== 'unpaid', 'credit is left while something is unpaid');
  }

  const live = ofLease(documents).filter(({ voidedAt }) => !voidedAt);
  assert.equal(
    total(live, 'amount'),
    total(
      approved.filter(({ source }) => source !== 'history'),
      'amount',
    ),
  );
  const numbers = documents
    .map(({ number }) => Number(number.slice(3)))
    .sort((first, second) => first - second);
  assert.deepEqual(
    numbers,
    numbers.map((_, index) => index + 1),
  );
}
