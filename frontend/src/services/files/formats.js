/** How much of a file's start tells its format. A PDF's header may come this late. */
export const HEAD_BYTES = 1024;

const SIGNATURES = [
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG/],
  ['image/webp', /^RIFF[^]{4}WEBP/],
  ['image/heif', /^[^]{4}ftyp(hei[cx]|hev[cx]|m[is]f1|avi[fs])/],
  ['application/pdf', /%PDF-/],
];

/** The accepted type that a file's first bytes show, since names and declared types can be wrong. */
export function sniffType(head) {
  const text = String.fromCharCode(...head);
  return SIGNATURES.find(([, signature]) => signature.test(text))?.[0];
}

export const isPdf = (type) => type === 'application/pdf';

export const SPREADSHEET = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const EXTENSIONS = { 'image/jpeg': 'jpg', [SPREADSHEET]: 'xlsx' };

export const extensionOf = (type) => EXTENSIONS[type] ?? type.split('/')[1];
