import { makePhoto } from '../backend/test/support/sample-files.js';
import { addDays, todayInRiyadh } from '../rules/dates.js';
import { termEnd } from '../rules/schedule.js';
import { button, openTab, scrollTo, visit } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const unitRow = (page, number) => button(page, new RegExp(`^\u2068?شقة ${number}(?!\\d)`));

/** Units 1 to `count`, which the list shows in that order. */
async function withUnits(seed, count) {
  const landlord = await seed.landlord();
  const units = [];
  for (let number = 1; number <= count; number += 1) {
    units.push({ number, ...(await seed.unit(landlord, { name: `شقة ${number}` })) });
  }
  return { landlord, units, first: units[0], last: units.at(-1) };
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

  await landlord.api.patch(`/units/${first.id}`, { type: 'villa' });
  const fetched = [];
  page.on('response', (response) => {
    const { pathname, searchParams } = new URL(response.url());
    if (pathname === '/units') fetched.push(searchParams.has('cursor') ? 'later' : 'first');
  });
  await button(page, 'رجوع').click();
  await expect.poll(() => fetched).toEqual(['later']);
  await expect(unitRow(page, last.number)).toBeInViewport();

  await scrollTo(page, unitRow(page, first.number).filter({ hasText: 'فيلا' }), -4000);
  expect(fetched.filter((name) => name === 'first')).toHaveLength(1);
});

/** The API's requests from now on, without pictures and the inbox's poll. */
function watchRequests(page) {
  const asked = [];
  page.on('request', (request) => {
    const { protocol, pathname } = new URL(request.url());
    const name = `${request.method()} ${pathname.replace(/[\da-f-]{36}/, ':id')}`;
    if (protocol === 'http:' && !/^\/(files|icon|notifications)/.test(pathname)) asked.push(name);
  });
  return asked;
}

// Three pages. More of them would add no request.
const ROWS = 130;

/** Overdue leases that owe 1,001, 1,002 and so on. */
async function withLeases(seed) {
  const { landlord, units } = await withUnits(seed, ROWS);
  const tenant = await seed.tenant();
  const leases = [];
  for (const { id: unitId, number } of units) {
    const startDate = addDays(todayInRiyadh(), number - ROWS - 1);
    leases.push(
      await landlord.api.post('/leases', {
        unitId,
        tenantPhone: tenant.phone,
        startDate,
        endDate: termEnd(startDate, 12),
        rentAmount: String(1000 + number),
        frequency: 'annual',
      }),
    );
  }
  return { landlord, tenant, leases };
}

const figure = (number) => new RegExp(`${(1000 + number).toLocaleString('en')}\\.00`);

test('Arrears pages only when scrolled, and coming back costs one request', async ({
  openApp,
  seed,
}) => {
  const { landlord, leases } = await withLeases(seed);
  const page = await openApp(landlord);
  await visit(page, 'landlord/arrears');
  await expect(button(page, figure(1))).toBeVisible();
  const paged = watchRequests(page);
  // The next page arrives while the spinner at the end is in view, which a browser would follow.
  const held = new Promise((resolve) => page.route(/\/arrears\?.*cursor/, resolve, { times: 1 }));
  await scrollTo(page, button(page, figure(50)));
  await scrollTo(page, page.getByRole('progressbar'));
  await (await held).continue();
  await expect(button(page, figure(60))).toBeAttached();
  await expect(button(page, figure(50))).toBeInViewport();
  expect(paged).toEqual(['GET /arrears']);

  async function openAndReturn(number, meanwhile) {
    await button(page, figure(number)).click();
    await expect(button(page, /الدفعة 1/)).toBeVisible();
    await meanwhile?.();
    paged.length = 0;
    await Promise.all([page.waitForResponse(/\/arrears/), button(page, 'رجوع').click()]);
    await expect(button(page, figure(number))).toBeInViewport();
  }

  // Rows 50 and 51 are on two pages.
  await button(page, figure(51)).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await openAndReturn(50, () =>
    landlord.api.patch(`/leases/${leases[50].id}`, { rentAmount: '1951' }),
  );
  await expect(button(page, figure(951))).toBeInViewport();
  expect(paged).toEqual(['GET /arrears']);

  await scrollTo(page, button(page, figure(ROWS)));
  await openAndReturn(ROWS);
  expect(paged).toEqual(['GET /arrears']);
});

test('an approval deep in the queue costs five requests, and leaves no stale figure', async ({
  openApp,
  seed,
}) => {
  const { landlord, tenant, leases } = await withLeases(seed);
  for (const [index, { id }] of leases.entries()) {
    const { items } = await tenant.api.get(`/installments?leaseId=${id}`);
    const receiptPath = await seed.upload(
      tenant,
      await makePhoto({ width: 100 + index, height: 100 }),
    );
    await seed.confirmation(tenant, items[0], { receiptPath });
  }
  const page = await openApp(landlord);
  await openTab(page, /^المراجعة/);
  await scrollTo(page, button(page, figure(ROWS)));
  const seen = () => page.waitForResponse(/\/seen$/);
  await Promise.all([seen(), button(page, figure(ROWS - 1)).click()]);
  await button(page, 'اعتماد').click();

  const asked = watchRequests(page);
  await Promise.all([seen(), button(page, 'تأكيد الاعتماد').click()]);
  await expect(button(page, 'اعتماد')).toBeEnabled();
  expect(asked.toSorted()).toEqual([
    'GET /confirmations',
    'GET /confirmations/:id',
    'GET /home',
    'PATCH /confirmations/:id',
    'POST /confirmations/:id/seen',
  ]);

  await button(page, 'رجوع').click();
  await expect(page.getByRole('tab', { name: `المراجعة (${ROWS - 1})` })).toBeVisible();
  await expect(button(page, figure(ROWS))).toBeInViewport();
  await expect(button(page, figure(ROWS - 1))).toHaveCount(0);
});
