import { t } from '../../locales';
import { onSignOut } from '../session/accountData';
import { online } from '../api/connection';
import { findAttachment } from './attachments';
import { fileCache } from './fileCache';
import { isPdf } from './formats';
import { fileUrl, isLocalPath, pathIn } from './paths';
import { isInterrupted, transfer } from './transfer';

/** Downloads under way, by cache key, so that a prefetch and the viewer share one. */
const running = new Map();

onSignOut(() => {
  running.clear();
  fileCache.wipe();
});

const cacheKey = ({ url, version, size }) => [url, version, size].filter(Boolean).join('-');

// A refusal arrives as bytes, like the file that was asked for.
const AS_BYTES = {
  responseType: 'arraybuffer',
  transformResponse: (bytes, headers) =>
    /json/.test(headers['content-type']) ? JSON.parse(new TextDecoder().decode(bytes)) : bytes,
};

function startDownload({ url, size }, key) {
  const download = { listeners: new Set() };
  const report = (fraction) => download.listeners.forEach((listener) => listener(fraction));
  const isWanted = () => running.get(key) === download;
  download.file = transfer({ url, params: { size }, ...AS_BYTES }, report)
    .then(({ data, headers }) => {
      if (!isWanted()) throw new Error('The account signed out during the download.');
      return fileCache.write(key, new Uint8Array(data), headers['content-type']?.split(';')[0]);
    })
    .finally(() => isWanted() && running.delete(key));
  running.set(key, download);
  return download;
}

async function openAttachment(path, { size }, onProgress) {
  const attachment = await findAttachment(path);
  if (attachment?.uri) return attachment;
  if (attachment?.uploadedAs)
    return openFile({ url: fileUrl(attachment.uploadedAs), size }, onProgress);
  throw Object.assign(new Error('The attachment is gone.'), { userMessage: t('files.lost') });
}

/** A larger picture that is already here serves for a smaller one. */
async function cachedCopy(source) {
  const exact = await fileCache.read(cacheKey(source));
  if (exact || source.size !== 'thumb') return exact;
  return fileCache.read(cacheKey({ ...source, size: 'page' }));
}

/**
 * The `{uri, type}` of a copy on the phone of `{url, version, size}`, fetched if need be. With a
 * `size` of `thumb` or `page` it is a picture of an uploaded photo, or of a PDF's first page.
 */
export async function openFile(source, onProgress = () => {}) {
  const path = pathIn(source.url);
  if (isLocalPath(path)) return openAttachment(path, source, onProgress);

  const key = cacheKey(source);
  const cached = await cachedCopy(source);
  // An upload never changes. A drawn document may, so its copy serves only when there is no other.
  if (cached && (path || !online.get())) return cached;

  const download = running.get(key) ?? startDownload(source, key);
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

/**
 * Keeps what was just uploaded, so that it isn't downloaded again. A photo serves only as its own
 * picture: the server's copy, which is the one to share, has lost its location.
 */
export function keepUploaded(path, { uri, type }) {
  const size = isPdf(type) ? undefined : 'page';
  return fileCache.copyIn(cacheKey({ url: fileUrl(path), size }), uri, type);
}

/** Resolves once nothing is being downloaded. */
export async function downloadsEnded() {
  while (running.size > 0) await Promise.allSettled([...running.values()].map(({ file }) => file));
}

/** Why a file didn't open. */
export function fileFailureText(error) {
  if (error.userMessage) return error.userMessage;
  if ([403, 404].includes(error.response?.status)) return t('files.unavailable');
  const unanswered = online.get() ? 'files.downloadFailed' : 'files.notSaved';
  return error.response?.data?.message ?? t(unanswered);
}
