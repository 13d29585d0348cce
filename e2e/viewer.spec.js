import { readFile } from 'node:fs/promises';
import { makePdf, makePhoto, PDF_PAGE_COLOURS } from '../backend/test/support/sample-files.js';
import { openViewer, pageCanvas, paintedColour } from './support/files.js';
import { expect, expectAccessible, shown, test as base } from './support/fixtures.js';

const test = base.extend({
  /** Uploads a file as a landlord and opens it. `prepare(page)` runs just before. */
  view: ({ openApp, seed }, use) =>
    use(async (bytes, { prepare, ...options } = {}) => {
      const landlord = await seed.landlord();
      const url = `/files/${await seed.upload(landlord, bytes)}`;
      const page = await openApp(landlord, options);
      await prepare?.(page);
      await openViewer(page, { url, title: 'عرض إيجار', fileName: 'عرض إيجار شقة 12' });
      return page;
    }),
});

const press = (page, name) => page.getByRole('button', { name }).click();
const bandOf = (page, number) => paintedColour(page, number, 0.5, 0.1);
const drawnWidth = (page, number) => pageCanvas(page, number).evaluate(({ width }) => width);

/** Two fingers around the middle of the screen, from one distance apart to another. */
async function pinch(page, from, to) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, apart) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: apart
        ? [-1, 1].map((side, id) => ({ id, x: 195 + (side * apart) / 2, y: 420 }))
        : [],
    });
  await touch('touchStart', from);
  for (let step = 1; step <= 10; step += 1)
    await touch('touchMove', from + ((to - from) * step) / 10);
  await touch('touchEnd');
}

test('a long PDF paints the pages near the screen, jumps, zooms sharply and downloads', async ({
  view,
}) => {
  const pdf = makePdf({ pages: 120 });
  const page = await view(pdf);
  expect(await bandOf(page, 1)).toEqual(PDF_PAGE_COLOURS[0]);
  expect(await bandOf(page, 2)).toEqual(PDF_PAGE_COLOURS[1]);
  await expectAccessible(page);

  await press(page, 'صفحة 1 من 120');
  await page.getByLabel('رقم الصفحة').fill('٦٠');
  await press(page, 'انتقال');
  expect(await bandOf(page, 60)).toEqual(PDF_PAGE_COLOURS[2]);
  await expect(pageCanvas(page, 60)).toBeInViewport({ ratio: 0.99 });
  expect(await page.locator('[data-page]').count()).toBeLessThanOrEqual(5);

  const fitted = await drawnWidth(page, 60);
  await press(page, 'تكبير');
  await expect.poll(() => drawnWidth(page, 60)).toBe(Math.round(fitted * 1.5));
  await expect(shown(page, 'صفحة 60 من 120')).toBeVisible();
  await expect(pageCanvas(page, 60)).toBeInViewport({ ratio: 0.5 });

  await page.getByRole('document', { name: 'عرض إيجار' }).press('End');
  await expect(shown(page, 'صفحة 120 من 120')).toBeVisible();
  expect(await bandOf(page, 120)).toEqual(PDF_PAGE_COLOURS[2]);

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'مشاركة')]);
  expect(download.suggestedFilename()).toBe('عرض إيجار شقة 12.pdf');
  expect(pdf.equals(await readFile(await download.path()))).toBe(true);
});

test('a PDF pinches, and its script does not run', async ({ view }) => {
  const dialogs = [];
  const prepare = (page) => page.on('dialog', (dialog) => dialogs.push(dialog.message()));
  const page = await view(makePdf({ script: 'app.alert("ran")' }), { prepare, hasTouch: true });
  expect(await bandOf(page, 1)).toEqual(PDF_PAGE_COLOURS[0]);
  const fitted = await drawnWidth(page, 1);
  await pinch(page, 100, 250);
  await expect.poll(() => drawnWidth(page, 1)).toBeGreaterThan(fitted * 2);
  expect(dialogs).toEqual([]);
});

for (const [part, address] of [
  ['the file', '**/files/*'],
  ['pdf.js', '**/pdfjs/pdf.min.mjs*'],
  ['its worker', '**/pdfjs/pdf.worker.min.mjs'],
]) {
  test(`when ${part} fails to arrive, there is a message and a retry`, async ({ view }) => {
    const prepare = (page) =>
      page.context().route(address, (route) => route.fulfill({ status: 500 }));
    const page = await view(makePdf(), { prepare });
    await expect(shown(page, 'تعذّر فتح الملف')).toBeVisible();
    await page.context().unroute(address);
    await press(page, 'إعادة المحاولة');
    expect(await bandOf(page, 1)).toEqual(PDF_PAGE_COLOURS[0]);
  });
}

test('a photo fits upright, pinches, zooms by double tap and turns', async ({ view }) => {
  const page = await view(await makePhoto({ orientation: 6 }), { hasTouch: true });
  async function size() {
    const { width, height } = await page.getByTestId('photo').boundingBox();
    return [width, height].map(Math.round);
  }
  await expect.poll(size).toEqual([390, 520]);
  await expectAccessible(page);

  await pinch(page, 100, 300);
  await expect.poll(async () => (await size())[0]).toBeGreaterThan(700);
  await page.mouse.dblclick(195, 420);
  await expect.poll(size).toEqual([390, 520]);
  await press(page, 'تكبير');
  await expect.poll(size).toEqual([585, 780]);
  await press(page, 'تدوير');
  await expect.poll(async () => (await size())[1]).toBeLessThan(300);
});
