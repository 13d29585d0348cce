// A payment's twins are its landlord's other approved or waiting ones with the same receipt or reference.
import { tidyFigures } from '../../../../rules/typing.js';
import { unindexed } from '../../database/filters.js';
import { partiesOf, selectWithParties } from '../common/access.js';

const MARKS = { receipt: 'receiptHash', reference: 'referenceKey' };

export const referenceKeyOf = (reference) =>
  tidyFigures(reference).replace(/\s/g, '').toLowerCase() || null;

/** A column of a query on payments. Few have a twin, so most pages need no query to name them. */
export const hasTwin = ({ exists, or, selectFrom }) =>
  or(
    Object.values(MARKS).map((column) =>
      exists(
        selectFrom('confirmations as twin')
          .select('twin.id')
          .whereRef('twin.landlordId', '=', 'confirmations.landlordId')
          .whereRef(`twin.${column}`, '=', `confirmations.${column}`)
          .whereRef('twin.id', '!=', 'confirmations.id'),
      ),
    ),
  ).as('hasTwin');

async function markedLike({ db, user }, payments, column) {
  const marks = [...new Set(payments.map((payment) => payment[column]).filter(Boolean))];
  if (marks.length === 0) return [];
  return selectWithParties(db, 'confirmations')
    .innerJoin('installments', 'installments.id', 'confirmations.installmentId')
    .select('installments.seq')
    .where('confirmations.landlordId', '=', user.id)
    .where(`confirmations.${column}`, 'in', marks)
    .where((eb) => unindexed(eb('confirmations.status', 'in', ['under_review', 'approved'])))
    .execute();
}

/** Makes `(payment) => twins`, oldest first, for those of these payments that the caller received. */
export async function twinReader(context, payments) {
  const { user } = context;
  const suspects = payments.filter((row) => row.hasTwin && row.landlordId === user.id);
  const matches = new Map();
  for (const column of Object.values(MARKS)) {
    for (const row of await markedLike(context, suspects, column)) matches.set(row.id, row);
  }
  const candidates = [...matches.keys()].sort().map((id) => matches.get(id));
  const sharedMarks = (first, second) =>
    Object.keys(MARKS).filter((by) => first[MARKS[by]] && first[MARKS[by]] === second[MARKS[by]]);

  return (payment) =>
    (payment.hasTwin ? candidates : []).flatMap((other) => {
      const by = other.id === payment.id ? [] : sharedMarks(payment, other);
      if (by.length === 0) return [];
      const { id, amount, paidOn, status, seq } = other;
      const { unit, tenantName } = partiesOf(other, user);
      return [{ id, by, amount, paidOn, status, seq, unit, tenantName }];
    });
}
