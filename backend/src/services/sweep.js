// Removes what has served its purpose.
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { DAY } from '../../../rules/dates.js';
import { hasRow } from '../database/filters.js';
import { forgetUnusedFiles } from './files.js';

const LOOSE_FILE_LIFE = 7 * DAY;
const KEY_LIFE = 30 * DAY;

/** Bytes that a crash left without a record. Recent ones may be an upload still in progress. */
async function removeStrayBytes({ db, files, fromNow }) {
  for await (const path of files.paths()) {
    await letRequestsIn();
    if (
      !/^[\da-f]{40}$/.test(path) ||
      (await hasRow(db.selectFrom('files').where('id', '=', path)))
    )
      continue;
    if ((await files.savedAt(path)) < Date.parse(fromNow(-DAY))) await files.remove(path);
  }
}

export async function sweep(context) {
  const { db, files, now, fromNow } = context;
  await db.deleteFrom('tokens').where('expiresAt', '<', now).execute();
  const tokens = db.selectFrom('tokens').select('id').whereRef('sessionId', '=', 'sessions.id');
  await db
    .deleteFrom('sessions')
    .where(({ not, exists }) => not(exists(tokens)))
    .execute();
  await db.deleteFrom('codeSends').where('sentAt', '<', fromNow(-DAY)).execute();
  await db.deleteFrom('signInCodes').where('updatedAt', '<', fromNow(-DAY)).execute();
  await db.deleteFrom('idempotencyKeys').where('createdAt', '<', fromNow(-KEY_LIFE)).execute();

  for (const path of await forgetUnusedFiles(context, 'looseSince', '<', fromNow(-LOOSE_FILE_LIFE)))
    await files.remove(path);
  await removeStrayBytes(context);
}
