import { limits } from 'rental-lease-management/rules/limits';
import { keptPhotoSize } from 'rental-lease-management/rules/photo-size';
import { discard, examine } from './disk';
import { decodePhoto } from './photoCodec';

const TARGET_BYTES = 600_000;

// Quality gives way before size does, and the short side never goes under a phone screen's width.
const STEPS = [
  { quality: 0.8 },
  { quality: 0.65 },
  { quality: 0.5 },
  { quality: 0.5, shortSide: 1280 },
  { quality: 0.4, shortSide: 1080 },
];

// These may be transparent, which Android turns black in a JPEG. The server lays them on white.
const isScreenshot = ({ type, size }, photo) =>
  ['image/png', 'image/webp'].includes(type) &&
  size <= limits.fileBytes &&
  keptPhotoSize(photo).width === photo.width;

async function smallestNeeded(photo) {
  for (const step of STEPS) {
    const uri = await photo.toJpeg(keptPhotoSize(photo, step.shortSide), step.quality);
    const { size } = await examine(uri);
    if (size <= TARGET_BYTES || step === STEPS.at(-1)) return { uri, size, type: 'image/jpeg' };
    discard(uri);
  }
}

/** `{uri, size, type}` of what to send: a small JPEG, or the photo itself where that is better. */
export async function shrinkPhoto(original) {
  if (original.size <= TARGET_BYTES && original.type !== 'image/heif') return original;
  let photo;
  try {
    photo = await decodePhoto(original.uri);
    return isScreenshot(original, photo) ? original : await smallestNeeded(photo);
  } catch {
    // Most browsers and older phones can't decode HEIC. The server can, or else says what is wrong.
    return original;
  } finally {
    photo?.release();
  }
}
