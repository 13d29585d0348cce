import { button, openTab, scrollTo } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const unitRow = (page, number) => button(page, new RegExp(`^\u2068?شقة ${number}(?!\\d)`));

/** Units 1 to `count`, and the ids of the first and the last in the list's own order. */
async function withUnits(seed, count) {
  const landlord = await seed.landlord();
  for (let number = 1; number <= count; number += 1) {
    await seed.unit(landlord, { name: `شقة ${number}` });
  }
  const units = [];
  let cursor;
  do {
    const page = await landlord.api.get('/units', { params: { cursor } });
    units.push(...page.items.map(({ id, name }) => ({ id, number: name.split(' ')[1] })));
    cursor = page.nextCursor;
  } while (cursor);
  return { landlord, first: units[0], last: units.at(-1) };
}

test('a list draws its later rows in a browser that is never idle', async ({ openApp, seed }) => {
  const { landlord, last } = await withUnits(seed, 21);
  const page = await openApp(landlord);
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await page.reload();

  await openTab(page, 'الوحدات');
  await scrollTo(page, unitRow(page, last.number));
  await expect(unitRow(page, last.number)).toBeInViewport();
});

test('a long list refetches the page in view, and others as they come into it', async ({
  openApp,
  seed,
}) => {
  const { landlord, first, last } = await withUnits(seed, 130);
  const page = await openApp(landlord);
  await openTab(page, 'الوحدات');
  await scrollTo(page, unitRow(page, last.number));
  await unitRow(page, last.number).click();
  await expect(button(page, 'رجوع')).toBeVisible();

  await landlord.api.patch(`/units/${first.id}`, { type: 'villa', city: 'جدة' });
  const fetched = [];
  page.on('response', (response) => {
    const { pathname, searchParams } = new URL(response.url());
    if (pathname === '/units') fetched.push(searchParams.has('cursor') ? 'later' : 'first');
  });
  await button(page, 'رجوع').click();
  await expect.poll(() => fetched).toEqual(['later']);
  await expect(unitRow(page, last.number)).toBeInViewport();

  await scrollTo(page, unitRow(page, first.number).filter({ hasText: /فيلا|جدة/ }), -4000);
  expect(fetched.filter((name) => name === 'first')).toHaveLength(1);
});
