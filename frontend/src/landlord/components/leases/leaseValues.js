// What the lease form starts from, and what it sends.
import { todayInRiyadh } from 'rental-lease-management/rules/dates';
import { formatFigure } from 'rental-lease-management/rules/format';
import { toHalalas } from 'rental-lease-management/rules/money';
import { localPhone } from 'rental-lease-management/rules/phone';
import { isEvenTerm, termEnd } from 'rental-lease-management/rules/schedule';
import { TERM_FIELDS } from 'rental-lease-management/rules/schemas/lease';

export const USUAL_MONTHS = 12;

export function blankValues(unitId = null, months = USUAL_MONTHS) {
  const startDate = todayInRiyadh();
  return {
    unitId,
    tenantPhone: '',
    tenantName: '',
    startDate,
    endDate: termEnd(startDate, months),
    rentAmount: '',
    frequency: 'quarterly',
    lastPeriod: null,
    deposit: '',
  };
}

export function valuesOfOffer(offer) {
  const values = {
    ...blankValues(offer.unitId, offer.durationMonths),
    offerId: offer.id,
    tenantName: offer.prospectName,
    rentAmount: formatFigure(offer.proposedRent),
    frequency: offer.frequency,
  };
  // The offer prorated its short last period, and that is what was accepted.
  return isEvenTerm(values) ? values : { ...values, lastPeriod: 'prorated' };
}

export const valuesOfLease = (lease) => ({
  ...Object.fromEntries(TERM_FIELDS.map((name) => [name, lease[name]])),
  unitId: lease.unitId,
  tenantPhone: lease.tenantPhone ? localPhone(lease.tenantPhone) : '',
  tenantName: lease.typedTenantName ?? '',
  rentAmount: formatFigure(lease.rentAmount),
  deposit: toHalalas(lease.deposit) > 0 ? formatFigure(lease.deposit) : '',
});

/** Only a lease that holds its unit is sure to have one that the picker can show. */
export const canMove = (lease) => lease.canDelete && ['pending', 'active'].includes(lease.status);

/** Leaves out what is locked, which a draft from before the lock may still hold. */
export function correctionOf(lease, values) {
  const staysWithoutTenant = !lease.tenantPhone && !values.tenantPhone.trim();
  const omitted = [
    ...(canMove(lease) ? [] : ['unitId']),
    ...(lease.canEditTerms ? [] : TERM_FIELDS),
    ...(lease.canChangeTenant && !staysWithoutTenant ? [] : ['tenantPhone']),
  ];
  return Object.fromEntries(Object.entries(values).filter(([name]) => !omitted.includes(name)));
}
