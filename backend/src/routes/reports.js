import { exportPeriod } from '../../../rules/schemas/document.js';
import { exportPayments, statementPdf, XLSX } from '../services/documents/reports.js';
import { readStatement } from '../services/payments/statement.js';
import { byId, fileBytes } from './common.js';

export default [
  {
    method: 'GET',
    url: '/leases/:id/statement/pdf',
    summary: "A lease's statement as a PDF, in the reader's language",
    params: byId,
    download: fileBytes,
    handle: async (context, { params }) =>
      statementPdf(context, await readStatement(context, params.id)),
  },
  {
    method: 'GET',
    url: '/exports/payments',
    summary: "The landlord's approved payments and refunds paid between two dates, as .xlsx",
    query: exportPeriod,
    download: fileBytes,
    produces: [XLSX],
    handle: (context, { query }) => exportPayments(context, query),
  },
];
