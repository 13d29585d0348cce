// The two sizes in which a stored file is shown inside a screen.
import { keptPhotoSize } from '../../../../rules/photo-size.js';

// An area and not a side, so that a long screenshot weighs the same as a square photo.
const THUMB_PIXELS = 200 * 200;
const PHONE_WIDTH = 1080;

const SIZES = {
  thumb: {
    scaleOf: ({ width, height }) => Math.sqrt(THUMB_PIXELS / (width * height)),
    quality: 60,
  },
  page: { scaleOf: ({ width }) => PHONE_WIDTH / width, quality: 72 },
};

/** The pixel size of a picture, in the proportions of what it shows. */
export function pictureSize(shown, size, mostScale = Infinity) {
  const scale = Math.min(mostScale, SIZES[size].scaleOf(shown));
  return keptPhotoSize({ width: shown.width * scale, height: shown.height * scale });
}

// Table 3 is mozjpeg's own. It gives most of that encoder's saving in a fraction of its time.
export const encodePicture = (image, size) =>
  image.jpeg({ quality: SIZES[size].quality, quantisationTable: 3 }).toBuffer();
