import { t } from '../../locales';
import { findAttachment, markUploaded } from './attachments';
import { formPart } from './disk';
import { keepUploaded } from './downloads';
import { isLocalPath } from './paths';
import { isInterrupted, transfer } from './transfer';

const REFUSED_FILE = [413, 422];

const holdsPaths = (field) => /Paths?$/.test(field);

/** The local paths among a form's values. */
export const localPathsIn = (values) =>
  Object.keys(values)
    .filter(holdsPaths)
    .flatMap((field) => values[field])
    .filter(isLocalPath);

const failure = (details) => Object.assign(new Error('The upload failed.'), details);

async function postFile({ uri, type }, onProgress) {
  const data = new FormData();
  data.append('file', await formPart(uri, type));
  onProgress(0);
  return (await transfer({ method: 'post', url: '/files', data }, onProgress)).data.path;
}

async function upload(field, path, onProgress) {
  const attachment = await findAttachment(path);
  if (attachment?.uploadedAs) return attachment.uploadedAs;
  if (!attachment?.uri) throw failure({ fields: { [field]: t('files.lost') } });

  const attempt = () => postFile(attachment, (fraction) => onProgress(path, fraction));
  try {
    const uploadedAs = await attempt().catch((error) => {
      if (isInterrupted(error)) return attempt();
      throw error;
    });
    await markUploaded(path, uploadedAs);
    // Without the copy, it is only downloaded when it is shown.
    await keepUploaded(uploadedAs, attachment).catch(() => {});
    onProgress(path, 1);
    return uploadedAs;
  } catch (error) {
    const { status, data } = error.response ?? {};
    if (REFUSED_FILE.includes(status)) {
      // A proxy's refusal of the size has no message of ours.
      throw failure({ fields: { [field]: data?.message ?? t('files.uploadRefused') } });
    }
    if (!isInterrupted(error)) throw error;
    throw failure({ userMessage: data?.message ?? t('files.uploadFailed'), canRetryUpload: true });
  }
}

// One at a time: on a weak signal, those that finish then need not be sent again.
async function withServerPaths(body, onProgress) {
  const sent = { ...body };
  for (const field of Object.keys(body).filter(holdsPaths)) {
    const paths = [];
    for (const path of [body[field]].flat()) {
      paths.push(isLocalPath(path) ? await upload(field, path, onProgress) : path);
    }
    sent[field] = Array.isArray(body[field]) ? paths : paths[0];
  }
  return sent;
}

/**
 * Uploads the local files that `body` names, then calls `send` with the server's paths in their
 * place. A failed upload throws an error with `fields`, or else with `canRetryUpload`.
 */
export async function sendWithUploads(body, send, onProgress) {
  const attempt = async () => send(await withServerPaths(body, onProgress));
  try {
    return await attempt();
  } catch (error) {
    const paths = localPathsIn(body);
    if (error.response?.data?.code !== 'file_missing' || paths.length === 0) throw error;
    // The server swept an upload that waited too long for its form.
    for (const path of paths) await markUploaded(path, null);
    return attempt();
  }
}
