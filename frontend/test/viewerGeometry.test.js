import { offsetOf, pageAt, pageTops, placeAt } from '../src/components/viewer/pdfLayout';
import {
  FITTED,
  fitScale,
  moveBy,
  openingPose,
  toggleZoom,
  turnBy,
  zoomBy,
} from '../src/components/viewer/photoPose';

const frame = { width: 300, height: 400 };
const receipt = { frame, photo: { width: 600, height: 800 } };
const screenshot = { frame, photo: { width: 1080, height: 6000 } };

test('a pinch keeps the point under the fingers in place', () => {
  expect(zoomBy(receipt, FITTED, 2, { x: 100, y: -50 })).toMatchObject({ zoom: 2, x: -100, y: 50 });
});

test('a photo can’t be dragged off its frame, or shrunk inside it', () => {
  const zoomed = zoomBy(receipt, FITTED, 2);
  const dragged = moveBy(receipt, zoomed, { x: 999, y: -999 });
  expect(dragged).toMatchObject({ x: 150, y: -200 });
  const { zoom, x, y } = zoomBy(receipt, dragged, 0.1);
  expect([zoom, Math.hypot(x, y)]).toEqual([1, 0]);
});

test('a double tap brings a long screenshot to the full width, and the next one back', () => {
  const pose = toggleZoom(screenshot, FITTED, { x: 0, y: 0 });
  expect(1080 * fitScale(screenshot, 0) * pose.zoom).toBeCloseTo(frame.width);
  expect(toggleZoom(screenshot, pose)).toEqual(FITTED);
});

test('a long screenshot opens as wide as the frame, from its top', () => {
  const { zoom, y } = openingPose(screenshot);
  const scale = fitScale(screenshot, 0) * zoom;
  expect(1080 * scale).toBeCloseTo(frame.width);
  expect(y - (6000 * scale) / 2).toBeCloseTo(-frame.height / 2);
});

test.each([1, -1, 3])('a photo turned %i quarters fits on its side', (quarters) => {
  expect(800 * fitScale(receipt, turnBy(FITTED, quarters).turns)).toBe(frame.width);
});

test('a place in a PDF of mixed pages is the same at another zoom', () => {
  const shapes = [1.5, 0.5, 1.5];
  const [fitted, zoomed] = [pageTops(shapes, 400), pageTops(shapes, 800)];
  expect([-50, 607, 608, 9999].map((offset) => pageAt(fitted, offset))).toEqual([0, 0, 1, 2]);
  expect(placeAt(fitted, 712)).toBe(1.5);
  expect(offsetOf(zoomed, 1.5)).toBe(1412);
});
