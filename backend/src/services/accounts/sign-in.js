import { DAY } from '../../../../rules/dates.js';
import { isSameName } from '../../../../rules/person-names.js';
import { conflict } from '../../refusal.js';
import { lockPhones } from '../common/locks.js';
import { accountOf } from './account-rows.js';
import { answering, readCode, spendCode, wrongTry } from './codes.js';
import { freeNumber } from './number-move.js';
import { startSession } from './sessions.js';

const UNUSED_AFTER = 180 * DAY;

/** Mobile operators give unused numbers to new people, so the code alone proves too little. */
function isLongUnused({ fromNow, demo }, account) {
  const isSample = demo?.accounts?.some(({ phone }) => phone === account.phone);
  return !isSample && account.lastUsedAt <= fromNow(-UNUSED_AFTER);
}

export const verifyCode = answering(async (context, { phone, code, fullName, newHolder }) => {
  await lockPhones(context, phone);
  const saved = await readCode(context, { phone });
  if (!saved.accepts(code)) return wrongTry(context, phone, saved);

  const account = await accountOf(context, phone);
  if (account && isLongUnused(context, account)) {
    if (!fullName && !newHolder) throw conflict('name_needed');
    if (!fullName) await freeNumber(context, account);
    else if (!isSameName(fullName, account.fullName))
      return wrongTry(context, phone, saved, 'fullName');
  }
  await spendCode(context, phone);
  return startSession(context, phone);
});
