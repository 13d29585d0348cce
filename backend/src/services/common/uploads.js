import { DAY } from '../../../../rules/dates.js';
import { limits } from '../../../../rules/limits.js';
import { invalid, Refusal } from '../../refusal.js';
import { recordFile, saveBytes } from './files.js';
import { lockUploads } from './locks.js';

async function refuseOverDailyLimits({ config, db, user, fromNow }, size) {
  if (config.rateLimit === 0) return;
  const { count, bytes } = await db
    .selectFrom('files')
    .select(({ fn }) => [fn.countAll().as('count'), fn.sum('size').as('bytes')])
    .where('uploaderId', '=', user.id)
    .where('createdAt', '>', fromNow(-DAY))
    .where('source', '=', 'uploaded')
    .executeTakeFirst();
  if (count >= limits.uploadsPerDay) throw new Refusal(429, 'too_many_uploads');
  if (bytes + size > limits.uploadMiBPerDay * 2 ** 20)
    throw new Refusal(429, 'too_many_upload_bytes');
}

async function keep(context, inspected) {
  const file = await saveBytes(context, inspected);
  try {
    await context.transact(async (inner) => {
      await lockUploads(inner);
      await refuseOverDailyLimits(inner, file.size);
      await recordFile(inner, file, 'uploaded');
    });
  } catch (error) {
    // After any other failure the record may exist, and must not lose its bytes.
    if (error instanceof Refusal) await context.files.remove(file.id);
    throw error;
  }
  return { path: file.id, contentType: file.contentType };
}

/** Calls `withUpload` for the file, so that a refusal needn't wait for it to arrive. */
export async function uploadFile(context, withUpload) {
  await refuseOverDailyLimits(context, 1);
  context.workshop.warm();
  return withUpload(async (read) => {
    const inspected = await context.workshop.inspect(read);
    if (inspected.refusal) throw invalid('file', inspected.refusal);
    return keep(context, inspected);
  });
}
