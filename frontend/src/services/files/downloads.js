import { t } from '../../locales';
import { onSignOut } from '../session/accountData';
import { online } from '../api/connection';
import { findAttachment } from './attachments';
import { fileCache } from './fileCache';
import { fileUrl, isLocalPath, pathIn } from './paths';
import { isInterrupted, transfer } from './transfer';

/** Downloads under way, by cache key, so that a prefetch and the viewer share one. */
const running = new Map();

onSignOut(() => {
  running.clear();
  fileCache.wipe();
});

const cacheKey = ({ url, version }) => (version ? `${url}-${version}` : url);

function startDownload(url, key) {
  const download = { listeners: new Set() };
  const report = (fraction) => download.listeners.forEach((listener) => listener(fraction));
  const isWanted = () => running.get(key) === download;
  download.file = transfer({ url, responseType: 'arraybuffer' }, report)
    .then(({ data, headers }) => {
      if (!isWanted()) throw new Error('The account signed out during the download.');
      return fileCache.write(key, new Uint8Array(data), headers['content-type']?.split(';')[0]);
    })
    .finally(() => isWanted() && running.delete(key));
  running.set(key, download);
  return download;
}

async function openAttachment(path, onProgress) {
  const attachment = await findAttachment(path);
  if (attachment?.uri) return attachment;
  if (attachment?.uploadedAs) return openFile({ url: fileUrl(attachment.uploadedAs) }, onProgress);
  throw Object.assign(new Error('The attachment is gone.'), { userMessage: t('files.lost') });
}

/** The `{uri, type}` of a copy on the phone of `{url, version}`, fetched if need be. */
export async function openFile(source, onProgress = () => {}) {
  const path = pathIn(source.url);
  if (isLocalPath(path)) return openAttachment(path, onProgress);

  const key = cacheKey(source);
  const cached = await fileCache.read(key);
  // An upload never changes. A drawn document may, so its copy serves only when there is no other.
  if (cached && (path || !online.get())) return cached;

  const download = running.get(key) ?? startDownload(source.url, key);
  download.listeners.add(onProgress);
  try {
    return await download.file;
  } catch (error) {
    if (cached && isInterrupted(error)) return cached;
    throw error;
  }
}

/** Drops a copy that won't show, so that the next try fetches it again. */
export const forgetFile = (source) => fileCache.remove(cacheKey(source));

export function prefetchFile(url) {
  // A failure is shown when the file is opened, which tries again.
  openFile({ url }).catch(() => {});
}

/** Why a file didn't open. The server's own words can't be used, since they arrive as bytes. */
export function fileFailureText(error) {
  if (error.userMessage) return error.userMessage;
  if ([403, 404].includes(error.response?.status)) return t('files.unavailable');
  return t(online.get() ? 'files.downloadFailed' : 'files.notSaved');
}
