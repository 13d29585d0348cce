// Texting a code, and the limits on it. Sends are filed under a hash of the number.
import { randomInt } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '../../../../rules/dates.js';
import { limits } from '../../../../rules/limits.js';
import { inLanguage } from '../../../../rules/text/labels.js';
import { countOf } from '../../database/filters.js';
import { newId } from '../../database/ids.js';
import { Refusal } from '../../refusal.js';
import { digest, randomToken } from '../../secrets.js';
import { action } from '../common/context.js';
import { lockNewNumbers, lockPhones } from '../common/locks.js';
import { accountOf } from './account-rows.js';
import { readCode, storeCode } from './codes.js';

const CODE_LIFE = 5 * MINUTE;

const SEND_LIMITS = [
  { sends: 20, within: DAY, code: 'too_many_codes' },
  { sends: 5, within: HOUR, code: 'too_many_codes' },
  { sends: 1, within: limits.resendSeconds * 1000, code: 'code_too_soon' },
];

// Each fits the 70 characters of one Arabic message.
const signInMessage = (code) => [
  `رمز التحقق في إدارة الإيجارات: ${code}. لا تشاركه مع أحد.`,
  `Your Rental Lease code is ${code}. Don't share it.`,
];

const moveMessage = (code) => [
  `رمز نقل حسابك في إدارة الإيجارات لهذا الرقم: ${code}. لا تشاركه.`,
  `${code} moves your Rental Lease account to this number. Don't share it.`,
];

async function refuseTooMany(context, target) {
  const { db, now, fromNow } = context;
  const recent = await db
    .selectFrom('codeSends')
    .select('sentAt')
    .where('phoneHash', '=', digest(target.phone))
    .where('sentAt', '>', fromNow(-DAY))
    .where('sentAt', '<', fromNow(MINUTE))
    .orderBy('sentAt', 'desc')
    .execute();
  for (const { sends, within, code } of SEND_LIMITS) {
    const wait = Date.parse(recent[sends - 1]?.sentAt) + within - Date.parse(now);
    if (!(wait > 0)) continue;
    // code_too_soon promises that the last code still works.
    const isSpent = code === 'code_too_soon' && !(await readCode(context, target)).isLive;
    throw new Refusal(429, isSpent ? 'code_wait' : code, { retryAfter: Math.ceil(wait / 1000) });
  }
}

async function sentToNewNumbers({ db, fromNow }) {
  const sends = db
    .selectFrom('codeSends')
    .where((eb) => eb('toNewNumber', '=', eb.lit(1)))
    .where('sentAt', '>', fromNow(-HOUR))
    .where('sentAt', '<', fromNow(MINUTE));
  return (await countOf(sends).executeTakeFirst()).count;
}

/** Counts a send before it is made, so that simultaneous requests can't pass a limit. */
const reserveSend = action(async (context, target) => {
  const { db, now, demo, config, log } = context;
  await lockPhones(context, target.phone);
  if (!demo) await refuseTooMany(context, target);

  const cap = demo ? 0 : config.newNumbersPerHour;
  const isNew = !(await accountOf(context, target.phone));
  if (cap && isNew) await lockNewNumbers(context);
  const room = cap ? cap - (await sentToNewNumbers(context)) : Infinity;
  if (isNew && room === 1)
    log.warn('SMS_NEW_NUMBERS_PER_HOUR is reached. Numbers with no account get no codes for now.');

  const send = { id: newId(), flooded: room <= 0, heldBack: isNew && room <= 0 };
  await db
    .insertInto('codeSends')
    .values({
      id: send.id,
      phoneHash: digest(target.phone),
      sentAt: now,
      toNewNumber: Number(isNew && !send.heldBack),
    })
    .execute();
  return send;
});

/** Returns whether the gateway said that it took the message. */
async function deliver({ db, sendSms, log }, sendId, message) {
  try {
    await sendSms(message);
    return true;
  } catch (error) {
    log.error(error.message);
    if (error.mayHaveGone) return false;
    await db.deleteFrom('codeSends').where('id', '=', sendId).execute();
    throw new Refusal(503, 'code_not_sent');
  }
}

/**
 * `target` is `{phone, movingUserId?}`. Past the cap on new numbers, one with no account gets no
 * text, yet the reply that a known number gets. Neither waits for the gateway then, since its
 * delay or refusal would tell the two apart.
 */
export async function sendCode(context, target) {
  const { demo, locale, log, sendSms } = context;
  const { id, flooded, heldBack } = await reserveSend(context, target);
  const code = demo?.code ?? String(randomInt(1_000_000)).padStart(6, '0');
  const text = inLanguage((target.movingUserId ? moveMessage : signInMessage)(code), locale);
  const message = { to: target.phone, text };
  const taken = !flooded && (await deliver(context, id, message));
  await context.transact((inner) =>
    storeCode(inner, target, heldBack ? randomToken() : code, context.fromNow(CODE_LIFE)),
  );
  if (flooded && !heldBack)
    Promise.resolve(sendSms(message)).catch((error) => log.error(error.message));
  return { resendAfter: limits.resendSeconds, uncertain: !taken };
}
