const PREFIXES = { invoice: 'INV', receipt_voucher: 'RV', payment_voucher: 'PV' };
const AUTOMATIC_FORM = new RegExp(`^(${Object.values(PREFIXES).join('|')})-\\d{6,}$`, 'i');

export const automaticNumber = (type, count) =>
  `${PREFIXES[type]}-${String(count).padStart(6, '0')}`;

/** A typed number in this form could take a place in the gapless run. */
export const looksAutomatic = (number) => AUTOMATIC_FORM.test(number);
