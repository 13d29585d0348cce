import decode from 'heic-decode';
import sharp from 'sharp';
import { hasTooManyPixels, toStoredPhoto } from './photo.js';

export async function inspect(bytes) {
  // `all` tells the size before anything is decoded. The decoder applies the rotation itself.
  const images = await decode.all({ buffer: bytes });
  try {
    if (hasTooManyPixels(images[0])) return { refusal: 'image_pixels' };
    const { data, ...size } = await images[0].decode();
    return await toStoredPhoto(sharp(data, { raw: { ...size, channels: 4 } }), size);
  } finally {
    images.dispose();
  }
}
