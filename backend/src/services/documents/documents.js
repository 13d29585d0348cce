// Reading documents. All that one shows comes from its own row; the lease only says who may see it.
import { todayInRiyadh } from '../../../../rules/dates.js';
import { filtered, searched, unindexed } from '../../database/filters.js';
import { mapPage, page } from '../../database/paging.js';
import { partyOf, visibleAs, visibleFinder } from '../common/access.js';
import { PDF } from '../common/files.js';

const selectDocuments = (db) =>
  db
    .selectFrom('documents')
    .leftJoin('leases', 'leases.id', 'documents.leaseId')
    .selectAll('documents');

export const findDocument = visibleFinder('documents', selectDocuments);

const presentLine = (line, unit) => ({
  leaseId: line.leaseId,
  unit: line.unit ?? unit,
  seq: line.seq,
  periodStart: line.periodStart ?? null,
  periodEnd: line.periodEnd ?? null,
  label: line.label ?? null,
  amount: line.amount,
  inFull: line.inFull,
});

function presentDocument(row, user) {
  const details = JSON.parse(row.details ?? '{}');
  const unit = JSON.parse(row.unit ?? 'null');
  const party = partyOf(row, user);
  const tenantName = row.typedName ?? row.accountName;
  return {
    id: row.id,
    landlordId: row.landlordId,
    leaseId: row.leaseId,
    confirmationId: row.confirmationId,
    type: row.type,
    origin: row.origin,
    number: row.number,
    amount: row.amount,
    issueDate: row.issueDate,
    description: row.description,
    pdfPath: row.pdfPath,
    party,
    unit,
    landlordName: row.issuerName,
    tenantName,
    accountName: row.accountName === tenantName ? null : row.accountName,
    tenantPhone: row.tenantPhone,
    partyName: row.partyName,
    lines: details.lines?.map((line) => presentLine(line, unit)) ?? [],
    installment: details.installment ?? null,
    waived: details.waived ?? 0,
    credit: details.credit ?? 0,
    method: details.method ?? null,
    reference: details.reference ?? null,
    paidOn: details.paidOn ?? null,
    refundOf: details.refundOf ?? null,
    canVoid: party === 'landlord' && row.origin === 'manual' && !row.voidedAt,
    voidedAt: row.voidedAt,
    voidReason: row.voidReason,
    createdAt: row.createdAt,
  };
}

export const readDocument = async (context, id) =>
  presentDocument(await findDocument(context, id), context.user);

/** One payment can pay several leases, and its voucher is listed under each. */
const idsUnder = (db, leaseId) =>
  db
    .selectFrom('documents')
    .select('id')
    .where('leaseId', '=', leaseId)
    .union(
      db
        .selectFrom('paymentParts')
        .innerJoin('documents', 'documents.confirmationId', 'paymentParts.confirmationId')
        .select('documents.id')
        .where('paymentParts.leaseId', '=', leaseId)
        .where('paymentParts.amount', '>', 0),
    );

export async function listDocuments(
  { db, user },
  { as = user.activeRole, type, leaseId, q, ...paging },
) {
  const visible = visibleAs(as, user, 'documents');
  const held = selectDocuments(db).where((eb) =>
    leaseId
      ? eb.and([eb('documents.id', 'in', idsUnder(db, leaseId)), unindexed(visible(eb))])
      : visible(eb),
  );
  const query = filtered(held, ['documents.type', '=', type]);
  const rows = await page(
    searched(query, q, ['documents.searchText']),
    { by: ['documents.issueDate', 'documents.id'], direction: 'desc' },
    paging,
  );
  return mapPage(rows, (row) => presentDocument(row, user));
}

/** Drawn afresh each time, so that voiding it or deleting an account shows at once. */
export async function readDocumentPdf(context, id) {
  const document = await readDocument(context, id);
  const { pdfPath, voidedAt, number } = document;
  const file = pdfPath
    ? await context.files.download(pdfPath)
    : {
        bytes: await context.workshop.drawDocument({
          ...document,
          locale: context.locale,
          voidedOn: voidedAt && todayInRiyadh(voidedAt),
        }),
      };
  return { ...file, contentType: PDF, fileName: `${number}.pdf` };
}
