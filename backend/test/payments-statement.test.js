import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { statementLineText } from '../../rules/statement.js';
import { withoutInvisibles } from '../../rules/typing.js';
import { startServer } from './support/server.js';
import { naming, newTenancy, REVERSAL, twoTenancies } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const figures = ({ lines }) =>
  lines.map(({ date, kind, debit, credit, balance }) =>
    [date, kind, debit, credit, balance].join(' '),
  );

test('both parties have one statement, by date, with waiting payments apart', async () => {
  const a = await newTenancy(server);
  await a.record(1, '14990', { shortfall: 'waive', reference: 'FT 7' });
  await a.reverse(await a.record(2, '9000', { paidOn: '2025-04-03', shortfall: 'waive' }));
  await a.reject(await a.submit(2, '15000'));
  await a.record(2, '5000', { paidOn: '2025-03-20', shortfall: 'keep', method: 'cash' });
  const waiting = await a.submit(2, '10000', { paidOn: '2025-05-14' });

  const statement = await a.statement();
  assert.deepEqual(figures(statement), [
    '2025-01-01 due 15000.00 0.00 15000.00',
    '2025-01-01 payment 0.00 14990.00 10.00',
    '2025-01-01 waiver 0.00 10.00 0.00',
    '2025-03-20 payment 0.00 5000.00 -5000.00',
    '2025-04-01 due 15000.00 0.00 10000.00',
    '2025-04-03 payment 0.00 9000.00 1000.00',
    '2025-05-15 reversal 9000.00 0.00 10000.00',
  ]);
  assert.equal(statement.balance, '10000.00');
  assert.deepEqual(
    statement.waiting.map(({ confirmationId, amount }) => [confirmationId, amount]),
    [[waiting.id, '10000.00']],
  );
  const tenants = await a.tenant.get(`/leases/${a.lease.id}/statement`);
  assert.deepEqual({ ...tenants, lease: null }, { ...statement, lease: null });
  assert.deepEqual(
    statement.lines.slice(0, 2).map((line) => {
      const { title, detail, references } = statementLineText(line, 'en');
      return withoutInvisibles(`${title} / ${[detail, references].filter(Boolean).join(' · ')}`);
    }),
    [
      'Due: installment 1 / 1 Jan to 31 Mar 2025',
      'Payment / Installment 1 · Bank transfer · Ref. FT 7 · RV-000001',
    ],
  );
});

test("each lease's statement has its share of a split, and its refunds and moves", async () => {
  const { a, flat } = await twoTenancies(server);
  const step = async (work) => (server.clock.advance(1000), work());
  await step(() => a.record(1, '70000', naming([flat, 1], [a, 2])));
  const refund = await step(() => a.refund('400', { paidOn: '2025-05-01' }));
  const move = await step(() => a.moveCredit(flat, '600'));
  await step(() => a.landlord.patch(`/refunds/${refund.id}`, REVERSAL));
  await step(() => a.landlord.patch(`/credit-moves/${move.id}`, REVERSAL));

  assert.deepEqual(figures(await a.statement()), [
    '2025-01-01 due 15000.00 0.00 15000.00',
    '2025-01-01 payment 0.00 61000.00 -46000.00',
    '2025-04-01 due 15000.00 0.00 -31000.00',
    '2025-05-01 refund 400.00 0.00 -30600.00',
    '2025-05-15 move_out 600.00 0.00 -30000.00',
    '2025-05-15 refund_reversal 0.00 400.00 -30400.00',
    '2025-05-15 move_reversal 0.00 600.00 -31000.00',
  ]);
  const other = await flat.statement();
  assert.deepEqual(figures(other).slice(1), [
    '2025-01-01 payment 0.00 9000.00 0.00',
    '2025-04-01 due 9000.00 0.00 9000.00',
    '2025-05-15 move_in 0.00 600.00 8400.00',
    '2025-05-15 move_reversal 600.00 0.00 9000.00',
  ]);
  assert.equal(other.lines.at(-1).otherUnit.id, a.unit.id);
});

test("a lease that hasn't begun has an empty statement, and a terminated one no later rent", async () => {
  const pending = await newTenancy(server, { startDate: '2026-01-01', endDate: '2026-12-31' });
  const { lines, balance } = await pending.statement();
  assert.deepEqual([lines, balance], [[], '0.00']);

  const a = await newTenancy(server);
  await a.record(1, '15000.50');
  await a.terminate('2025-03-01');
  assert.deepEqual(figures(await a.statement()).slice(1), [
    '2025-01-01 payment 0.00 15000.50 -0.50',
  ]);
});
