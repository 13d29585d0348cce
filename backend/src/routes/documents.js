import * as z from 'zod';
import { DOCUMENT_TYPES } from '../../../rules/enums.js';
import { newDocument } from '../../../rules/schemas/document.js';
import {
  createDocument,
  listDocuments,
  readDocument,
  readDocumentPdf,
} from '../services/documents/documents.js';
import {
  as,
  byId,
  day,
  fileBytes,
  listOf,
  moment,
  money,
  oneOf,
  pageQuery,
  parties,
  recordId,
  text,
  unitSummary,
  uuid,
} from './common.js';

const documentReply = z.object({
  id: uuid,
  landlordId: uuid,
  leaseId: uuid.nullable(),
  confirmationId: uuid.nullable(),
  type: z.enum(DOCUMENT_TYPES),
  number: text,
  amount: money,
  issueDate: day,
  pdfPath: text.nullable(),
  voidedAt: moment.nullable(),
  createdAt: moment,
  ...parties,
  unit: unitSummary.nullable(),
});

export default [
  {
    method: 'GET',
    url: '/documents',
    summary: 'Invoices and vouchers, newest issue date first',
    query: pageQuery({ as, type: oneOf(DOCUMENT_TYPES), leaseId: recordId }),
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
    method: 'GET',
    url: '/documents/:id/pdf',
    download: fileBytes,
    summary: 'The attached PDF, or one drawn from the record',
    params: byId,
    handle: (context, { params }) => readDocumentPdf(context, params.id),
  },
];
