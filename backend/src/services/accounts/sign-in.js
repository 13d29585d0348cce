// Codes are filed under a hash of the number, so that they outlast no account in readable form.
import { randomInt } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '../../../../rules/dates.js';
import { limits } from '../../../../rules/limits.js';
import { inLanguage } from '../../../../rules/text/labels.js';
import { newId } from '../../database/ids.js';
import { invalid, Refusal } from '../../refusal.js';
import { digest } from '../../secrets.js';
import { action } from '../common/context.js';
import { startSession } from './sessions.js';
import { lockPhones } from '../common/locks.js';

const CODE_LIFE = 5 * MINUTE;

const SEND_LIMITS = [
  { sends: 20, within: DAY, code: 'too_many_codes' },
  { sends: 5, within: HOUR, code: 'too_many_codes' },
  { sends: 1, within: limits.resendSeconds * 1000, code: 'code_too_soon' },
];

// Each fits the 70 characters of one Arabic message.
const messageFor = (code) => [
  `رمز التحقق في إدارة الإيجارات: ${code}. لا تشاركه مع أحد.`,
  `Your Rental Lease code is ${code}. Don't share it.`,
];

/** Counts a send before it is made, so that simultaneous requests can't pass a limit. */
const reserveSend = action(async (context, phone) => {
  const { db, now, fromNow, demo } = context;
  await lockPhones(context, phone);
  const phoneHash = digest(phone);
  const recent = await db
    .selectFrom('codeSends')
    .select('sentAt')
    .where('phoneHash', '=', phoneHash)
    .where('sentAt', '>', fromNow(-DAY))
    .orderBy('sentAt', 'desc')
    .execute();
  for (const { sends, within, code } of demo ? [] : SEND_LIMITS) {
    const wait = Date.parse(recent[sends - 1]?.sentAt) + within - Date.parse(now);
    if (wait > 0) throw new Refusal(429, code, { retryAfter: Math.ceil(wait / 1000) });
  }
  const id = newId();
  await db.insertInto('codeSends').values({ id, phoneHash, sentAt: now }).execute();
  return id;
});

const saveCode = ({ db, now }, phone, state) =>
  db
    .insertInto('signInCodes')
    .values({ id: digest(phone), wrongTries: 0, ...state, updatedAt: now })
    .onConflict((clash) => clash.column('id').doUpdateSet({ ...state, updatedAt: now }))
    .execute();

export async function sendCode(context, { phone }) {
  const { db, sendSms, demo, locale, log } = context;
  const sendId = await reserveSend(context, phone);
  const code = demo?.code ?? String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await sendSms({ to: phone, text: inLanguage(messageFor(code), locale) });
  } catch (error) {
    log.error(error.message);
    await db.deleteFrom('codeSends').where('id', '=', sendId).execute();
    throw new Refusal(503, 'code_not_sent');
  }
  await context.transact(async (inner) => {
    await lockPhones(inner, phone);
    await saveCode(inner, phone, {
      codeHash: digest(phone + code),
      expiresAt: context.fromNow(CODE_LIFE),
    });
  });
  return { resendAfter: limits.resendSeconds };
}

/** Returns its refusal, because throwing it would roll back the count of wrong tries. */
const tryCode = action(async (context, { phone, code }) => {
  await lockPhones(context, phone);
  const saved = await context.db
    .selectFrom('signInCodes')
    .selectAll()
    .where('id', '=', digest(phone))
    .executeTakeFirst();
  const isLive = Boolean(saved?.codeHash) && saved.expiresAt > context.now;
  const spent = { codeHash: null, wrongTries: 0 };

  if (isLive && saved.codeHash === digest(phone + code)) {
    await saveCode(context, phone, spent);
    return startSession(context, phone);
  }
  const wrongTries = (saved?.wrongTries ?? 0) + 1;
  const triesLeft = limits.wrongCodes - wrongTries;
  await saveCode(context, phone, triesLeft > 0 ? { wrongTries } : spent);
  if (triesLeft === 0) return new Refusal(429, 'too_many_tries');
  return invalid('code', isLive ? 'code_wrong' : 'code_expired', { triesLeft });
});

export async function verifyCode(context, answer) {
  const outcome = await tryCode(context, answer);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
