// Documents that the landlord makes and voids by hand.
import { toDecimal, toHalalas } from '../../../../rules/money.js';
import { hasRow } from '../../database/filters.js';
import { conflict, forbidden, Refusal } from '../../refusal.js';
import { findLease, requireParty } from '../common/access.js';
import { action } from '../common/context.js';
import { attachFile } from '../common/files.js';
import { lockLandlords } from '../common/locks.js';
import { notify } from '../notices/notifications.js';
import { findDocument, readDocument } from './documents.js';
import { issueDocument, voidDocument } from './issuing.js';

async function refuseTakenNumber({ db, user }, { type, number }) {
  const twin = db
    .selectFrom('documents')
    .where('landlordId', '=', user.id)
    .where('type', '=', type)
    .where('number', '=', number);
  if (!(await hasRow(twin))) return;
  throw new Refusal(409, 'number_taken', { problems: [{ field: 'number', code: 'number_taken' }] });
}

async function tellTenantOfInvoice(context, event, document) {
  if (document.type !== 'invoice' || !document.leaseId) return;
  const lease = await findLease(context, document.leaseId);
  // The lease's present tenant doesn't hear of an earlier holder's invoices.
  if (document.tenantId && document.tenantId !== lease.tenantId) return;
  await notify(context, lease, {
    to: 'tenant',
    event,
    target: ['document', document.id],
    values: { amount: toDecimal(document.amount), numberText: document.number },
  });
}

export const createDocument = action(async (context, input) => {
  const { user } = context;
  const { type, issueDate, number, leaseId, pdfPath, description, partyName } = input;
  await lockLandlords(context, user.id);
  const lease = leaseId ? await findLease(context, leaseId) : null;
  if (lease) requireParty(lease, user, 'landlord');
  if (!user.landlordSince) throw forbidden('landlord_role_needed');
  if (number) await refuseTakenNumber(context, input);
  if (pdfPath) await attachFile(context, pdfPath, { field: 'pdfPath', kind: 'pdf' });

  const amount = toHalalas(input.amount);
  const id = await issueDocument(
    context,
    { type, amount, issueDate, number, pdfPath, description, partyName },
    lease,
  );
  await tellTenantOfInvoice(context, 'invoice_issued', await findDocument(context, id));
  return readDocument(context, id);
});

export const voidManualDocument = action(async (context, id, { voidReason }) => {
  await lockLandlords(context, context.user.id);
  const document = await findDocument(context, id);
  requireParty(document, context.user, 'landlord');
  if (document.origin !== 'manual') throw conflict(`document_of_${document.origin}`);
  if (document.voidedAt) throw conflict('document_void');
  await voidDocument(context, { id }, voidReason);
  await tellTenantOfInvoice(context, 'invoice_voided', document);
  return readDocument(context, id);
});
