import { expect } from '@playwright/test';

const BUTTONS = {
  file: /^(ملف|(اختيار|استبدال) ملف PDF|File|Choose a PDF|Replace the PDF)$/,
  library: /^(الصور|Photos)$/,
};

/** Picks one file, or an array of them, in the attachment field: `from` a file or the library. */
export async function attachFile(page, bytes, { name = 'إيصال ١', from = 'file' } = {}) {
  // The library gives only what is labelled as a picture. The app goes by the content.
  const mimeType = from === 'library' ? 'image/jpeg' : 'application/octet-stream';
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: BUTTONS[from] }).click();
  await (await chooser).setFiles([bytes].flat().map((buffer) => ({ name, mimeType, buffer })));
}

export const pageCanvas = (page, number) =>
  page.locator(`[data-page="${number}"] canvas`).filter({ visible: true });

/** `[red, green, blue]` of a PDF's page once it is drawn. `x` and `y` are fractions of its size. */
export async function paintedColour(page, number, x, y) {
  await expect(pageCanvas(page, number)).toBeVisible();
  return pageCanvas(page, number).evaluate(
    (canvas, at) => {
      const pixel = canvas
        .getContext('2d')
        .getImageData(canvas.width * at.x, canvas.height * at.y, 1, 1);
      return [...pixel.data.slice(0, 3)];
    },
    { x, y },
  );
}

/** Opens the viewer directly. It has no address, so this borrows the navigator from React. */
export async function openViewer(page, params) {
  await page
    .getByRole('heading')
    .first()
    .evaluate((heading, routeParams) => {
      let fiber = heading[Object.keys(heading).find((key) => key.startsWith('__reactFiber'))];
      while (!fiber.memoizedProps?.navigation) fiber = fiber.return;
      fiber.memoizedProps.navigation.navigate('Viewer', routeParams);
    }, params);
}

/** How many files the browser's own database holds. */
export const filesKept = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const [known] = await indexedDB.databases();
    if (!known) return 0;
    const database = await resultOf(indexedDB.open(known.name));
    const [store] = database.objectStoreNames;
    return resultOf(database.transaction(store).objectStore(store).count());
  });
