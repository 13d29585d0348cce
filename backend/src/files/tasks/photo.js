import sharp from 'sharp';
import { limits } from '../../../../rules/limits.js';
import { keptPhotoSize } from '../../../../rules/photo-size.js';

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

/** Loading this module is the whole of the work. */
export function wake() {}
