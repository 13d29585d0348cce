// Finding payments by their leases' units and people, or by amount, reference, note or voucher.
import { automaticNumber } from '../../../../rules/document-numbers.js';
import { readAmount } from '../../../../rules/money.js';
import { searchPatterns } from '../../../../rules/search.js';
import { tidyFigures } from '../../../../rules/typing.js';
import { searched, unindexed } from '../../database/filters.js';
import { unitsOf, visibleAs } from '../common/access.js';
import { visibleMatching } from '../common/lease-search.js';
import { referenceKeyOf } from './twins.js';

// Up to this many payments, it is quicker to read their rows than to look for them among all.
const FEW_PAYMENTS = 500;

// Beside other words, a smaller number is a flat's. In halalas.
const LEAST_AMOUNT_AMONG_WORDS = 100_000;

const withColumn = (column, value) => (eb) => eb(`confirmations.${column}`, '=', value);

const withWords = (q) => (eb) =>
  eb.and([
    eb('confirmations.searchText', 'is not', null),
    ...searchPatterns(q).map((patterns) =>
      eb.or(patterns.map((pattern) => eb('confirmations.searchText', 'like', pattern))),
    ),
  ]);

async function withVoucher({ db, user }, role, q) {
  const [, count] = tidyFigures(q).match(/^(?:rv[\s-]*)?0*(\d{1,9})$/i) ?? [];
  if (!count) return null;
  const vouchers = db
    .selectFrom('documents')
    .select('documents.confirmationId')
    .where('documents.type', '=', 'receipt_voucher')
    .where('documents.number', '=', automaticNumber('receipt_voucher', count));
  if (role === 'tenant')
    return (eb) => eb.exists(vouchers.whereRef('confirmationId', '=', 'confirmations.id'));
  const voucher = await vouchers.where('landlordId', '=', user.id).executeTakeFirst();
  return voucher?.confirmationId ? withColumn('id', voucher.confirmationId) : null;
}

/** 5000 is part of many phone numbers. Where it is the amount of a payment, it isn't read as that. */
async function isAmountReceived(context, halalas) {
  if (!(halalas >= LEAST_AMOUNT_AMONG_WORDS)) return false;
  const payments = idsFitting(context, { payment: withColumn('amount', halalas) });
  return Boolean(await payments.limit(1).executeTakeFirst());
}

function withUnit(context, q) {
  const units = searched(unitsOf(context).clearSelect().select('id'), q, ['units.searchText']);
  return (eb) => eb('leases.unitId', 'in', units);
}

/** The readings of what was typed. Each has a condition on a payment, on its leases, or both. */
async function readingsOf(context, role, q) {
  const leasesWith = (words) => visibleMatching(context, { role, table: 'leases', q: words });
  const { halalas } = readAmount(q);
  const words = q.split(' ');
  const sum = words.find((word) => readAmount(word).halalas >= LEAST_AMOUNT_AMONG_WORDS);
  const ofPayment = [
    withWords(q),
    withColumn('referenceKey', referenceKeyOf(q)),
    halalas && withColumn('amount', halalas),
    await withVoucher(context, role, q),
  ];
  const skipsPhones = role === 'landlord' && (await isAmountReceived(context, halalas));
  const readings = [
    ...ofPayment.filter(Boolean).map((payment) => ({ payment })),
    { lease: skipsPhones ? withUnit(context, q) : await leasesWith(q) },
  ];
  if (!sum || halalas) return readings;
  const lease = await leasesWith(words.filter((word) => word !== sum).join(' '));
  return [...readings, { lease, payment: withColumn('amount', readAmount(sum).halalas) }];
}

function idsFitting({ db, user }, { payment, lease }) {
  const rows = lease
    ? db
        .selectFrom('leases')
        .innerJoin('paymentParts', 'paymentParts.leaseId', 'leases.id')
        .innerJoin('confirmations', 'confirmations.id', 'paymentParts.confirmationId')
        .where(lease)
    : db.selectFrom('confirmations').where('confirmations.landlordId', '=', user.id);
  return (payment ? rows.where(payment) : rows).select('confirmations.id');
}

function rowFits(eb, { payment, lease }) {
  const parts = () =>
    eb
      .selectFrom('paymentParts')
      .innerJoin('leases', 'leases.id', 'paymentParts.leaseId')
      .select('paymentParts.id')
      .whereRef('paymentParts.confirmationId', '=', 'confirmations.id')
      .where((inner) => unindexed(lease(inner)));
  return eb.and([payment?.(eb), lease && eb.exists(parts())].filter(Boolean));
}

/** A condition for payments with `leases` joined: the caller's in a role, that fit the typed words. */
export async function paymentsMatching(context, role, q) {
  const held = visibleAs(role, context.user, 'confirmations');
  if (!q) return held;
  const readings = await readingsOf(context, role, q);
  if (role === 'landlord') {
    const first = await readings
      .map((reading) => idsFitting(context, reading))
      .reduce((all, ids) => all.unionAll(ids))
      .limit(FEW_PAYMENTS + 1)
      .execute();
    const ids = first.map(({ id }) => id);
    if (ids.length === 0) return (eb) => eb.lit(false);
    if (ids.length <= FEW_PAYMENTS)
      return (eb) => eb.and([eb('confirmations.id', 'in', ids), unindexed(held(eb))]);
  }
  return (eb) =>
    eb.and([held(eb), unindexed(eb.or(readings.map((reading) => rowFits(eb, reading))))]);
}
