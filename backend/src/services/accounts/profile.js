import { searchTextOf } from '../../database/filters.js';
import { conflict, found } from '../../refusal.js';
import { action } from '../common/context.js';
import { linkLeases } from '../leases/lease-links.js';
import { lockLandlords, lockPhones } from '../common/locks.js';
import { accountById, presentUser, updateAccount } from './account-rows.js';
import { changePayTo } from './pay-to-change.js';
import { joinWaitingSessions } from './sessions.js';

const DEFAULT_REMIND_DAYS = 3;

export const createProfile = action(async (context, { fullName, role, locale = 'ar' }) => {
  const { db, session, now } = context;
  const { userId: id, newPhone: phone } = session;
  await lockPhones(context, phone);
  if (!(await joinWaitingSessions(context))) throw conflict('profile_exists');

  await db
    .insertInto('users')
    .values({
      id,
      phone,
      fullName,
      searchText: searchTextOf(fullName),
      [`${role}Since`]: now,
      activeRole: role,
      locale,
      remindDaysBefore: DEFAULT_REMIND_DAYS,
      createdAt: now,
      lastUsedAt: now,
    })
    .execute();
  await linkLeases(context, phone);
  return presentUser(await accountById(context, id));
});

export const changeProfile = action(async (context, { payTo, ...change }) => {
  const { user, now } = context;
  const columns = { lastUsedAt: now, ...change };
  if (payTo !== undefined) {
    await lockLandlords(context, user.id);
    Object.assign(columns, await changePayTo(context, payTo));
  }
  if ((change.remindDaysBefore ?? user.remindDaysBefore) !== user.remindDaysBefore)
    columns.warningChangedAt = now;
  if (change.fullName) columns.searchText = searchTextOf(change.fullName);
  if (change.activeRole)
    columns[`${change.activeRole}Since`] = user[`${change.activeRole}Since`] ?? now;
  return presentUser(found(await updateAccount(context, user.id, columns)));
});
