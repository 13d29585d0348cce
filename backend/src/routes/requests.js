import * as z from 'zod';
import { CATEGORIES, PRIORITIES, REQUEST_STATUSES, ROLES } from '../../../rules/enums.js';
import { optional } from '../../../rules/schemas/fields.js';
import { newComment, newRequest, requestMove } from '../../../rules/schemas/request.js';
import { addComment, listComments } from '../services/requests/comments.js';
import { listRequests, readRequest } from '../services/requests/request-view.js';
import { createRequest, moveRequest } from '../services/requests/requests.js';
import {
  as,
  byId,
  listOf,
  moment,
  pageQuery,
  parties,
  recordId,
  text,
  updatedSince,
  uuid,
} from './common.js';

const status = z.enum(REQUEST_STATUSES);

const statuses = optional(
  z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(status)),
).describe('One status, or several with commas');

const requestReply = z.object({
  id: uuid,
  unitId: uuid,
  leaseId: uuid,
  tenantId: uuid,
  ...parties,
  category: z.enum(CATEGORIES),
  description: text,
  priority: z.enum(PRIORITIES),
  photoPaths: z.array(text),
  status,
  moves: z.array(status).describe('Where the caller can move it now'),
  otherPartyGone: z
    .enum(['deleted', 'off_lease'])
    .nullable()
    .describe('Why the other party hears of no move or comment'),
  timeline: z.array(z.object({ status, at: moment })),
  createdAt: moment,
  updatedAt: moment,
});

const commentReply = z.object({
  id: uuid,
  requestId: uuid,
  authorId: uuid,
  by: z.enum(ROLES),
  body: text,
  createdAt: moment,
});

export default [
  {
    method: 'GET',
    url: '/requests',
    summary: 'Maintenance requests, newest first',
    query: pageQuery({ as, unitId: recordId, status: statuses, updatedSince }),
    reply: listOf(requestReply),
    handle: (context, { query }) => listRequests(context, query),
  },
  {
    method: 'POST',
    url: '/requests',
    summary: 'Open a request, as the tenant',
    body: newRequest,
    reply: requestReply,
    status: 201,
    handle: (context, { body }) => createRequest(context, body),
  },
  {
    method: 'GET',
    url: '/requests/:id',
    summary: 'One request',
    params: byId,
    reply: requestReply,
    handle: (context, { params }) => readRequest(context, params.id),
  },
  {
    method: 'PATCH',
    url: '/requests/:id',
    summary: 'Move a request to another status',
    params: byId,
    body: requestMove,
    reply: requestReply,
    handle: (context, { params, body }) => moveRequest(context, params.id, body),
  },
  {
    method: 'GET',
    url: '/requests/:id/comments',
    summary: "A request's comments, oldest first",
    params: byId,
    query: pageQuery({ from: recordId.describe('The comment to start at') }),
    reply: listOf(commentReply),
    handle: (context, { params, query }) => listComments(context, params.id, query),
  },
  {
    method: 'POST',
    url: '/requests/:id/comments',
    summary: 'Comment on a request',
    params: byId,
    body: newComment,
    reply: commentReply,
    status: 201,
    handle: (context, { params, body }) => addComment(context, params.id, body),
  },
];
