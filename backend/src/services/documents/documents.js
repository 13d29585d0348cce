import { todayInRiyadh } from '../../../../rules/dates.js';
import { automaticNumber } from '../../../../rules/document-numbers.js';
import { formatPhone } from '../../../../rules/format.js';
import { toHalalas } from '../../../../rules/money.js';
import { filtered, hasRow } from '../../database/filters.js';
import { newId } from '../../database/ids.js';
import { mapPage, page } from '../../database/paging.js';
import { forbidden, Refusal } from '../../refusal.js';
import { action } from '../common/context.js';
import { attachFile, PDF } from '../common/files.js';
import {
  addParties,
  findLease,
  visibleUnder,
  requireParty,
  selectWithParties,
  visibleFinder,
} from '../common/access.js';
import { lockLandlords } from '../common/locks.js';

async function nextNumber({ db, user }, type) {
  const { issued } = await db
    .insertInto('documentCounters')
    .values({ id: `${user.id}:${type}`, issued: 1 })
    .onConflict((clash) =>
      clash.column('id').doUpdateSet((eb) => ({ issued: eb('documentCounters.issued', '+', 1) })),
    )
    .returning('issued')
    .executeTakeFirst();
  return automaticNumber(type, issued);
}

/**
 * Numbers and stores a document inside the caller's transaction, so a rollback leaves no gap.
 * It keeps the accounts' names as they are today, since renaming must not rewrite a voucher.
 */
export async function issueDocument(context, document, lease, payerId) {
  const { db, user, now } = context;
  const id = newId();
  await db
    .insertInto('documents')
    .values({
      ...document,
      id,
      number: document.number ?? (await nextNumber(context, document.type)),
      landlordId: user.id,
      leaseId: lease?.id,
      tenantId: payerId ?? lease?.shownTenantId,
      issuerName: user.fullName,
      accountName: lease?.shownName,
      createdAt: now,
    })
    .execute();
  return id;
}

const selectDocuments = (db) => selectWithParties(db, 'documents', 'leftJoin');

const findDocument = visibleFinder('documents', selectDocuments);

function presentDocument(row, user) {
  addParties(row, user);
  row.landlordName = row.issuerName;
  row.tenantName = row.tenantId ? row.accountName : row.typedTenantName;
  if (row.tenantId) row.tenantPhone = null;
  return row;
}

export const readDocument = async (context, id) =>
  presentDocument(await findDocument(context, id), context.user);

export async function listDocuments(
  { db, user },
  { as = user.activeRole, type, leaseId, ...paging },
) {
  const query = filtered(
    selectDocuments(db).where(visibleUnder(as, user, 'documents', ['leaseId', leaseId])),
    ['documents.type', '=', type],
  );
  const rows = await page(
    query,
    { by: ['documents.issueDate', 'documents.id'], direction: 'desc' },
    paging,
  );
  return mapPage(rows, (row) => presentDocument(row, user));
}

export const createDocument = action(
  async (context, { type, amount, issueDate, number, leaseId, pdfPath }) => {
    const { db, user } = context;
    await lockLandlords(context, user.id);
    const lease = leaseId ? await findLease(context, leaseId) : null;
    if (lease) requireParty(lease, user, 'landlord');
    if (!user.landlordSince) throw forbidden('landlord_role_needed');

    const sameType = db
      .selectFrom('documents')
      .where('landlordId', '=', user.id)
      .where('type', '=', type);
    if (number && (await hasRow(sameType.where('number', '=', number)))) {
      throw new Refusal(409, 'number_taken', {
        problems: [{ field: 'number', code: 'number_taken' }],
      });
    }
    if (pdfPath) await attachFile(context, pdfPath, { field: 'pdfPath', kind: 'pdf' });
    const id = await issueDocument(
      context,
      { type, amount: toHalalas(amount), issueDate, number, pdfPath },
      lease,
    );
    return readDocument(context, id);
  },
);

const paymentBehind = ({ db }, confirmationId) =>
  db
    .selectFrom('confirmations')
    .innerJoin('installments', 'installments.id', 'confirmations.installmentId')
    .select(['seq', 'dueDate', 'paidOn', 'method'])
    .where('confirmations.id', '=', confirmationId)
    .executeTakeFirst();

/** Drawn afresh each time, so that voiding it or deleting an account shows at once. */
export async function readDocumentPdf(context, id) {
  const document = await readDocument(context, id);
  const {
    type,
    number,
    issueDate,
    amount,
    landlordName,
    tenantName,
    tenantPhone,
    unit,
    confirmationId,
    voidedAt,
  } = document;
  const bytes = document.pdfPath
    ? await context.files.read(document.pdfPath)
    : await context.workshop.drawDocument({
        locale: context.locale,
        type,
        number,
        issueDate,
        amount,
        landlordName,
        unit,
        tenantName: tenantName ?? (tenantPhone && formatPhone(tenantPhone)),
        payment: confirmationId && (await paymentBehind(context, confirmationId)),
        voidedOn: voidedAt && todayInRiyadh(voidedAt),
      });
  return { bytes, contentType: PDF, fileName: `${number}.pdf` };
}
