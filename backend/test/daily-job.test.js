import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { addDays, riyadhMoment } from '../../rules/dates.js';
import { plannedNotices } from '../../rules/reminders.js';
import { noticeText } from '../../rules/text/notices.js';
import { newPhone, signUp } from './support/client.js';
import { startServer } from './support/server.js';
import { LEASE_A, newTenancy } from './support/tenancy.js';

/** A lease whose first installment is due on 2025-04-01, made on a given day. */
async function setUp(t, day = '2025-03-20', terms) {
  const server = await startServer({ now: riyadhMoment(day, 12) });
  t.after(server.close);
  const a = await newTenancy(server, { startDate: '2025-04-01', endDate: '2026-03-31', ...terms });
  async function runOn(date, hour = 9) {
    server.clock.set(riyadhMoment(date, hour));
    await server.runDailyJob();
  }
  async function reminders(tenant = a.tenant) {
    server.clock.advance(60_000);
    await tenant.signInAgain();
    return (await tenant.list('/notifications')).filter(({ reminderKey }) => reminderKey).reverse();
  }
  const days = async (tenant) =>
    (await reminders(tenant)).map(({ kind, reminderKey }) => `${kind} ${reminderKey.slice(-5)}`);
  return { server, a, runOn, reminders, days };
}

test('each reminder goes out once, on its day, however often the job runs', async (t) => {
  const { runOn, reminders } = await setUp(t);
  for (let day = '2025-03-25'; day <= '2025-04-23'; day = addDays(day, 1)) {
    for (const hour of [8, 9, 10]) await runOn(day, hour);
  }
  assert.deepEqual(
    (await reminders()).map(({ kind, createdAt }) => `${kind} ${createdAt.slice(5, 16)}`),
    [
      'due_soon 03-29T06:00',
      'overdue 04-02T06:00',
      'overdue 04-04T06:00',
      'overdue 04-08T06:00',
      'overdue 04-15T06:00',
      'overdue 04-22T06:00',
    ],
  );
});

test("a reminder follows the tenant's days before, quotes the balance and opens the installment", async (t) => {
  const { a, runOn, reminders } = await setUp(t);
  await a.tenant.patch('/me', { remindDaysBefore: 7, locale: 'en' });
  await a.record(1, '5000', { shortfall: 'keep' });
  await runOn('2025-03-25');
  const [reminder] = await reminders();
  assert.match(reminder.body, /^SAR\s10,000\.00 for .*\. Due date: 1 Apr 2025\.$/);
  assert.deepEqual([reminder.targetType, reminder.targetId], ['installment', a.installments[0].id]);
});

test('after downtime only the latest missed reminder goes out', async (t) => {
  const { runOn, days } = await setUp(t);
  await runOn('2025-03-21');
  await runOn('2025-04-10', 3);
  assert.deepEqual(await days(), ['overdue 04-08']);
});

test('none goes out while a confirmation is under review, nor late after its rejection', async (t) => {
  const { a, runOn, days } = await setUp(t);
  const payment = await a.submit(1, '15000');
  await runOn('2025-04-02');
  await a.landlord.signInAgain();
  await a.reject(payment);
  await runOn('2025-04-03');
  assert.deepEqual(await days(), []);
  await runOn('2025-04-04');
  assert.deepEqual(await days(), ['overdue 04-04']);
});

test('none goes out for days before the lease was linked', async (t) => {
  const phone = newPhone();
  const { server, runOn, days } = await setUp(t, '2025-04-09', { tenant: { phone } });
  const tenant = await signUp(server, 'tenant', { phone });
  await runOn('2025-04-10');
  assert.deepEqual(await days(tenant), []);
  await runOn('2025-04-15');
  assert.deepEqual(await days(tenant), ['overdue 04-15']);
});

test("a deleted landlord's leases send none", async (t) => {
  const { a, runOn, days } = await setUp(t, '2026-04-05');
  await a.landlord.delete('/me');
  await runOn('2026-04-20');
  assert.deepEqual(await days(), []);
});

