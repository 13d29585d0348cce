// Removes what has served its purpose. Bytes with no record are left alone: a server started on
// the wrong database would take every receipt for one.
import { DAY } from '../../../../rules/dates.js';
import { forgetUnusedFiles } from '../common/files.js';

const LOOSE_FILE_LIFE = 7 * DAY;
const KEY_LIFE = 30 * DAY;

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
}
