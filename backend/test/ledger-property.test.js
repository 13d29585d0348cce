import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../rules/dates.js';
import { sumOf, toDecimal, toHalalas } from '../../rules/money.js';
import { assertBooksBalance } from './support/books.js';
import { startServer } from './support/server.js';
import { newTenancy } from './support/tenancy.js';

const step = fc.record({
  action: fc.constantFrom(
    'submit',
    'submit',
    'approved',
    'approved',
    'rejected',
    'withdrawn',
    'reversed',
    'record',
    'writeOff',
    'terminate',
    'paidThrough',
  ),
  seq: fc.integer({ min: 1, max: 4 }),
  amount: fc
    .oneof(
      fc.constantFrom(1, 500_000, 1_499_000, 1_500_000, 1_600_000, 3_000_000),
      fc.integer({ min: 1, max: 7_000_000 }),
    )
    .map(toDecimal),
  shortfall: fc.constantFrom('keep', 'waive'),
  date: fc.nat(364).map((days) => addDays('2025-01-01', days)),
  pick: fc.nat(),
});

async function take(a, { action, seq, amount, shortfall, date, pick }) {
  const pay = (person, sum, more) =>
    person.call('POST', '/confirmations', a.paymentOf(seq, sum, { paidOn: date, ...more }));
  if (action === 'submit') return pay(a.tenant, amount, { receiptPath: await a.receipt() });
  if (action === 'record') return pay(a.landlord, amount, { shortfall });
  if (action === 'writeOff') return pay(a.landlord, 0, { shortfall: 'waive', note: 'إعفاء' });
  if (action === 'terminate')
    return a.landlord.call('PATCH', `/leases/${a.lease.id}`, {
      status: 'terminated',
      terminatedOn: date,
    });
  if (action === 'paidThrough')
    return a.landlord.call('POST', `/leases/${a.lease.id}/paid-through`, { date });

  const candidates = await a.landlord.list(
    `/confirmations?status=${action === 'reversed' ? 'approved' : 'under_review'}`,
  );
  if (candidates.length === 0) return null;
  const path = `/confirmations/${candidates[pick % candidates.length].id}`;
  const { effects, installment } = await a.landlord.get(path);
  const reply = await (action === 'withdrawn' ? a.tenant : a.landlord).call('PATCH', path, {
    status: action,
    shortfall,
    rejectReason: 'x',
    reverseReason: 'x',
  });
  assert.equal(reply.status, 200);
  if (action === 'approved') {
    // What the landlord was shown beforehand is what happened.
    const { staysDue, waived, short } = effects[shortfall];
    assert.deepEqual([reply.body.installment.balance, reply.body.waived], [staysDue, waived]);
    assert.equal(
      toHalalas(short),
      Math.max(0, toHalalas(installment.balance) - toHalalas(reply.body.amount)),
    );
  }
  return reply;
}

test('after any sequence of money actions, every riyal is accounted for', async (t) => {
  const server = await startServer({ now: '2026-01-15T09:00:00Z' });
  t.after(server.close);
  const succeeded = new Set();
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 20 }),
    async (steps) => {
      const a = await newTenancy(server);
      for (const each of steps) {
        const reply = await take(a, each);
        if (!reply) continue;
        assert.ok([200, 201, 409].includes(reply.status), JSON.stringify(reply.body));
        if (reply.status < 300) succeeded.add(each.action);
        await assertBooksBalance(a);
      }
      // Undoing everything leaves nothing behind.
      for (const payment of await a.landlord.list('/confirmations?status=approved'))
        await a.reverse(payment);
      const owed = (await a.schedule()).filter(({ status }) => status !== 'cancelled');
      assert.deepEqual(await a.totals(), {
        paid: '0.00',
        waived: '0.00',
        credit: '0.00',
        remaining: toDecimal(sumOf(owed, () => 1_500_000)),
      });
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 30 });
  assert.equal(succeeded.size, 9);
});
