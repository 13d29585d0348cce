// A file is its uploader's while it is loose. Once attached, the records that name it say who may read it.
import { randomBytes } from 'node:crypto';
import { hasRow } from '../../database/filters.js';
import { found, invalid } from '../../refusal.js';
import { digest } from '../../secrets.js';
import { visibleTo } from './access.js';

export const PDF = 'application/pdf';

/** Comes before `recordFile`, so that no record is ever without its file. */
export async function saveBytes({ files }, { bytes, contentType }) {
  const id = randomBytes(20).toString('hex');
  await files.save(id, bytes);
  return { id, contentType, hash: digest(bytes), size: bytes.length };
}

export const recordFile = ({ db, user, now }, saved, source) =>
  db
    .insertInto('files')
    .values({ ...saved, uploaderId: user.id, source, looseSince: now, createdAt: now })
    .execute();

export async function storeFile(context, file, source) {
  const saved = await saveBytes(context, file);
  await recordFile(context, saved, source);
  return saved.id;
}

/** Only its uploader can attach a file. `kind` is 'pdf' or 'photo', or left out for either. */
export async function attachFile({ db, user }, path, { field, kind }) {
  const file = await db
    .updateTable('files')
    .set({ looseSince: null })
    .where('id', '=', path)
    .where('uploaderId', '=', user.id)
    .returningAll()
    .executeTakeFirst();
  if (!file) throw invalid(field, 'file_missing');
  if (kind && (kind === 'pdf') !== (file.contentType === PDF))
    throw invalid(field, `file_not_${kind}`);
  return file;
}

/** The sweep removes it later, unless another record still names it. */
export const releaseFile = ({ db, now }, path) =>
  db.updateTable('files').set({ looseSince: now }).where('id', '=', path).execute();

async function mayRead({ db, user }, file) {
  if (file.looseSince && file.uploaderId === user.id) return true;
  const visible = (table) =>
    db
      .selectFrom(table)
      .leftJoin('leases', 'leases.id', `${table}.leaseId`)
      .where(visibleTo(user, table));
  return (
    (await hasRow(visible('confirmations').where('receiptPath', '=', file.id))) ||
    (await hasRow(
      visible('requests')
        .innerJoin('requestPhotos', 'requestId', 'requests.id')
        .where('path', '=', file.id),
    )) ||
    (await hasRow(visible('documents').where('pdfPath', '=', file.id))) ||
    hasRow(db.selectFrom('offers').where('pdfPath', '=', file.id).where('landlordId', '=', user.id))
  );
}

/** With a `size`, a picture of the file, for exactly those who may read the file. */
export async function readFile(context, path, size) {
  const { db, files, workshop } = context;
  const file = found(
    await db.selectFrom('files').selectAll().where('id', '=', path).executeTakeFirst(),
  );
  found(await mayRead(context, file));
  if (!size) return { ...(await files.download(path)), contentType: file.contentType };
  const kind = file.contentType === PDF ? 'pdf' : 'photo';
  const draw = () => workshop.drawPicture(kind, () => files.read(path), size);
  return { bytes: await files.picture(path, size, draw), contentType: 'image/jpeg' };
}

const REFERENCES = [
  ['confirmations', 'receiptPath'],
  ['requestPhotos', 'path'],
  ['documents', 'pdfPath'],
  ['offers', 'pdfPath'],
];

/** Deletes the records of matching files that nothing names, and returns their paths. */
export async function forgetUnusedFiles({ db }, ...condition) {
  const unused = REFERENCES.reduce(
    (query, [table, column]) =>
      query.where(({ not, exists }) =>
        not(exists(db.selectFrom(table).select(column).whereRef(column, '=', 'files.id'))),
      ),
    db.deleteFrom('files').where(...condition),
  );
  return (await unused.returning('id').execute()).map(({ id }) => id);
}
