// What the offer form starts from.
import { addDays } from 'rental-lease-management/rules/dates';
import { formatFigure } from 'rental-lease-management/rules/format';
import { USUAL_MONTHS } from '../leases/leaseValues';

const USUAL_VALID_DAYS = 14;

export const blankOffer = (unitId, today) => ({
  unitId: unitId ?? null,
  prospectName: '',
  proposedRent: '',
  frequency: 'quarterly',
  durationMonths: String(USUAL_MONTHS),
  startDate: '',
  deposit: '',
  terms: '',
  validUntil: addDays(today, USUAL_VALID_DAYS),
  contactPhone: '',
  pdfPath: null,
});

/** A drawn PDF is no attachment: the server draws it again from the new fields. */
export const editedOffer = (offer) => ({
  unitId: offer.unitId,
  prospectName: offer.prospectName,
  proposedRent: formatFigure(offer.proposedRent),
  frequency: offer.frequency,
  durationMonths: String(offer.durationMonths),
  startDate: offer.startDate ?? '',
  deposit: Number(offer.deposit) > 0 ? formatFigure(offer.deposit) : '',
  terms: offer.terms ?? '',
  validUntil: offer.validUntil,
  contactPhone: '',
  pdfPath: offer.pdfSource === 'uploaded' ? offer.pdfPath : null,
});

/** A copy gets a new validity, and so not the old PDF, which states the old one. */
export const copiedOffer = (offer, today) => ({
  ...editedOffer(offer),
  unitId: offer.unitDeleted ? null : offer.unitId,
  startDate: offer.startDate >= today ? offer.startDate : '',
  validUntil: addDays(today, USUAL_VALID_DAYS),
  pdfPath: null,
});
