import * as z from 'zod';
import { FREQUENCIES, OFFER_STATUSES } from '../../../rules/enums.js';
import { newOffer, offerChange } from '../../../rules/schemas/offer.js';
import { changeOffer, createOffer, deleteOffer } from '../services/offers/offer-actions.js';
import { listOffers, openOffer } from '../services/offers/offers.js';
import {
  byId,
  count,
  day,
  listOf,
  moment,
  money,
  oneOf,
  pageQuery,
  recordId,
  text,
  unitSummary,
  uuid,
} from './common.js';

const offerSummary = z.object({
  id: uuid,
  unitId: uuid,
  unit: unitSummary,
  unitDeleted: z.boolean(),
  prospectName: text,
  proposedRent: money,
  frequency: z.enum(FREQUENCIES),
  durationMonths: count,
  startDate: day.nullable(),
  deposit: money,
  terms: text.nullable(),
  validUntil: day,
  daysLeft: count,
  status: z.enum(OFFER_STATUSES),
  editable: z.boolean().describe('A draft, expired or not'),
  pdfPath: text.describe("A draft's drawn PDF gets a new path whenever what it shows changes"),
  pdfSource: z.enum(['drawn', 'uploaded']),
  leaseId: uuid.nullable().describe('The lease made from it'),
  createdAt: moment,
});

const offerReply = offerSummary.extend({
  installments: z.array(
    z.object({ seq: count, month: count, dueDate: day.nullable(), amount: money }),
  ),
  otherAccepted: count.describe('Other accepted offers whose term or lease still holds the unit'),
});

export default [
  {
    method: 'GET',
    url: '/offers',
    summary: 'Offers, newest first',
    query: pageQuery({ unitId: recordId, status: oneOf(OFFER_STATUSES) }),
    reply: listOf(offerSummary),
    handle: (context, { query }) => listOffers(context, query),
  },
  {
    method: 'POST',
    url: '/offers',
    summary: 'Create an offer. The rent is annual. With no pdfPath, its PDF is drawn',
    body: newOffer,
    reply: offerReply,
    status: 201,
    handle: (context, { body }) => createOffer(context, body),
  },
  {
    method: 'GET',
    url: '/offers/:id',
    summary: 'One offer',
    params: byId,
    reply: offerReply,
    handle: (context, { params }) => openOffer(context, params.id),
  },
  {
    method: 'PATCH',
    url: '/offers/:id',
    summary: 'Edit a draft (a null pdfPath draws one), or move an offer on',
    params: byId,
    body: offerChange,
    reply: offerReply,
    handle: (context, { params, body }) => changeOffer(context, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/offers/:id',
    summary: 'Delete a draft',
    params: byId,
    handle: (context, { params }) => deleteOffer(context, params.id),
  },
];
