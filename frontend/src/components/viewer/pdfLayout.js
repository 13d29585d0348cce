// A place in a PDF is a page's index plus the fraction of that page that lies above it: 2.5 is the
// middle of the third page. It means the same at every zoom.

export const MAX_ZOOM = 4;
export const PAGE_GAP = 8;

/** Where each page starts and, last, where they all end. `shapes` are heights over widths. */
export function pageTops(shapes, pageWidth) {
  const tops = [0];
  for (const shape of shapes) tops.push(tops.at(-1) + Math.round(shape * pageWidth) + PAGE_GAP);
  return tops;
}

export function pageAt(tops, offset) {
  const next = tops.findIndex((top) => top > offset);
  return next === -1 ? tops.length - 2 : Math.max(next - 1, 0);
}

export function placeAt(tops, offset) {
  const index = pageAt(tops, offset);
  return index + (offset - tops[index]) / (tops[index + 1] - tops[index]);
}

export function offsetOf(tops, place) {
  const index = Math.min(Math.floor(place), tops.length - 2);
  return tops[index] + (place - index) * (tops[index + 1] - tops[index]);
}
