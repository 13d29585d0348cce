// A number's one code, and its count of wrong tries. They are filed under a hash of the number, so
// that they outlast no account in readable form.
//
// A code's target is `{phone, movingUserId?}`: it signs in, or it moves that one account.
import { limits } from '../../../../rules/limits.js';
import { invalid, Refusal } from '../../refusal.js';
import { digest } from '../../secrets.js';
import { action } from '../common/context.js';
import { lockPhones } from '../common/locks.js';

const save = ({ db, now }, phone, state) =>
  db
    .insertInto('signInCodes')
    .values({ id: digest(phone), wrongTries: 0, ...state, updatedAt: now })
    .onConflict((clash) => clash.column('id').doUpdateSet({ ...state, updatedAt: now }))
    .execute();

export async function storeCode(context, { phone, movingUserId = null }, code, expiresAt) {
  await lockPhones(context, phone);
  await save(context, phone, { codeHash: digest(phone + code), movingUserId, expiresAt });
}

export const spendCode = (context, phone) =>
  save(context, phone, { codeHash: null, movingUserId: null, wrongTries: 0 });

/** `{isLive, accepts(code), wrongTries}`. The caller holds the number's lock. */
export async function readCode({ db, now }, { phone, movingUserId = null }) {
  const saved = await db
    .selectFrom('signInCodes')
    .selectAll()
    .where('id', '=', digest(phone))
    .executeTakeFirst();
  const isLive =
    Boolean(saved?.codeHash) && saved.expiresAt > now && saved.movingUserId === movingUserId;
  return {
    isLive,
    accepts: (code) => isLive && saved.codeHash === digest(phone + code),
    wrongTries: saved?.wrongTries ?? 0,
  };
}

/** Counts a wrong answer in `field`, and gives its refusal for `answering` to throw. */
export async function wrongTry(context, phone, saved, field = 'code') {
  const wrongTries = saved.wrongTries + 1;
  const triesLeft = limits.wrongCodes - wrongTries;
  if (triesLeft <= 0) {
    await spendCode(context, phone);
    return new Refusal(429, 'too_many_tries');
  }
  await save(context, phone, { wrongTries });
  const wrongCode = saved.isLive ? 'code_wrong' : 'code_expired';
  return invalid(field, field === 'code' ? wrongCode : 'name_wrong', { triesLeft });
}

/** An action that returns a wrong try's refusal, because throwing it would roll back the count. */
export const answering = (work) => async (context, answer) => {
  const outcome = await action(work)(context, answer);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
};
