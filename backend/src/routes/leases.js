import * as z from 'zod';
import { FREQUENCIES, LAST_PERIODS, LEASE_STATUSES } from '../../../rules/enums.js';
import { leaseChange, newLease } from '../../../rules/schemas/lease.js';
import {
  changeLease,
  createLease,
  declineLease,
  deleteLease,
} from '../services/leases/lease-actions.js';
import { listLeases, readLease } from '../services/common/lease-view.js';
import {
  as,
  byId,
  count,
  day,
  listOf,
  moment,
  money,
  pageQuery,
  parties,
  q,
  recordId,
  text,
  uuid,
} from './common.js';

export const leaseSummary = z.object({
  id: uuid,
  unitId: uuid,
  landlordId: uuid,
  tenantId: uuid
    .nullable()
    .describe('For the landlord, null until the tenant sends a confirmation or a request'),
  ...parties,
  typedTenantName: text.nullable().describe('The tenantName that the landlord typed'),
  startDate: day,
  endDate: day,
  rentAmount: money,
  frequency: z.enum(FREQUENCIES),
  lastPeriod: z.enum(LAST_PERIODS).nullable(),
  deposit: money,
  status: z.enum(LEASE_STATUSES),
  daysLeft: count,
  endsSoon: z.boolean().describe('Active, and ends within 60 days'),
  terminatedOn: day.nullable(),
  declinedAt: moment.nullable().describe('When the number\'s owner said "Not my lease"'),
  landlordGone: z.boolean().describe('The landlord deleted their account'),
  totals: z.object({ paid: money, waived: money, remaining: money, credit: money }),
  createdAt: moment,
});

export const leaseReply = leaseSummary.extend({
  canEditTerms: z.boolean(),
  canChangeTenant: z.boolean(),
  canDelete: z.boolean(),
  canDecline: z.boolean(),
});

export default [
  {
    method: 'GET',
    url: '/leases',
    summary: 'Leases, latest start first',
    query: pageQuery({ as, unitId: recordId, q }),
    reply: listOf(leaseSummary),
    handle: (context, { query }) => listLeases(context, query),
  },
  {
    method: 'POST',
    url: '/leases',
    summary: 'Create a lease and its installments. The rent is annual',
    body: newLease,
    reply: leaseReply,
    status: 201,
    handle: (context, { body }) => createLease(context, body),
  },
  {
    method: 'GET',
    url: '/leases/:id',
    summary: 'One lease',
    params: byId,
    reply: leaseReply,
    handle: (context, { params }) => readLease(context, params.id),
  },
  {
    method: 'PATCH',
    url: '/leases/:id',
    summary: 'Correct or terminate a lease',
    params: byId,
    body: leaseChange,
    reply: leaseReply,
    handle: (context, { params, body }) => changeLease(context, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/leases/:id',
    summary: 'Delete a lease that nothing refers to',
    params: byId,
    handle: (context, { params }) => deleteLease(context, params.id),
  },
  {
    method: 'POST',
    url: '/leases/:id/decline',
    summary: 'The tenant\'s "Not my lease"',
    params: byId,
    handle: (context, { params }) => declineLease(context, params.id),
  },
];
