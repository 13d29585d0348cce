import sharp from 'sharp';
import { limits } from '../../../../rules/limits.js';
import { keptPhotoSize } from '../../../../rules/photo-size.js';
import { encodePicture, pictureSize } from './pictures.js';

// No upload is ever opened twice.
sharp.cache(false);

export const hasTooManyPixels = ({ width, height }) => width * height > limits.imagePixels;

/** An sRGB JPEG, which every phone and browser shows. sharp writes no metadata unless asked. */
export async function toStoredPhoto(image, uprightSize) {
  const bytes = await image
    .resize({ ...keptPhotoSize(uprightSize), fit: 'fill' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 84 })
    .toBuffer();
  return { bytes, contentType: 'image/jpeg' };
}

export async function inspect(bytes) {
  // Some phones write JPEGs that draw harmless warnings, so only errors count as damage.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { autoOrient: uprightSize } = await image.metadata();
  if (hasTooManyPixels(uprightSize)) return { refusal: 'image_pixels' };
  return toStoredPhoto(image, uprightSize);
}

export async function drawPicture({ bytes, size }) {
  const image = sharp(bytes);
  image.resize({ ...pictureSize(await image.metadata(), size, 1), fit: 'fill' });
  const picture = await encodePicture(image, size);
  return picture.length < bytes.length ? picture : bytes;
}

/** Loading this module is the whole of the work. */
export function wake() {}
