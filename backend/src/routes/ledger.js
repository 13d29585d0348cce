import { paidThrough } from '../../../rules/schemas/ledger.js';
import { recordPaidThrough } from '../services/payments/payments.js';
import { byId } from './common.js';
import { leaseReply } from './leases.js';

export default [
  {
    method: 'POST',
    url: '/leases/:id/paid-through',
    summary: 'Record every open balance due by a date as paid',
    params: byId,
    body: paidThrough,
    reply: leaseReply,
    handle: (context, { params, body }) => recordPaidThrough(context, params.id, body),
  },
];
