import sharp from 'sharp';
import { limits } from '../../../../rules/limits.js';
import { keptPhotoSize } from '../../../../rules/photo-size.js';
import { encodePicture, pictureSize } from './pictures.js';

// No upload is ever opened twice.
sharp.cache(false);

const SMALL_PIXELS = 8_000_000;

export const hasTooManyPixels = ({ width, height }) => width * height > limits.imagePixels;

export const shrunk = (image, uprightSize) =>
  image.resize({ ...keptPhotoSize(uprightSize), fit: 'fill' }).flatten({ background: 'white' });

/** An sRGB JPEG, which every phone and browser shows. sharp writes no metadata unless asked. */
export const toStoredPhoto = async (image) => ({
  bytes: await image.jpeg({ quality: 84 }).toBuffer(),
  contentType: 'image/jpeg',
});

// Some phones write JPEGs that draw harmless warnings, so only errors count as damage.
const open = (bytes, failOn = 'error') => sharp(bytes, { failOn, limitInputPixels: false });

/** Whether a quarter or more is the grey or the black with which a decoder fills missing rows. */
async function lacksMuch(bytes) {
  const rows = await open(bytes, 'none').resize(8, 64, { fit: 'fill' }).raw().toBuffer();
  const lastQuarter = rows.subarray(rows.length * 0.75);
  return [0, 128].some((fill) => lastQuarter.every((value) => Math.abs(value - fill) <= 2));
}

export async function storePhoto(bytes) {
  const { autoOrient: uprightSize } = await open(bytes).metadata();
  // Left to itself, sharp keeps a 16-bit picture, such as an iPhone's screenshot, in P3.
  const store = (image) =>
    toStoredPhoto(shrunk(image.autoOrient().pipelineColourspace('srgb'), uprightSize));
  try {
    return await store(open(bytes));
  } catch (error) {
    // Browsers show a photo that lacks its last bytes.
    if (await lacksMuch(bytes)) throw error;
    return store(open(bytes, 'none'));
  }
}

export async function inspect(bytes) {
  const header = await open(bytes).metadata();
  if (hasTooManyPixels(header)) return { refusal: 'image_pixels' };
  const isDecodedWhole = header.isProgressive || header.format === 'heif';
  if (isDecodedWhole && header.width * header.height > SMALL_PIXELS) return { needsRoom: true };
  return storePhoto(bytes);
}

export async function drawPicture({ bytes, size }) {
  const image = sharp(bytes);
  image.resize({ ...pictureSize(await image.metadata(), size, 1), fit: 'fill' });
  const picture = await encodePicture(image, size);
  return picture.length < bytes.length ? picture : bytes;
}

/** Loading this module is the whole of the work. */
export function wake() {}
