import { addDays } from '../../../../rules/dates.js';
import { reminderDayAt } from '../../../../rules/reminders.js';
import { sendReminders } from './reminders.js';
import { sweep } from './sweep.js';

/** It holds up every request, so it is done once for all of a day's deleted accounts. */
async function rewriteAfterDeletions({ db, database }, lastDay) {
  const { latest } = await db
    .selectFrom('users')
    .select(({ fn }) => fn.max('deletedAt').as('latest'))
    .executeTakeFirst();
  if (latest && reminderDayAt(latest) >= lastDay) await database.rewrite();
}

/**
 * Does nothing unless a 09:00 in Riyadh has passed since its last run. Any process may run it.
 * Each day that ran has a row, so that a run under a clock that was ahead holds up no other.
 */
export async function runDailyJob(context) {
  const { db, now } = context;
  const day = reminderDayAt(now);
  const { lastDay } = await db
    .selectFrom('jobRuns')
    .select(({ fn }) => fn.max('lastDay').as('lastDay'))
    .where('lastDay', '<=', day)
    .executeTakeFirst();
  if (lastDay === day) return;

  await sendReminders(context, { day, lastDay: lastDay ?? '' });
  await sweep(context);
  await rewriteAfterDeletions(context, lastDay ?? '');
  // Tomorrow's row may be that of a process whose clock is a little ahead.
  await db.deleteFrom('jobRuns').where('lastDay', '>', addDays(day, 1)).execute();
  await db
    .insertInto('jobRuns')
    .values({ id: `daily:${day}`, lastDay: day })
    .onConflict((clash) => clash.doNothing())
    .execute();
}