test('installments whose reminders fall on one day share one notice, with their count and sum', async (t) => {
  const { a, runOn, reminders } = await setUp(t, '2025-04-01', LEASE_A);
  await a.tenant.patch('/me', { locale: 'en' });
  // 2 April is day 91 of January's installment and day 1 of April's.
  await runOn('2025-04-02');
  await runOn('2025-04-04');
  const [shared, single] = await reminders();
  assert.match(shared.body, /^2 installments .* SAR\s30,000\.00 in all, since 1 Jan 2025\.$/);
  assert.deepEqual(
    [shared.kind, shared.targetType, shared.targetId],
    ['overdue', 'lease', a.lease.id],
  );
  assert.match(single.body, /^SAR\s15,000\.00 .*\nTotal overdue on this lease: SAR\s30,000\.00/);
});

test('a long past lease sends one notice a day, and the phone plans the same ones', async (t) => {
  const terms = { startDate: '2020-01-01', endDate: '2025-12-31', frequency: 'monthly' };
  const { a, runOn, reminders } = await setUp(t, '2025-03-26', terms);
  const unpaid = await a.tenant.list('/installments?status=unpaid&limit=200');
  await runOn('2025-03-26', 13);
  for (let day = '2025-03-27'; day <= '2025-04-04'; day = addDays(day, 1)) await runOn(day);

  const sent = (await reminders()).filter(({ createdAt }) => createdAt > '2025-03-27');
  assert.equal(sent.filter(({ kind }) => kind === 'overdue').length, 9);
  assert.deepEqual(
    sent.map(({ reminderKey, targetId, body }) => [reminderKey, targetId, body]),
    plannedNotices(unpaid, 3, '2025-03-27', '2025-04-04').map((notice) => [
      notice.reminderKey,
      notice.target[1],
      noticeText(notice.event, notice.values, 'ar').body,
    ]),
  );
});

test('catching up before 09:00 and the run at 09:00 give a lease one overdue notice that day', async (t) => {
  const { runOn, days } = await setUp(t);
  await runOn('2025-03-30');
  await runOn('2025-04-04', 3);
  await runOn('2025-04-04');
  assert.deepEqual(await days(), ['due_soon 03-29', 'overdue 04-02']);
});

test('raising the days of warning past a near due date warns at the next run, and only once', async (t) => {
  const { a, runOn, days } = await setUp(t, '2025-03-27');
  await runOn('2025-03-27', 12);
  await a.tenant.patch('/me', { remindDaysBefore: 7 });
  await runOn('2025-03-28');
  assert.deepEqual(await days(), ['due_soon 03-25']);

  await a.tenant.patch('/me', { remindDaysBefore: 2 });
  for (const day of ['03-29', '03-30', '03-31', '04-01']) await runOn(`2025-${day}`);
  assert.deepEqual(await days(), ['due_soon 03-25']);
});

for (const [which, wrongDay] of [
  ['ahead', '2026-03-21'],
  ['behind', '2024-03-21'],
]) {
  test(`reminders resume after a start with the clock a year ${which}`, async (t) => {
    const { runOn, reminders } = await setUp(t);
    await runOn('2025-03-21');
    await runOn(wrongDay);
    for (const day of ['03-30', '04-02', '04-03']) await runOn(`2025-${day}`);
    const sent = (await reminders()).filter(({ createdAt }) => createdAt < '2026');
    assert.deepEqual(
      sent.map(({ kind, reminderKey }) => `${kind} ${reminderKey.slice(-5)}`),
      ['due_soon 03-29', 'overdue 04-02'],
    );
  });
}

test('the sweep removes spent codes, tokens, keys and unattached files, and nothing in use', async (t) => {
  const { server, a } = await setUp(t);
  const { receiptPath } = await a.submit(1, '15000');
  await a.tenant.upload();
  await a.landlord.post(
    `/leases/${a.lease.id}/paid-through`,
    { date: '2025-01-01' },
    { 'idempotency-key': 'once' },
  );
  const unknown = '0'.repeat(40);
  await server.parts.files.save(unknown, Buffer.from("another database's receipt"));
  const counts = () =>
    Promise.all(
      ['signInCodes', 'codeSends', 'sessions', 'tokens', 'idempotencyKeys', 'files'].map(
        async (table) => (await server.db.selectFrom(table).select('id').execute()).length,
      ),
    );

  await server.runDailyJob();
  assert.deepEqual(await counts(), [2, 2, 2, 4, 1, 2]);
  server.clock.set('2025-05-01T09:00:00Z');
  await server.runDailyJob();
  assert.deepEqual(await counts(), [0, 0, 0, 0, 0, 1]);
  const left = await readdir(join(server.parts.config.dataDir, 'files'));
  assert.deepEqual(left.sort(), ['.store-id', unknown, receiptPath]);
});
