import { limits } from 'rental-lease-management/rules/limits';
import { errorText } from 'rental-lease-management/rules/text/errors';
import { currentLocale } from '../../locales';
import { accountStorage, onSignOut } from '../session/accountData';
import { session } from '../session/session';
import { discard, draftFolder, examine } from './disk';
import { extensionOf, isPdf, sniffType } from './formats';
import { isLocalPath, newLocalPath } from './paths';
import { shrinkPhoto } from './shrink';

// A picked file is known by its local path. Under that, the account's storage holds its
// `{name, type, size, uploadedAs}`, and the draft folder its bytes.

onSignOut(draftFolder.wipe);

const records = () => accountStorage(session.get().user?.id);
const slot = (path) => `attachment:${path}`;
const fileName = (path, type) => `${path}.${extensionOf(type)}`;
const readRecord = async (path) => JSON.parse(await records().getItem(slot(path)));
const writeRecord = (path, record) => records().setItem(slot(path), JSON.stringify(record));

/** An error that carries the message of one of the shared error codes. */
const refusal = (code) =>
  Object.assign(new Error(code), { userMessage: errorText(code, currentLocale()) });

function checkType(type, only) {
  if (only === 'pdf' && !isPdf(type)) throw refusal('file_not_pdf');
  if (only === 'photo' && isPdf(type)) throw refusal('file_not_photo');
  if (!type) throw refusal('file_type');
}

/** Checks, shrinks and keeps a picked file, and returns its local path. `only` is photo or pdf. */
export async function keepAttachment({ uri, name }, only) {
  let file;
  try {
    const { size, head } = await examine(uri);
    if (size === 0) throw refusal('file_empty');
    const picked = { uri, size, type: sniffType(head) };
    checkType(picked.type, only);
    file = isPdf(picked.type) ? picked : await shrinkPhoto(picked);
    if (file.size > limits.fileBytes) throw refusal('file_too_large');

    const path = newLocalPath();
    await draftFolder.adopt(fileName(path, file.type), file.uri);
    await writeRecord(path, { name, type: file.type, size: file.size });
    return path;
  } finally {
    // Pickers leave their copies in a cache that sign-out doesn't reach.
    discard(uri);
    if (file) discard(file.uri);
  }
}

/** The record of a local path with its file's `uri`. Either may be null, if it was lost. */
export async function findAttachment(path) {
  const record = await readRecord(path);
  return record && { ...record, uri: await draftFolder.find(fileName(path, record.type)) };
}

export async function markUploaded(path, uploadedAs) {
  await writeRecord(path, { ...(await readRecord(path)), uploadedAs });
}

/** Deletes the phone's copies. Paths on the server are passed over. */
export async function releaseAttachments(paths) {
  for (const path of paths.filter(isLocalPath)) {
    const record = await readRecord(path);
    if (record) draftFolder.remove(fileName(path, record.type));
    await records().removeItem(slot(path));
  }
}
