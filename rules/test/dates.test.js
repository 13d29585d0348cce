import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDays,
  addMonths,
  fromLocalDate,
  riyadhMoment,
  todayInRiyadh,
  toLocalDate,
} from '../dates.js';
import { formatDate, formatHijri, formatMoment, toHijri } from '../format.js';
import { remindersBetween } from '../reminders.js';
import { isOverdue, leaseStanding, offerStatus } from '../status.js';

test('an installment is overdue from midnight in Riyadh', () => {
  const overdueAt = (moment, status = 'unpaid') =>
    isOverdue({ status, dueDate: '2025-04-01' }, todayInRiyadh(moment));
  assert.equal(overdueAt('2025-04-01T20:59:59.999Z'), false);
  assert.equal(overdueAt('2025-04-01T21:00:00Z'), true);
  assert.equal(overdueAt('2025-05-01T00:00:00Z', 'pending_review'), false);
  assert.equal(riyadhMoment('2025-04-01', 9).toISOString(), '2025-04-01T06:00:00.000Z');
});

for (const zone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago', 'Asia/Riyadh']) {
  test(`dates do not shift on a device in ${zone}`, () => {
    process.env.TZ = zone;
    assert.equal(fromLocalDate(toLocalDate('2025-09-07')), '2025-09-07');
    assert.equal(addMonths('2027-01-31', 1), '2027-02-28');
    assert.equal(addDays('2025-09-06', 1), '2025-09-07');
    assert.equal(formatDate('2025-01-01', 'ar'), '1 يناير 2025');
    assert.equal(formatMoment('2025-04-01T21:05:00Z', 'en'), '2 Apr 2025, 12:05\u00a0AM');
    assert.deepEqual(toHijri('2025-01-01'), { year: 1446, month: 7, day: 1 });
  });
}

test('Hijri captions follow Umm al-Qura', () => {
  assert.equal(formatHijri('2024-12-02', 'ar'), '1 جمادى الآخرة 1446\u00a0هـ');
  assert.equal(formatHijri('2025-12-07', 'en'), '16 Jumada II 1447\u00a0AH');
});

test("a lease's standing follows from today", () => {
  const on = (today, terminatedOn) =>
    Object.values(
      leaseStanding({ startDate: '2025-01-01', endDate: '2025-12-31', terminatedOn }, today),
    );
  assert.deepEqual(on('2024-12-31'), ['pending', 364, false]);
  assert.deepEqual(on('2025-05-15', '2025-06-30'), ['active', 46, true]);
  assert.deepEqual(on('2025-06-30', '2025-06-30'), ['terminated', 0, false]);
  assert.deepEqual(on('2025-10-31'), ['active', 61, false]);
  assert.deepEqual(on('2025-11-01'), ['active', 60, true]);
  assert.deepEqual(on('2025-12-31'), ['active', 0, true]);
  assert.deepEqual(on('2026-01-01'), ['ended', 0, false]);
  assert.deepEqual(on('2025-11-15', '2025-11-01'), ['terminated', 0, false]);
});

test('an offer holds through the whole of its last day', () => {
  const on = (status, today) => offerStatus({ status, validUntil: '2025-03-10' }, today);
  assert.deepEqual(
    [
      on('sent', '2025-03-10'),
      on('sent', '2025-03-11'),
      on('draft', '2025-03-11'),
      on('accepted', '2025-03-11'),
    ],
    ['sent', 'expired', 'expired', 'accepted'],
  );
});

test('reminders fall before the due date, on days 1, 3 and 7 after it, then weekly', () => {
  const days = (before) =>
    remindersBetween('2025-04-01', before, '2025-03-01', '2025-04-28').map(
      ({ kind, date }) => `${kind} ${date.slice(5)}`,
    );
  assert.deepEqual(days(3), [
    'due_soon 03-29',
    'overdue 04-02',
    'overdue 04-04',
    'overdue 04-08',
    'overdue 04-15',
    'overdue 04-22',
  ]);
  assert.equal(days(0)[0], 'due_soon 04-01');
});
