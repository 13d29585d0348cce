import { createHash } from 'node:crypto';

/** The band across the top of page n has colour (n − 1) mod 3, as [red, green, blue]. */
export const PDF_PAGE_COLOURS = [
  [204, 0, 0],
  [0, 0, 204],
  [255, 153, 0],
];

// The standard security handler, revision 2 (ISO 32000-1, 7.6.3).
const PADDING = Buffer.from(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
  'hex',
);
const ALL_PERMISSIONS = Buffer.from([0xfc, 0xff, 0xff, 0xff]);
const FILE_ID = Buffer.alloc(16, 1);

const md5 = (...parts) => createHash('md5').update(Buffer.concat(parts)).digest();
const padded = (password) => Buffer.concat([Buffer.from(password), PADDING]).subarray(0, 32);

// Node's OpenSSL no longer offers RC4.
function rc4(key, data) {
  const state = Array.from({ length: 256 }, (_, index) => index);
  const swap = (a, b) => ([state[a], state[b]] = [state[b], state[a]]);
  for (let i = 0, j = 0; i < 256; i += 1) swap(i, (j = (j + state[i] + key[i % key.length]) & 255));
  let j = 0;
  return data.map((byte, index) => {
    const i = (index + 1) & 255;
    swap(i, (j = (j + state[i]) & 255));
    return byte ^ state[(state[i] + state[j]) & 255];
  });
}

function lock(password, ownerPassword) {
  const owner = rc4(md5(padded(ownerPassword)).subarray(0, 5), padded(password));
  const key = md5(padded(password), owner, ALL_PERMISSIONS, FILE_ID).subarray(0, 5);
  const hex = (bytes) => `<${bytes.toString('hex')}>`;
  return {
    trailer: `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${hex(owner)} /U ${hex(rc4(key, PADDING))} >> /ID [${hex(FILE_ID)} ${hex(FILE_ID)}]`,
    encrypt(id, text) {
      const objectKey = md5(key, Buffer.from([id & 255, id >> 8, 0, 0, 0])).subarray(0, 10);
      return rc4(objectKey, Buffer.from(text)).toString('latin1');
    },
  };
}

function pageDrawing(index, seed) {
  const colour = PDF_PAGE_COLOURS[index % 3].map((part) => part / 255).join(' ');
  const lines = Array.from(
    { length: 36 },
    (_, line) =>
      `(Clause ${line + 1} of sample ${seed}: the rent is due on the first day of each period.) '`,
  );
  return `${colour} rg 0 642 595 200 re f 0 g BT /F1 32 Tf 50 590 Td (Page ${index + 1}) Tj /F1 11 Tf 14 TL 0 -10 Td ${lines.join(' ')} ET`;
}

/**
 * An A4 PDF with a coloured band and some text on each page. `password` locks it, `ownerPassword`
 * alone leaves it open to read, and `script` is JavaScript that asks to run when it is opened.
 */
export function makePdf({
  pages = 1,
  seed = 0,
  password = '',
  ownerPassword = password,
  script,
} = {}) {
  const locked = ownerPassword ? lock(password, ownerPassword) : null;
  const pageIds = Array.from({ length: pages }, (_, index) => 4 + index * 2);
  const action = script
    ? `/OpenAction << /S /JavaScript /JS <${Buffer.from(script).toString('hex')}> >>`
    : '';
  const objects = [
    `<< /Type /Catalog /Pages 2 0 R ${action} >>`,
    `<< /Type /Pages /Count ${pages} /Kids [${pageIds.map((id) => `${id} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pageIds.flatMap((id, index) => {
      const drawing = pageDrawing(index, seed);
      const stream = locked ? locked.encrypt(id + 1, drawing) : drawing;
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 3 0 R >> >> /Contents ${id + 1} 0 R >>`,
        `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
      ];
    }),
  ];

  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${locked?.trailer ?? ''} >>`;
  return Buffer.from(`${body}${table}${trailer}\nstartxref\n${body.length}\n%%EOF\n`, 'latin1');
}
