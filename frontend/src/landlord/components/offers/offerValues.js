// What the offer form starts from.
import { addDays, todayInRiyadh } from 'rental-lease-management/rules/dates';
import { formatFigure } from 'rental-lease-management/rules/format';
import { USUAL_MONTHS } from '../leases/leaseValues';

const USUAL_VALID_DAYS = 14;

export const blankOffer = (unitId = null) => ({
  unitId,
  prospectName: '',
  proposedRent: '',
  frequency: 'quarterly',
  durationMonths: String(USUAL_MONTHS),
  validUntil: addDays(todayInRiyadh(), USUAL_VALID_DAYS),
  pdfPath: null,
});

/** A copy gets a new validity, and so not the old PDF, which states the old one. */
export const copiedOffer = (offer, unitId) => ({
  ...blankOffer(unitId),
  prospectName: offer.prospectName,
  proposedRent: formatFigure(offer.proposedRent),
  frequency: offer.frequency,
  durationMonths: String(offer.durationMonths),
});

/** A drawn PDF is no attachment: the server draws it again from the new terms. */
export const editedOffer = (offer) => ({
  ...copiedOffer(offer, offer.unitId),
  validUntil: offer.validUntil,
  pdfPath: offer.pdfSource === 'uploaded' ? offer.pdfPath : null,
});
