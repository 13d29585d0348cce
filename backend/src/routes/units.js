import * as z from 'zod';
import { newUnit, unitChange } from '../../../rules/schemas/unit.js';
import {
  changeUnit,
  createUnit,
  deleteUnit,
  listUnits,
  readUnit,
} from '../services/leases/units.js';
import { id, optional } from '../../../rules/schemas/fields.js';
import {
  byId,
  count,
  day,
  flag,
  listOf,
  moment,
  money,
  oneOf,
  pageQuery,
  q,
  text,
  unitSummary,
  uuid,
} from './common.js';

const leaseOnUnit = z.object({
  id: uuid,
  tenantName: text.nullable(),
  tenantPhone: text.nullable(),
  startDate: day,
  endDate: day,
  lastDay: day,
});

const unitRow = unitSummary.extend({
  landlordId: uuid,
  createdAt: moment,
  activeLease: leaseOnUnit.nullable(),
  upcomingLease: leaseOnUnit.nullable().describe('The next to start'),
  overdueAmount: money.describe('On all of its leases, past ones too'),
});

const unitReply = unitRow.extend({
  liveOffers: count.describe('Draft and sent offers that have not expired'),
});

// In the order of buildings, a cursor starts with the last row's sort key.
const cursor = z
  .string()
  .transform((typed) => typed.split('_'))
  .pipe(z.union([z.tuple([id]), z.tuple([z.hex(), id])]));

const unitsQuery = pageQuery({
  q: q.describe("Words of the unit, or of its present or next tenant's name or number"),
  vacant: flag.describe('Only those with no active or upcoming lease'),
  order: oneOf(['newest', 'building']).describe('By building, then by name with 2 before 10'),
}).extend({ cursor: optional(cursor).describe("The previous page's nextCursor") });

export default [
  {
    method: 'GET',
    url: '/units',
    summary: "The landlord's units, newest first unless another order is asked",
    query: unitsQuery,
    reply: listOf(unitRow),
    handle: (context, { query }) => listUnits(context, query),
  },
  {
    method: 'POST',
    url: '/units',
    summary: 'Add a unit',
    body: newUnit,
    reply: unitReply,
    status: 201,
    handle: (context, { body }) => createUnit(context, body),
  },
  {
    method: 'GET',
    url: '/units/:id',
    summary: 'One unit',
    params: byId,
    reply: unitReply,
    handle: (context, { params }) => readUnit(context, params.id),
  },
  {
    method: 'PATCH',
    url: '/units/:id',
    summary: 'Change a unit',
    params: byId,
    body: unitChange,
    reply: unitReply,
    handle: (context, { params, body }) => changeUnit(context, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/units/:id',
    summary: 'Delete a unit that has no pending or active lease',
    params: byId,
    handle: (context, { params }) => deleteUnit(context, params.id),
  },
];
