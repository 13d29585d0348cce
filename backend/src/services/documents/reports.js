// Files that sum up money: a lease's statement, and the accountant's spreadsheet.
import { limits } from '../../../../rules/limits.js';
import { invalid } from '../../refusal.js';
import { PDF } from '../common/files.js';

export const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Takes what `readStatement` gives, so that the paper can't differ from the screen. */
export async function statementPdf({ workshop, locale }, statement) {
  const bytes = await workshop.drawStatement({ ...statement, locale });
  return { bytes, contentType: PDF, fileName: `statement-${statement.today}.pdf` };
}

/** The caller's rows of `confirmations` or `outflows` in a period, with their unit and tenant. */
const entriesOf = ({ db, user }, table, { from, to, max }) =>
  db
    .selectFrom(`${table} as entry`)
    .innerJoin('leases', 'leases.id', 'entry.leaseId')
    .innerJoin('units', 'units.id', 'leases.unitId')
    .leftJoin('users as shown', 'shown.id', 'leases.shownTenantId')
    .select(['entry.id', 'entry.paidOn', 'entry.amount', 'entry.method', 'entry.note'])
    .select(['units.name', 'units.buildingName', 'leases.tenantPhone'])
    .select(({ fn }) => fn.coalesce('leases.typedTenantName', 'shown.fullName').as('tenantName'))
    .where('entry.landlordId', '=', user.id)
    .where('entry.paidOn', '>=', from)
    .where('entry.paidOn', '<=', to)
    .limit(max + 1);

const paymentsIn = (context, period) =>
  entriesOf(context, 'confirmations', period)
    .innerJoin('installments', 'installments.id', 'entry.installmentId')
    .leftJoin('documents', 'documents.confirmationId', 'entry.id')
    .select(['entry.reference', 'documents.number', 'documents.details as voucherDetails'])
    .select(['installments.label', 'installments.periodStart', 'installments.periodEnd'])
    .select(({ val, cast }) => cast(val('payment'), 'text').as('kind'))
    .where('entry.status', '=', 'approved')
    .where('entry.amount', '>', 0)
    .execute();

// Credit that moved between two leases never left the landlord.
const refundsIn = (context, period) =>
  entriesOf(context, 'outflows', period)
    .leftJoin('documents', 'documents.id', 'entry.documentId')
    .select(['entry.kind', 'documents.number'])
    .where('entry.kind', '!=', 'move')
    .where('entry.reversedAt', 'is', null)
    .execute();

const byDate = (first, second) => (first.paidOn + first.id < second.paidOn + second.id ? -1 : 1);

export async function exportPayments(context, { from, to }, max = limits.exportRows) {
  const period = { from, to, max };
  const { locale, workshop } = context;
  const entries = [...(await paymentsIn(context, period)), ...(await refundsIn(context, period))];
  if (entries.length > max) throw invalid('to', 'export_too_large', { max });
  return {
    bytes: await workshop.writePaymentsSheet({ entries: entries.sort(byDate), locale }),
    contentType: XLSX,
    fileName: `payments-${from}-${to}.xlsx`,
  };
}
