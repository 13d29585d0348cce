import { fileTypeFromBuffer } from 'file-type';

const PHOTO_EXTENSIONS = new Set(['jpg', 'png', 'apng', 'webp', 'avif']);
// PDF readers look this far for the header, and some generators do put bytes before it.
const PDF_HEADER_WINDOW = 1024;
const BRAND_LIST_WINDOW = 64;

/** As much of a file as tells its kind. */
export const HEAD_BYTES = 64 * 1024;

/** 'photo', 'heic', 'pdf' or null, going by the content alone. */
export async function detectKind(bytes) {
  const { ext } = (await fileTypeFromBuffer(bytes)) ?? {};
  if (PHOTO_EXTENSIONS.has(ext)) return 'photo';
  // An AVIF may carry the generic HEIF brand first, and name its own further down the list.
  if (ext === 'heic')
    return bytes.subarray(0, BRAND_LIST_WINDOW).includes('avif') ? 'photo' : 'heic';
  return bytes.subarray(0, PDF_HEADER_WINDOW).includes('%PDF-') ? 'pdf' : null;
}
