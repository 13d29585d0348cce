// Writing offers.
import { isDeepStrictEqual } from 'node:util';
import { toDecimal, toHalalas } from '../../../../rules/money.js';
import { newOffer } from '../../../../rules/schemas/offer.js';
import { offerStatus } from '../../../../rules/status.js';
import { OFFER_MOVES } from '../../../../rules/transitions.js';
import { hasRow } from '../../database/filters.js';
import { newId } from '../../database/ids.js';
import { conflict, parse } from '../../refusal.js';
import { findUnit, unitOf } from '../common/access.js';
import { action } from '../common/context.js';
import { releaseFile } from '../common/files.js';
import { lockLandlords, lockUnit } from '../common/locks.js';
import { attachPdf, drawLetter, fieldsOf, isOutdated } from './offer-drawing.js';
import { findOffer, readOffer } from './offers.js';

const readFields = (input) => ({
  ...fieldsOf(input),
  proposedRent: toHalalas(input.proposedRent),
  deposit: input.deposit ? toHalalas(input.deposit) : 0,
});

/** The landlord's upload, or a new drawing. A drawing passed back in would show old fields. */
async function pdfColumns(context, fields, pdfPath) {
  const unit = await findUnit(context, fields.unitId);
  const drawings = context.db
    .selectFrom('files')
    .where('uploaderId', '=', context.user.id)
    .where('source', '=', 'drawn');
  const isUpload = pdfPath && !(await hasRow(drawings.where('id', '=', pdfPath)));
  return isUpload ? { pdfPath, drawnFrom: null } : drawLetter(context, fields, unit);
}

/** A contact number given with an offer is the account's from then on, so it is drawn already. */
const withContact = (context, contactPhone) =>
  contactPhone ? { ...context, user: { ...context.user, contactPhone } } : context;

async function saveContact({ db, user }, contactPhone) {
  if (contactPhone)
    await db.updateTable('users').set({ contactPhone }).where('id', '=', user.id).execute();
}

export async function createOffer(outer, { contactPhone, ...input }) {
  const fields = readFields(input);
  const pdf = await pdfColumns(withContact(outer, contactPhone), fields, input.pdfPath);
  return outer.transact(async (context) => {
    const { db, user, now } = context;
    await lockUnit(context, fields.unitId);
    await attachPdf(context, pdf.pdfPath);
    await saveContact(context, contactPhone);
    const id = newId();
    await db
      .insertInto('offers')
      .values({ ...fields, ...pdf, id, landlordId: user.id, status: input.status, createdAt: now })
      .execute();
    return readOffer(context, id);
  });
}

/** The columns to change, or null. A draft is brought up to date even if no field changes. */
async function editOf(context, offer, change) {
  const input = parse(newOffer, {
    ...offer,
    proposedRent: toDecimal(offer.proposedRent),
    deposit: toDecimal(offer.deposit),
    ...change,
    status: 'draft',
  });
  const fields = readFields(input);
  const keepsPdf = input.pdfPath ? input.pdfPath === offer.pdfPath : offer.pdfSource === 'drawn';
  if (keepsPdf && isDeepStrictEqual(fields, fieldsOf(offer)))
    return isOutdated(context, offer) ? drawLetter(context, offer, unitOf(offer)) : null;
  if (offer.status !== 'draft') throw conflict('offer_not_draft');
  return { ...fields, ...(await pdfColumns(context, fields, input.pdfPath)) };
}

// A drawing's path is left out, since merely reading a draft can replace it.
const versionOf = (offer) => [
  fieldsOf(offer),
  offer.status,
  offer.pdfSource === 'uploaded' && offer.pdfPath,
];

function checkMove(offer, status, today) {
  if (status === 'draft' && offer.status === 'draft') return;
  if (offerStatus(offer, today) === 'expired') throw conflict('offer_expired');
  if (OFFER_MOVES[status]?.from !== offer.status) throw conflict('offer_moved');
}

export async function changeOffer(outer, id, { status, contactPhone, ...change }) {
  const seen = await findOffer(outer, id);
  const edit = await editOf(withContact(outer, contactPhone), seen, change);
  return outer.transact(async (context) => {
    await lockLandlords(context, context.user.id);
    const offer = await findOffer(context, id);
    if (edit && !isDeepStrictEqual(versionOf(offer), versionOf(seen)))
      throw conflict('offer_changed');
    if (status) checkMove({ ...offer, ...edit }, status, context.today);
    await saveContact(context, contactPhone);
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
