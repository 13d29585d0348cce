import { accountById } from './account-rows.js';
import { tellOwingTenants } from './announcements.js';

const COLUMNS = {
  iban: 'iban',
  accountName: 'accountName',
  contactPhone: 'contactPhone',
  note: 'payToNote',
};

export const NO_PAY_TO = Object.fromEntries(Object.values(COLUMNS).map((column) => [column, null]));

const givenColumns = (payTo) =>
  Object.fromEntries(
    Object.entries(COLUMNS)
      .filter(([field]) => payTo[field] !== undefined)
      .map(([field, column]) => [column, payTo[field]]),
  );

/**
 * The account's columns for new details, under the landlord's lock. It tells the tenants when they
 * may have saved another IBAN in their bank.
 */
export async function changePayTo(context, payTo) {
  const { user, now } = context;
  const columns = payTo ? givenColumns(payTo) : NO_PAY_TO;
  const held = await accountById(context, user.id);
  // Removing it and then giving another is a change too.
  const hadOne = held.iban || held.ibanChangedAt;
  if (!hadOne || columns.iban === undefined || columns.iban === held.iban) return columns;

  await tellOwingTenants(context, columns.iban ? 'iban_changed' : 'iban_removed');
  return { ...columns, ibanChangedAt: now };
}
