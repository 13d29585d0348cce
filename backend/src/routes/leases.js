import * as z from 'zod';
import { FREQUENCIES, LAST_PERIODS, LEASE_STATUSES } from '../../../rules/enums.js';
import { leaseChange, newLease, tableChange } from '../../../rules/schemas/lease.js';
import { createLease, declineLease, deleteLease } from '../services/leases/lease-actions.js';
import { changeLease } from '../services/leases/lease-corrections.js';
import { changeTable } from '../services/leases/payment-table.js';
import { listLeases, readLease } from '../services/common/lease-view.js';
import {
  as,
  byId,
  count,
  day,
  flag,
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
import { payToReply } from './me.js';

export const leaseSummary = z.object({
  id: uuid,
  unitId: uuid,
  landlordId: uuid,
  tenantId: uuid
    .nullable()
    .describe('For the landlord, null until the tenant sends a confirmation or a request'),
  ...parties,
  tenantAccountName: text
    .nullable()
    .describe("For the landlord: the account's name, once it is shown, where they typed another"),
  typedTenantName: text.nullable().describe('The tenantName that the landlord typed'),
  startDate: day,
  endDate: day,
  lastDay: day.describe('The end date, or the termination date if that is earlier'),
  rentAmount: money,
  frequency: z.enum(FREQUENCIES),
  lastPeriod: z.enum(LAST_PERIODS).nullable(),
  deposit: money,
  status: z.enum(LEASE_STATUSES),
  daysLeft: count.describe('To lastDay, from today or from a later start'),
  endsSoon: z.boolean().describe('Active, and ends within 60 days'),
  terminatedOn: day.nullable().describe('While it is in the future, the lease still runs'),
  declinedAt: moment.nullable().describe('When the number\'s owner said "Not my lease"'),
  landlordGone: z.boolean().describe('The landlord deleted their account'),
  totals: z.object({ paid: money, waived: money, remaining: money, credit: money }),
  paymentNote: text.nullable().describe("The landlord's note on how to pay this lease"),
  payTo: payToReply,
  tableEdited: z.boolean().describe('Its installments no longer come from the formula alone'),
  tableVersion: count.describe('Grows whenever its installments are rewritten'),
  lastSeq: count.describe('The highest number that an installment of it has had'),
  createdAt: moment,
});

const leaseRow = leaseSummary.extend({
  overdueAmount: money,
  terms: text.nullable().optional().describe('In a list, only for the tenant'),
  takesRequests: z.boolean().describe('The caller can open a maintenance request under it'),
});

export const leaseReply = leaseRow.extend({
  terms: text.nullable(),
  canEditTerms: z.boolean(),
  canChangeTenant: z.boolean(),
  needsSameTenant: z.boolean().describe('A new tenantPhone must come with sameTenant'),
  canDelete: z.boolean(),
  canDecline: z.boolean(),
  renewalId: uuid.nullable().describe('For the landlord: the lease that renews this one'),
});

export default [
  {
    method: 'GET',
    url: '/leases',
    summary: 'Leases, latest start first',
    query: pageQuery({
      as,
      unitId: recordId,
      q,
      endsSoon: flag.describe(
        'Active ones that end within 60 days and are not renewed, nearest end first',
      ),
    }),
    reply: listOf(leaseRow),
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
    summary: 'Correct a lease, terminate it, or take a termination back',
    params: byId,
    body: leaseChange,
    reply: leaseReply,
    handle: (context, { params, body }) => changeLease(context, params.id, body),
  },
  {
    method: 'PUT',
    url: '/leases/:id/installments',
    summary: "Rewrite a lease's payment table. A row that a payment names can't change",
    params: byId,
    body: tableChange,
    reply: leaseReply,
    handle: (context, { params, body }) => changeTable(context, params.id, body),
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
