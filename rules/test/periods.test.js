import assert from 'node:assert/strict';
import { test } from 'node:test';
import { leaseSchedule, withPeriods } from '../schedule.js';
import { renewalTerm } from '../status.js';

const TERM = { startDate: '2025-01-31', endDate: '2025-04-29' };
const periodsOf = (rows) =>
  withPeriods(rows, TERM).map(({ periodStart, periodEnd }) => `${periodStart} ${periodEnd}`);
const dueOn = (...dates) => dates.map((dueDate, index) => ({ seq: index + 1, dueDate }));

test("the formula's periods cover the term, day by day", () => {
  assert.deepEqual(periodsOf(leaseSchedule({ ...TERM, rentAmount: 1200, frequency: 'monthly' })), [
    '2025-01-31 2025-02-27',
    '2025-02-28 2025-03-30',
    '2025-03-31 2025-04-29',
  ]);
});

test('the first rent row pays from the start whenever it is due, and a charge has no period', () => {
  const charge = { seq: 3, dueDate: '2025-01-01', label: 'VAT' };
  assert.deepEqual(periodsOf([...dueOn('2025-02-10', '2025-03-15'), charge]), [
    'null null',
    '2025-01-31 2025-03-14',
    '2025-03-15 2025-04-29',
  ]);
});

test('rows due together or outside the term share a period, and none runs backwards', () => {
  assert.deepEqual(
    periodsOf(dueOn('2024-12-01', '2025-01-01', '2025-03-01', '2025-03-01', '2025-06-01')),
    [...Array(2).fill('2025-01-31 2025-02-28'), ...Array(3).fill('2025-03-01 2025-04-29')],
  );
  assert.deepEqual(
    periodsOf(dueOn('2025-02-10', '2025-02-10')),
    Array(2).fill('2025-01-31 2025-04-29'),
  );
});

test('a renewal starts where its lease ends, and is as long', () => {
  const renewalOf = (startDate, endDate) => Object.values(renewalTerm({ startDate, endDate }));
  assert.deepEqual(renewalOf('2027-01-01', '2027-12-31'), ['2028-01-01', '2028-12-31']);
  assert.deepEqual(renewalOf('2027-01-01', '2028-01-01'), ['2028-01-01', '2029-01-01']);
  assert.deepEqual(renewalOf('2027-02-01', '2027-02-28'), ['2027-03-01', '2027-03-31']);
  assert.deepEqual(renewalOf('2027-01-15', '2027-03-31'), ['2027-04-01', '2027-06-16']);
});
