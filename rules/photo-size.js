// 1,600 pixels across a sheet of A4 is about 190 dpi, at which small print stays readable.
const SHORT_SIDE = 1600;
// Android refuses to draw a bitmap of more than 100 MB.
const LONG_SIDE = 15_000;

/** The size that a photo is kept at. Going by the short side, a long screenshot keeps its width. */
export function keptPhotoSize({ width, height }, shortSide = SHORT_SIDE) {
  const scale = Math.min(
    1,
    shortSide / Math.min(width, height),
    LONG_SIDE / Math.max(width, height),
  );
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
