// What the lease form starts from, and what it sends.
import { formatFigure } from 'rental-lease-management/rules/format';
import { readAmount, toHalalas } from 'rental-lease-management/rules/money';
import { localPhone, readPhone } from 'rental-lease-management/rules/phone';
import { isEvenTerm, termEnd } from 'rental-lease-management/rules/schedule';
import { refuse } from 'rental-lease-management/rules/schemas/fields';
import { leaseChange, TERM_FIELDS } from 'rental-lease-management/rules/schemas/lease';
import { renewalTerm } from 'rental-lease-management/rules/status';
import { isLive } from '../../../core/leases/leaseLines';

export const USUAL_MONTHS = 12;

const figureOrBlank = (decimal) => (toHalalas(decimal) > 0 ? formatFigure(decimal) : '');

export const blankValues = (unitId, startDate, months = USUAL_MONTHS) => ({
  unitId: unitId ?? null,
  tenantPhone: '',
  tenantName: '',
  startDate,
  endDate: termEnd(startDate, months),
  rentAmount: '',
  frequency: 'quarterly',
  lastPeriod: null,
  deposit: '',
  paymentNote: '',
  terms: '',
  installments: null,
  tableTerms: null,
  paidThrough: '',
});

export function valuesOfOffer(offer, today) {
  const values = {
    ...blankValues(offer.unitId, offer.startDate ?? today, offer.durationMonths),
    offerId: offer.id,
    tenantName: offer.prospectName,
    rentAmount: formatFigure(offer.proposedRent),
    frequency: offer.frequency,
    deposit: figureOrBlank(offer.deposit),
    terms: offer.terms ?? '',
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
  deposit: figureOrBlank(lease.deposit),
  paymentNote: lease.paymentNote ?? '',
  terms: lease.terms ?? '',
  sameTenant: false,
  replaceTable: false,
});

export const valuesOfRenewal = (lease) => ({
  ...blankValues(lease.unitId, lease.startDate),
  ...valuesOfLease(lease),
  ...renewalTerm(lease),
  tenantName: lease.tenantName ?? '',
  renewsLeaseId: lease.id,
});

/** "Paid up to" is asked only of a lease that has begun, so only then is an answer sent. */
export const newLeaseOf = (values, today) => ({
  ...values,
  paidThrough: values.startDate < today ? values.paidThrough : null,
});

/** Only a lease that holds its unit is sure to have one that the picker can show. */
export const canMove = (lease) => lease.canDelete && isLive(lease);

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

/** The same for any two sets of dates and rent that give the same formula, however typed. */
export const termsKey = (values) =>
  TERM_FIELDS.map((name) =>
    name === 'rentAmount' ? readAmount(values[name] ?? '').halalas : (values[name] ?? ''),
  ).join();

export const changesTerms = (lease, values) =>
  termsKey({ ...lease, ...values }) !== termsKey(lease);

export const needsReplaceTable = (lease, values) =>
  lease.tableEdited && changesTerms(lease, values);

export function needsSameTenant(lease, { tenantPhone = '' }) {
  const phone = readPhone(tenantPhone);
  return lease.needsSameTenant && Boolean(phone) && phone !== lease.tenantPhone;
}

/** Puts the server's two questions at their fields, before anything is sent. */
export const correctionSchema = (lease) =>
  leaseChange.superRefine((change, context) => {
    if (needsSameTenant(lease, change) && !change.sameTenant)
      refuse(context, 'same_tenant_needed', { field: 'sameTenant' });
    if (needsReplaceTable(lease, change) && !change.replaceTable)
      refuse(context, 'table_edited', { field: 'replaceTable' });
  });
