import assert from 'node:assert/strict';
import { test } from 'node:test';
import { riyadhMoment } from '../../rules/dates.js';
import { startServer } from './support/server.js';
import { newTenancy } from './support/tenancy.js';

async function setUp(t, day) {
  const server = await startServer({ now: riyadhMoment(day, 12) });
  t.after(server.close);
  const a = await newTenancy(server);
  await a.tenant.patch('/notifications');
  return { server, a };
}

const unreadEvents = async (person) =>
  (await person.list('/notifications')).filter(({ read }) => !read).map(({ event }) => event);

test("a receipt that is decided or withdrawn leaves the landlord's bell", async (t) => {
  const { a } = await setUp(t, '2025-05-15');
  const sent = [];
  for (const seq of [1, 2, 3, 4]) sent.push(await a.submit(seq, '15000'));
  await a.approve(sent[0]);
  await a.reject(sent[1]);
  await a.withdraw(sent[2]);
  assert.deepEqual(await unreadEvents(a.landlord), ['payment_withdrawn', 'payment_submitted']);
  assert.equal((await a.landlord.get('/home')).unread, 2);
});

test("a rejection leaves the tenant's bell once the payment is sent again", async (t) => {
  const { a } = await setUp(t, '2025-05-15');
  await a.reject(await a.submit(1, '15000'));
  await a.submit(2, '15000');
  assert.deepEqual(await unreadEvents(a.tenant), ['payment_rejected']);
  await a.submit(1, '15000');
  assert.deepEqual(await unreadEvents(a.tenant), []);
});

test('a reminder leaves the bell once all that it asks for is sent', async (t) => {
  const { server, a } = await setUp(t, '2025-03-29');
  for (const day of ['2025-03-29', '2025-04-02']) {
    server.clock.set(riyadhMoment(day, 12));
    await server.runDailyJob();
  }
  await a.tenant.signInAgain();
  assert.deepEqual(await unreadEvents(a.tenant), ['overdue_several', 'due_soon']);
  await a.submit(2, '15000');
  assert.deepEqual(await unreadEvents(a.tenant), ['overdue_several']);
  await a.submit(1, '15000');
  assert.deepEqual(await unreadEvents(a.tenant), []);
});
