import * as z from 'zod';
import { newUnit, unitChange } from '../../../rules/schemas/unit.js';
import {
  changeUnit,
  createUnit,
  deleteUnit,
  listUnits,
  readUnit,
} from '../services/leases/units.js';
import { byId, day, listOf, moment, pageQuery, q, text, unitSummary, uuid } from './common.js';

const unitReply = unitSummary.extend({
  landlordId: uuid,
  createdAt: moment,
  activeLease: z
    .object({ id: uuid, tenantName: text.nullable(), tenantPhone: text.nullable(), endDate: day })
    .nullable(),
});

export default [
  {
    method: 'GET',
    url: '/units',
    summary: "The landlord's units, newest first",
    query: pageQuery({ q }),
    reply: listOf(unitReply),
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
