import sharp from 'sharp';
import { limits } from '../../../../rules/limits.js';
import { keptPhotoSize } from '../../../../rules/photo-size.js';
import { encodePicture, pictureSize } from './pictures.js';

// Nothing of one file is of use for the next.
sharp.cache(false);

const SMALL_MIB = 32;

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
  const { autoOrient: uprightSize, space } = await open(bytes).metadata();
  function store(image) {
    // Left to itself, sharp keeps a 16-bit picture, such as an iPhone's screenshot, in P3.
    if (space === 'rgb16') image.pipelineColourspace('srgb');
    return toStoredPhoto(shrunk(image.autoOrient(), uprightSize));
  }
  try {
    return await store(open(bytes));
  } catch (error) {
    // Browsers show a photo that lacks its last bytes.
    if (await lacksMuch(bytes)) throw error;
    return store(open(bytes, 'none'));
  }
}

/** Most photos are shrunk a few rows at a time, but an interlaced one or an AVIF is held whole. */
function leastMiBToDecode({ isProgressive, format, width, height, channels, depth }) {
  if (!isProgressive && format !== 'heif') return 0;
  return (width * height * channels * (depth === 'ushort' ? 2 : 1)) / 2 ** 20;
}

export async function inspect(bytes) {
  const header = await open(bytes).metadata();
  if (hasTooManyPixels(header)) return { refusal: 'image_pixels' };
  const least = leastMiBToDecode(header);
  if (least > limits.decodingMiB) return { refusal: 'image_pixels' };
  return least > SMALL_MIB ? { needsRoom: true } : storePhoto(bytes);
}

export async function drawPicture({ bytes, size }) {
  const image = sharp(bytes);
  image.resize({ ...pictureSize(await image.metadata(), size, 1), fit: 'fill' });
  const picture = await encodePicture(image, size);
  return picture.length < bytes.length ? picture : bytes;
}

/** Loading this module is the whole of the work. */
export function wake() {}
