import * as z from 'zod';
import { DOCUMENT_TYPES, METHODS } from '../../../rules/enums.js';
import { documentVoiding, newDocument } from '../../../rules/schemas/document.js';
import { createDocument, voidManualDocument } from '../services/documents/document-actions.js';
import { listDocuments, readDocument, readDocumentPdf } from '../services/documents/documents.js';
import {
  as,
  byId,
  count,
  day,
  fileBytes,
  listOf,
  moment,
  money,
  oneOf,
  pageQuery,
  parties,
  q,
  recordId,
  text,
  unitSummary,
  uuid,
} from './common.js';

const voucherLine = z.object({
  leaseId: uuid,
  unit: unitSummary,
  seq: count,
  periodStart: day.nullable(),
  periodEnd: day.nullable(),
  label: text.nullable(),
  amount: money,
  inFull: z.boolean().describe('Whether it left nothing to pay on that installment'),
});

const documentReply = z.object({
  id: uuid,
  landlordId: uuid,
  leaseId: uuid.nullable(),
  confirmationId: uuid.nullable(),
  type: z.enum(DOCUMENT_TYPES),
  origin: z.enum(['manual', 'payment', 'refund']),
  number: text,
  amount: money,
  issueDate: day,
  pdfPath: text.nullable(),
  description: text.nullable(),
  lines: z.array(voucherLine).describe("What a payment's voucher paid"),
  installment: z
    .object({ seq: count, dueDate: day })
    .nullable()
    .describe('In place of lines, on a voucher issued before version 0.2.0'),
  waived: money,
  credit: money.describe('The part of the amount that no installment took'),
  method: z.enum(METHODS).nullable(),
  reference: text.nullable(),
  paidOn: day.nullable(),
  refundOf: z.enum(['credit', 'deposit']).nullable(),
  canVoid: z.boolean(),
  voidedAt: moment.nullable(),
  voidReason: text.nullable(),
  createdAt: moment,
  party: parties.party,
  unit: unitSummary.nullable().describe('As on the day of issue, like every name here'),
  landlordName: text.nullable(),
  tenantName: text.nullable(),
  accountName: text.nullable().describe("The tenant's own name, where it differs from tenantName"),
  tenantPhone: text.nullable(),
  partyName: text.nullable().describe('The other party, as typed on the document'),
});

export default [
  {
    method: 'GET',
    url: '/documents',
    summary: 'Invoices and vouchers, newest issue date first',
    query: pageQuery({ as, type: oneOf(DOCUMENT_TYPES), leaseId: recordId, q }),
    reply: listOf(documentReply),
    handle: (context, { query }) => listDocuments(context, query),
  },
  {
    method: 'POST',
    url: '/documents',
    summary: 'Create a document, numbered automatically unless a number is given',
    body: newDocument,
    reply: documentReply,
    status: 201,
    handle: (context, { body }) => createDocument(context, body),
  },
  {
    method: 'GET',
    url: '/documents/:id',
    summary: 'One document',
    params: byId,
    reply: documentReply,
    handle: (context, { params }) => readDocument(context, params.id),
  },
  {
    method: 'PATCH',
    url: '/documents/:id',
    summary: 'Void a document that was made by hand. Nothing else about one can change',
    params: byId,
    body: documentVoiding,
    reply: documentReply,
    handle: (context, { params, body }) => voidManualDocument(context, params.id, body),
  },
  {
    method: 'GET',
    url: '/documents/:id/pdf',
    download: fileBytes,
    summary: 'The attached PDF, or one drawn from the record',
    params: byId,
    handle: (context, { params }) => readDocumentPdf(context, params.id),
  },
];
