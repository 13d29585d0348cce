import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, addMonths } from '../dates.js';
import { FREQUENCIES } from '../enums.js';
import { sumOf, toDecimal } from '../money.js';
import { isEvenTerm, leaseSchedule, offerSchedule, termEnd, termMonths } from '../schedule.js';
import { checkInput } from '../schemas/check.js';
import { leaseTerms } from '../schemas/lease.js';

const scheduleOf = (startDate, endDate, riyals, frequency, lastPeriod) =>
  leaseSchedule({ startDate, endDate, rentAmount: riyals * 100, frequency, lastPeriod });
const amounts = (schedule) => schedule.map(({ amount }) => toDecimal(amount));
const times = (count, amount) => Array(count).fill(amount);
const total = (schedule) => sumOf(schedule, ({ amount }) => amount);

test('a year of quarterly rent', () => {
  const schedule = scheduleOf('2025-01-01', '2025-12-31', 60000, 'quarterly');
  assert.deepEqual(amounts(schedule), times(4, '15000.00'));
  assert.deepEqual(
    schedule.map(({ dueDate }) => dueDate),
    ['2025-01-01', '2025-04-01', '2025-07-01', '2025-10-01'],
  );
});

for (const [terms, expected] of [
  [
    ['2025-01-01', '2025-12-31', 40000, 'monthly'],
    [...times(11, '3333.33'), '3333.37'],
  ],
  [
    ['2027-01-31', '2028-01-30', 100000, 'monthly'],
    [...times(11, '8333.33'), '8333.37'],
  ],
  [['2027-01-01', '2028-01-01', 60000, 'quarterly'], times(4, '15000.00')],
  [['2027-01-01', '2028-01-01', 60000, 'quarterly', 'prorated'], times(4, '15000.00')],
  [['2027-02-01', '2027-02-28', 60000, 'monthly'], ['5000.00']],
  [['2027-01-01', '2027-07-31', 60000, 'quarterly', 'full'], times(3, '15000.00')],
  [
    ['2027-01-01', '2027-07-31', 60000, 'quarterly', 'prorated'],
    ['15000.00', '15000.00', '5000.00'],
  ],
  [
    ['2027-01-01', '2027-08-01', 60000, 'quarterly', 'prorated'],
    ['15000.00', '15000.00', '5000.00'],
  ],
  [
    ['2027-01-15', '2027-03-31', 60000, 'monthly', 'prorated'],
    ['5000.00', '5000.00', '2741.94'],
  ],
]) {
  test(`the installments of ${terms.join(', ')}`, () =>
    assert.deepEqual(amounts(scheduleOf(...terms)), expected));
}

test("due dates count from the start and fall back to the month's last day", () => {
  const dueDates = scheduleOf('2027-01-31', '2028-01-30', 100000, 'monthly').map(
    ({ dueDate }) => dueDate,
  );
  assert.deepEqual(dueDates.slice(0, 4), ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});

test('terms that make no schedule are refused beside their field', () => {
  const problemWith = (change) => {
    const { problems } = checkInput(leaseTerms, {
      startDate: '2027-01-01',
      endDate: '2027-12-31',
      rentAmount: '60000',
      frequency: 'monthly',
      ...change,
    });
    return problems && `${problems[0].field} ${problems[0].code}`;
  };
  assert.equal(problemWith({ endDate: '2027-01-01' }), 'endDate end_before_start');
  assert.equal(problemWith({ endDate: '2027-01-30' }), 'endDate term_too_short');
  assert.equal(problemWith({ endDate: '2027-01-31' }), undefined);
  assert.equal(problemWith({ endDate: '2077-01-02' }), 'endDate term_too_long');
  assert.equal(
    problemWith({ endDate: '2027-07-31', frequency: 'quarterly' }),
    'lastPeriod last_period_needed',
  );
  assert.equal(problemWith({ rentAmount: '0.05' }), 'rentAmount rent_too_small');
  assert.equal(problemWith({ rentAmount: '0.06' }), 'rentAmount rent_too_small');
});

test("an offer's payments go by month of the term, and a short last period is prorated", () => {
  assert.deepEqual(
    offerSchedule({ proposedRent: 6_000_000, frequency: 'quarterly', durationMonths: 7 }),
    [
      { seq: 1, month: 1, amount: 1_500_000 },
      { seq: 2, month: 4, amount: 1_500_000 },
      { seq: 3, month: 7, amount: 500_000 },
    ],
  );
});

const anyStart = fc.nat(3000).map((days) => addDays('2023-01-01', days));
const anyRent = fc.integer({ min: 1_000_000, max: 999_999_999_999 });
const anyFrequency = fc.constantFrom(...FREQUENCIES);

test('whole years cost exactly the annual rent each, in installments that are equal but for the last', () => {
  const property = fc.property(
    anyStart,
    fc.integer({ min: 1, max: 10 }),
    anyRent,
    anyFrequency,
    (startDate, years, rentAmount, frequency) => {
      const terms = { startDate, endDate: termEnd(startDate, years * 12), rentAmount, frequency };
      const schedule = leaseSchedule(terms);
      assert.ok(isEvenTerm(terms));
      assert.equal(total(schedule), rentAmount * years);
      assert.ok(schedule.slice(0, -1).every(({ amount }) => amount === schedule[0].amount));
      assert.ok(Math.abs(schedule.at(-1).amount - schedule[0].amount) <= schedule.length / 2);
    },
  );
  fc.assert(property, { seed: 2, numRuns: 300 });
});

test('any term falls due in order inside itself, and a day more never costs less', () => {
  const property = fc.property(
    anyStart,
    fc.integer({ min: 31, max: 1500 }),
    anyRent,
    anyFrequency,
    (startDate, days, rentAmount, frequency) => {
      const terms = {
        startDate,
        endDate: addDays(startDate, days),
        rentAmount,
        frequency,
        lastPeriod: 'prorated',
      };
      const schedule = leaseSchedule(terms);
      const months = termMonths(startDate, terms.endDate);
      assert.ok(
        addMonths(startDate, months) >= terms.endDate &&
          addMonths(startDate, months - 1) < terms.endDate,
      );
      assert.equal(schedule[0].dueDate, startDate);
      assert.ok(
        schedule.every(
          ({ dueDate }, index) => dueDate < (schedule[index + 1]?.dueDate ?? terms.endDate),
        ),
      );
      assert.ok(total(schedule) <= total(leaseSchedule({ ...terms, lastPeriod: 'full' })));
      assert.ok(
        total(schedule) <= total(leaseSchedule({ ...terms, endDate: addDays(terms.endDate, 1) })),
      );
    },
  );
  fc.assert(property, { seed: 3, numRuns: 500 });
});
