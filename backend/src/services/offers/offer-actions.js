// Writing offers. A PDF is drawn before the transaction opens, so that drawing holds no lock.
import { isDeepStrictEqual } from 'node:util';
import { toDecimal, toHalalas } from '../../../../rules/money.js';
import { offerSchedule } from '../../../../rules/schedule.js';
import { newOffer } from '../../../../rules/schemas/offer.js';
import { offerStatus } from '../../../../rules/status.js';
import { OFFER_MOVES } from '../../../../rules/transitions.js';
import { hasRow } from '../../database/filters.js';
import { newId } from '../../database/ids.js';
import { conflict, parse } from '../../refusal.js';
import { action } from '../common/context.js';
import { attachFile, PDF, releaseFile, storeFile } from '../common/files.js';
import { findOffer, readOffer } from './offers.js';
import { findUnit } from '../common/access.js';
import { lockLandlords, lockUnit } from '../common/locks.js';

const termsOf = ({
  unitId,
  prospectName,
  proposedRent,
  frequency,
  durationMonths,
  validUntil,
}) => ({
  unitId,
  prospectName,
  proposedRent,
  frequency,
  durationMonths,
  validUntil,
});

const readTerms = (input) => ({ ...termsOf(input), proposedRent: toHalalas(input.proposedRent) });

/** The landlord's upload, or a new drawing. A drawing passed back in would show old terms. */
async function pdfFor(context, terms, pdfPath) {
  const { db, user, today, workshop } = context;
  const unit = await findUnit(context, terms.unitId);
  const drawings = db
    .selectFrom('files')
    .where('uploaderId', '=', user.id)
    .where('source', '=', 'drawn');
  if (pdfPath && !(await hasRow(drawings.where('id', '=', pdfPath)))) return pdfPath;
  const bytes = await workshop.drawOffer({
    ...terms,
    locale: user.locale,
    issuedOn: today,
    landlordName: user.fullName,
    unit,
    installments: offerSchedule(terms),
  });
  return storeFile(context, { bytes, contentType: PDF }, 'drawn');
}

const attachPdf = (context, path) => attachFile(context, path, { field: 'pdfPath', kind: 'pdf' });

export async function createOffer(outer, input) {
  const terms = readTerms(input);
  const pdfPath = await pdfFor(outer, terms, input.pdfPath);
  return outer.transact(async (context) => {
    const { db, user, now } = context;
    await lockUnit(context, terms.unitId);
    await attachPdf(context, pdfPath);
    const id = newId();
    await db
      .insertInto('offers')
      .values({ ...terms, id, landlordId: user.id, status: input.status, pdfPath, createdAt: now })
      .execute();
    return readOffer(context, id);
  });
}

/** The columns that an edit changes, or null when it changes none. */
async function editOf(context, offer, change) {
  const input = parse(newOffer, {
    ...offer,
    proposedRent: toDecimal(offer.proposedRent),
    ...change,
    status: 'draft',
  });
  const terms = readTerms(input);
  const keepsPdf = input.pdfPath ? input.pdfPath === offer.pdfPath : offer.pdfSource === 'drawn';
  if (keepsPdf && isDeepStrictEqual(terms, termsOf(offer))) return null;
  if (offer.status !== 'draft') throw conflict('offer_not_draft');
  return { ...terms, pdfPath: await pdfFor(context, terms, input.pdfPath) };
}

function checkMove(offer, status, today) {
  if (status === 'draft' && offer.status === 'draft') return;
  if (offerStatus(offer, today) === 'expired') throw conflict('offer_expired');
  if (OFFER_MOVES[status]?.from !== offer.status) throw conflict('offer_moved');
}

export async function changeOffer(outer, id, { status, ...change }) {
  const seen = await findOffer(outer, id);
  const edit = await editOf(outer, seen, change);
  return outer.transact(async (context) => {
    await lockLandlords(context, context.user.id);
    const offer = await findOffer(context, id);
    if (edit && !isDeepStrictEqual(offer, seen)) throw conflict('offer_changed');
    if (status) checkMove({ ...offer, ...edit }, status, context.today);
    if (edit) {
      await releaseFile(context, offer.pdfPath);
      await attachPdf(context, edit.pdfPath);
    }
    await context.db
      .updateTable('offers')
      .set({ ...edit, status: status ?? offer.status })
      .where('id', '=', id)
      .execute();
    return readOffer(context, id);
  });
}

export const deleteOffer = action(async (context, id) => {
  await lockLandlords(context, context.user.id);
  const offer = await findOffer(context, id);
  if (offer.status !== 'draft') throw conflict('offer_not_draft');
  await context.db.deleteFrom('offers').where('id', '=', id).execute();
  await releaseFile(context, offer.pdfPath);
});
