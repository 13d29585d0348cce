// An account leaves its number: for a new one, or because the number has a new holder.
import { readPhone } from '../../../../rules/phone.js';
import { hasRow } from '../../database/filters.js';
import { conflict, found, invalid, Refusal } from '../../refusal.js';
import { action } from '../common/context.js';
import { lockPhones } from '../common/locks.js';
import { linkLeases } from '../leases/lease-links.js';
import { accountById, accountOf, presentUser, updateAccount } from './account-rows.js';
import { sendCode } from './code-sending.js';
import { answering, readCode, spendCode, wrongTry } from './codes.js';
import { endSessions } from './sessions.js';
import { lockWithLandlords, renumberLeases } from './tenant-leases.js';

/** Tenants must not go on calling a number that its landlord has given up. */
const contactAfter = (account, phone) =>
  account.contactPhone === account.phone ? phone : account.contactPhone;

/** The old account keeps its records. The caller holds the number's lock. */
export async function freeNumber(context, account) {
  await lockWithLandlords(context, account);
  await endSessions(context, (eb) => eb('userId', '=', account.id));
  await renumberLeases(context, account, null, 'tenant_number_lost');
  await updateAccount(context, account.id, {
    phone: null,
    formerPhone: account.phone,
    contactPhone: contactAfter(account, null),
    pushToken: null,
  });
}

/** The caller holds the locks of both numbers. All sessions but the caller's own end. */
async function moveTo(context, account, phone) {
  const { db, session, now } = context;
  if (await accountOf(context, phone)) throw conflict('phone_taken');
  await lockWithLandlords(context, account);
  const leasedToItself = db
    .selectFrom('leases')
    .where('tenantPhone', '=', phone)
    .where('landlordId', '=', account.id);
  if (await hasRow(leasedToItself)) throw conflict('number_on_own_lease');

  // A sign-in on the new number that stopped at Profile setup would now make a second account.
  await endSessions(
    context,
    (eb) => eb.or([eb('userId', '=', account.id), eb('newPhone', '=', phone)]),
    session?.id,
  );
  await renumberLeases(context, account, phone, 'tenant_number_changed');
  found(
    await updateAccount(context, account.id, {
      phone,
      formerPhone: null,
      contactPhone: account.phone ? contactAfter(account, phone) : account.contactPhone,
      lastUsedAt: now,
    }),
  );
  await linkLeases(context, phone);
  return presentUser(await accountById(context, account.id));
}

/** Whether the number has an account is told only to someone who then gives its code. */
export function sendMoveCode(context, { phone }) {
  if (phone === context.user.phone) throw invalid('phone', 'number_unchanged');
  return sendCode(context, { phone, movingUserId: context.user.id });
}

export const changeNumber = answering(async (context, { phone, code }) => {
  const { user } = context;
  await lockPhones(context, user.phone, phone);
  const account = await accountById(context, user.id);
  // The move was made, and its reply lost.
  if (account.phone === phone) return presentUser(account);
  // Another device has just moved or deleted the account, which ended this session.
  if (account.phone !== user.phone) throw new Refusal(401, 'no_session');

  const saved = await readCode(context, { phone, movingUserId: user.id });
  if (!saved.accepts(code)) return wrongTry(context, phone, saved);
  await spendCode(context, phone);
  return moveTo(context, account, phone);
});

/**
 * The operator's move. An account that lost `from` to a new holder has no other way back, so it
 * comes before the number's present account, unless `current` asks for that.
 */
export const moveAccount = action(async (context, { current, ...typed }) => {
  const [from, to] = [readPhone(typed.from), readPhone(typed.to)];
  if (!from || !to) throw invalid('phone', 'phone_invalid');
  await lockPhones(context, from, to);
  const present = await accountOf(context, from);
  const former = await context.db
    .selectFrom('users')
    .selectAll()
    .where('formerPhone', '=', from)
    .orderBy('lastUsedAt', 'desc')
    .executeTakeFirst();
  const account = current ? present : (former ?? present);
  if (!account) throw new Refusal(404, 'number_has_no_account');

  const { fullName, phone } = await moveTo(context, account, to);
  return { fullName, phone, otherAccountStays: Boolean(present) && present !== account };
});
