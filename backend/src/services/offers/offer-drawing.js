// An offer's generated PDF. It is drawn before any transaction opens, so that drawing holds no lock.
import { digest } from '../../secrets.js';
import { unitOf } from '../common/access.js';
import { attachFile, PDF, releaseFile, storeFile } from '../common/files.js';
import { lockLandlords } from '../common/locks.js';

/** The columns that the landlord fills in. */
export const fieldsOf = (offer) => ({
  unitId: offer.unitId,
  prospectName: offer.prospectName,
  proposedRent: offer.proposedRent,
  frequency: offer.frequency,
  durationMonths: offer.durationMonths,
  startDate: offer.startDate ?? null,
  deposit: offer.deposit,
  terms: offer.terms ?? null,
  validUntil: offer.validUntil,
});

const letterOf = ({ user }, offer, { name, buildingName, city, type }) => ({
  ...fieldsOf(offer),
  unit: { name, buildingName, city, type },
  locale: user.locale,
  landlordName: user.fullName,
  contactPhone: user.contactPhone ?? null,
});

const fingerprint = (letter) => digest(JSON.stringify(letter));

/** Stores a new drawing, and gives the offer's columns for it. */
export async function drawLetter(context, offer, unit) {
  const letter = letterOf(context, offer, unit);
  const bytes = await context.workshop.drawOffer({ ...letter, issuedOn: context.today });
  return {
    pdfPath: await storeFile(context, { bytes, contentType: PDF }, 'drawn'),
    drawnFrom: fingerprint(letter),
  };
}

/** Whether a draft's drawing shows a unit, a landlord or a language that has since changed. */
export const isOutdated = (context, offer) =>
  offer.status === 'draft' &&
  offer.pdfSource === 'drawn' &&
  offer.drawnFrom !== fingerprint(letterOf(context, offer, unitOf(offer)));

export const attachPdf = (context, path) =>
  attachFile(context, path, { field: 'pdfPath', kind: 'pdf' });

/** If the draft was edited or sent meanwhile, the new drawing stays loose and is swept away. */
export async function redraw(outer, offer) {
  const drawing = await drawLetter(outer, offer, unitOf(offer));
  await outer.transact(async (context) => {
    await lockLandlords(context, context.user.id);
    const replaced = await context.db
      .updateTable('offers')
      .set(drawing)
      .where('id', '=', offer.id)
      .where('status', '=', 'draft')
      .where('pdfPath', '=', offer.pdfPath)
      .returning('id')
      .executeTakeFirst();
    if (!replaced) return;
    await releaseFile(context, offer.pdfPath);
    await attachPdf(context, drawing.pdfPath);
  });
}
