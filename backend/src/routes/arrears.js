import * as z from 'zod';
import { listArrears } from '../services/home/arrears.js';
import { count, day, listOf, moment, money, pageQuery, parties, q, uuid } from './common.js';

const leaseArrears = z.object({
  leaseId: uuid,
  amount: money.describe('All that is overdue on the lease'),
  count: count.describe('Overdue installments'),
  oldestDueDate: day,
  daysLate: count.describe('Of the oldest'),
  ...parties,
  tenantId: uuid.nullable().describe('Null until the tenant sends a confirmation or a request'),
  declinedAt: moment.nullable(),
});

export default [
  {
    method: 'GET',
    url: '/arrears',
    summary: "The landlord's arrears, one row a lease, longest overdue first",
    query: pageQuery({ q }),
    reply: listOf(leaseArrears, { total: money.describe('Of every page, and it follows q') }),
    handle: (context, { query }) => listArrears(context, query),
  },
];
