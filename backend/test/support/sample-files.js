import { readFileSync } from 'node:fs';
import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';

export { makePdf, PDF_PAGE_COLOURS } from './sample-pdf.js';

// The turn that undoes each EXIF orientation, so that the photo is upright once it is applied.
const STORED_TURN = { 1: 0, 3: 180, 6: 270, 8: 90 };
const RIYADH = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '24/1 42/1 0/1',
  GPSLongitudeRef: 'E',
  GPSLongitude: '46/1 43/1 0/1',
};

function printedSheet(width, height, seed) {
  const lines = Array.from({ length: 40 }, (_, index) => {
    const length = 0.3 + (((seed + 1) * 7919 * (index + 3)) % 101) / 170;
    return `<rect x="5%" y="${16 + index * 2}%" width="${length * 100}%" height="0.5%" fill="#1f2937"/>`;
  });
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="25%" height="12.5%" fill="#dc2626"/>${lines.join('')}
    </svg>`,
  );
}

/**
 * A picture of a printed sheet with a red mark in its top left corner (see `isUpright`).
 * `width` and `height` are its upright size. Equal options give equal bytes, and another `seed`
 * gives other bytes. `grainy` adds a camera's noise, which makes it as heavy as a real photo.
 */
export async function makePhoto({
  width = 600,
  height = 800,
  seed = 0,
  format = 'jpeg',
  orientation = 1,
  gps = false,
  grainy = false,
  transparent = false,
} = {}) {
  const ground = grainy
    ? { channels: 3, noise: { type: 'gaussian', mean: 225, sigma: 10 } }
    : { channels: 4, background: { r: 250, g: 250, b: 250, alpha: transparent ? 0 : 1 } };
  const { data, info } = await sharp({ create: { width, height, ...ground } })
    .composite([{ input: printedSheet(width, height, seed) }])
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: { width, height, channels: info.channels } })
    .rotate(STORED_TURN[orientation])
    .withMetadata({ orientation })
    .withExifMerge({ IFD0: { ImageDescription: `Sheet ${seed}` }, ...(gps && { IFD3: RIYADH }) })
    .toFormat(format, { quality: format === 'png' ? undefined : 92 })
    .toBuffer();
}

/**
 * A white HEIC with the same red mark: 'small' is 300 × 400 and '12mp' is 3,024 × 4,032. At 150 × 200,
 * 'second-primary' follows a blue picture, and 'p3-profile' and 'p3-named' are in Display P3. They
 * are files because sharp has no HEVC encoder.
 */
export const makeHeic = (name = 'small') =>
  readFileSync(new URL(`./heic/${name}.heic`, import.meta.url));

/** A PNG of 16-bit RGBA, from its rows as they are before compression. */
export function makeDeepPng({ width, height, rows, interlaced = false, profile }) {
  const number = (value) => Buffer.from(Uint32Array.of(value).buffer).swap32();
  const chunk = (name, ...parts) => {
    const body = Buffer.concat([Buffer.from(name), ...parts]);
    return [number(body.length - 4), body, number(crc32(body))];
  };
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    ...chunk('IHDR', number(width), number(height), Buffer.from([16, 6, 0, 0, interlaced])),
    ...(profile ? chunk('iCCP', Buffer.from('icc\0\0'), deflateSync(profile)) : []),
    ...chunk('IDAT', deflateSync(rows, { level: 1 })),
    ...chunk('IEND'),
  ]);
}

/** A light file that takes 8 bytes a pixel to decode, all at once. */
export const makeInterlacedPng = (side) =>
  makeDeepPng({
    width: side,
    height: side,
    interlaced: true,
    // The seven passes have 15 rows for each 8 of the picture, and each row starts with a byte.
    rows: Buffer.alloc(side * side * 8 + (side / 8) * 15),
  });

/** Whether the red mark is at the top left of the pixels as stored, whatever the metadata says. */
export async function isUpright(bytes) {
  const [red, green] = await sharp(bytes).resize(16, 16, { fit: 'fill' }).raw().toBuffer();
  return red > 180 && green < 90;
}
