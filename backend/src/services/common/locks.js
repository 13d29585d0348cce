// Every lock that a transaction can hold. Take them in this order, so that no two wait on each other:
//
//   1. a request's idempotency key
//   2. phone numbers: their codes, their account and the leases that wait for them
//   3. the server's count of codes sent to numbers with no account
//   4. landlords: all of their units, leases, money, offers and document numbers
//   5. a session: its tokens
//   6. an account's uploads of the day
//
// Several of one kind are taken in one call, which sorts them.
import { hasRow } from '../../database/filters.js';
import { Refusal } from '../../refusal.js';
import { findLease, findUnit } from './access.js';

async function lockAll({ lock }, names) {
  for (const name of [...new Set(names)].sort()) await lock(name);
}

export const lockRequestKey = ({ lock }, id) => lock(id);

export const lockPhones = (context, ...phones) => lockAll(context, phones);

export const lockNewNumbers = ({ lock }) => lock('new numbers');

export const lockLandlords = (context, ...ids) => lockAll(context, ids);

/** Locks the landlord of a unit or a lease, whoever the caller is. */
export const lockLandlordOf = ({ db, lock }, table, id) =>
  lock(db.selectFrom(table).select('landlordId').where('id', '=', id));

/** `id` may be a query that gives it. */
export const lockSession = ({ lock }, id) => lock(id);

export const lockUploads = ({ lock, user }) => lock(`uploads of ${user.id}`);

/** Reads a lease under its landlord's lock. */
export async function lockLease(context, id) {
  await lockLandlordOf(context, 'leases', id);
  return findLease(context, id);
}

/** The lock's last holder may have deleted the account, which must then gain no lease or offer. */
export async function lockAsLandlord(context) {
  const { db, user } = context;
  await lockLandlords(context, user.id);
  const deleted = db
    .selectFrom('users')
    .where('id', '=', user.id)
    .where('deletedAt', 'is not', null);
  if (await hasRow(deleted)) throw new Refusal(401, 'no_session');
}

/** Reads one of the caller's units under their lock. */
export async function lockUnit(context, id) {
  await lockAsLandlord(context);
  return findUnit(context, id);
}
