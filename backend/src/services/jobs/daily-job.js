import { HOUR, todayInRiyadh } from '../../../../rules/dates.js';
import { REMINDER_HOUR } from '../../../../rules/reminders.js';
import { sendReminders } from './reminders.js';
import { sweep } from './sweep.js';

const JOB = 'daily';

/** Does nothing unless a 09:00 in Riyadh has passed since its last run. Any process may run it. */
export async function runDailyJob(context) {
  const { db, fromNow } = context;
  const day = todayInRiyadh(fromNow(-REMINDER_HOUR * HOUR));
  const { lastDay = '' } =
    (await db.selectFrom('jobRuns').selectAll().where('id', '=', JOB).executeTakeFirst()) ?? {};
  if (lastDay >= day) return;

  await sendReminders(context, { day, lastDay });
  await sweep(context);
  await db
    .insertInto('jobRuns')
    .values({ id: JOB, lastDay: day })
    .onConflict((clash) => clash.column('id').doUpdateSet({ lastDay: day }))
    .execute();
}
