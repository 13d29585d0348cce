import { addDays, todayInRiyadh } from '../rules/dates.js';
import { button, visit } from './support/controls.js';
import { expect, shown, test } from './support/fixtures.js';

const MIXED = '12-B';

/** The texts in which a right-to-left line has turned `12-B` into `B-12`. */
function scrambledTexts() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const found = [...document.querySelectorAll('input, textarea')]
    .filter(
      (field) => field.value.startsWith('12-B') && getComputedStyle(field).direction !== 'ltr',
    )
    .map((field) => field.ariaLabel);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const placeOf = (index) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + 1);
      return range.getBoundingClientRect();
    };
    for (const { index } of node.data.matchAll(/12-B/g)) {
      const [digit, letter] = [placeOf(index), placeOf(index + 3)];
      if (digit.top === letter.top && digit.left > letter.left) found.push(node.data);
    }
  }
  return found;
}

/** One of each record, with `12-B` in every field that someone types. */
async function withMixedTexts(seed) {
  const made = await seed.tenancy({ tenantName: MIXED, terms: MIXED, paymentNote: MIXED });
  const { landlord, tenant, unit, lease, installments } = made;
  const today = todayInRiyadh();
  await landlord.api.patch(`/units/${unit.id}`, { name: MIXED, buildingName: MIXED, city: MIXED });
  await landlord.api.patch('/me', { fullName: MIXED, payTo: { accountName: MIXED, note: MIXED } });
  await tenant.api.patch('/me', { fullName: `${MIXED} x` });
  const twoLines = `First line\n${MIXED}`;
  const typed = { note: twoLines, reference: MIXED };
  const rejected = await seed.confirmation(tenant, installments[0], typed);
  const rejection = { status: 'rejected', rejectReason: twoLines };
  await landlord.api.patch(`/confirmations/${rejected.id}`, rejection);
  const waiting = await seed.confirmation(tenant, installments[1], typed);
  const fault = { category: 'ac', priority: 'low', description: `${MIXED} is leaking` };
  const request = await tenant.api.post('/requests', { unitId: unit.id, ...fault });
  await landlord.api.post(`/requests/${request.id}/comments`, { body: twoLines });
  const invoice = await landlord.api.post('/documents', {
    ...{ type: 'invoice', amount: '100', issueDate: today, leaseId: lease.id },
    ...{ number: MIXED, partyName: MIXED, description: MIXED },
  });
  const offer = await landlord.api.post('/offers', {
    ...{ unitId: unit.id, proposedRent: '60000', frequency: 'annual', durationMonths: 12 },
    ...{ validUntil: addDays(today, 7), prospectName: MIXED, terms: MIXED },
  });
  const shared = [
    ...['home', 'inbox', 'profile', 'leases', 'requests', 'installments'],
    ...['', '/schedule', '/statement', '/documents'].map((part) => `leases/${lease.id}${part}`),
    `installments/${installments[0].id}`,
    `payments/${rejected.id}`,
    `requests/${request.id}`,
    `documents/${invoice.id}`,
  ];
  const addresses = {
    tenant: [...shared, 'pay', 'new-request', `installments/${installments[0].id}/confirm`],
    landlord: [
      ...[...shared, 'units', 'review', 'documents', 'arrears', 'offers'],
      ...[`units/${unit.id}`, `review/${waiting.id}`, `offers/${offer.id}`],
      ...[
        `unit-editor?id=${unit.id}`,
        `lease-editor?id=${lease.id}`,
        `offer-editor?id=${offer.id}`,
      ],
      ...[`leases/${lease.id}/terminate`, `installments/${installments[0].id}/record`],
    ],
  };
  return { landlord, tenant, addresses };
}

for (const role of ['tenant', 'landlord']) {
  test(`what users type keeps its order on a ${role}'s screens`, async ({ openApp, seed }) => {
    test.slow();
    const made = await withMixedTexts(seed);
    const page = await openApp(made[role]);
    const scrambled = [];
    for (const address of made.addresses[role]) {
      await visit(page, `${role}/${address}`);
      const mixed = shown(page, MIXED).or(page.locator(`input[value="${MIXED}"]`));
      await expect(mixed.first(), address).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'جارٍ التحميل' })).toHaveCount(0);
      scrambled.push(...(await page.evaluate(scrambledTexts)).map((text) => `${address}: ${text}`));
    }
    expect(scrambled).toEqual([]);
  });
}

const HEADER_HEIGHT = 56;

for (const width of [360, 1400]) {
  test(`a long toast keeps to the header of a window ${width} wide`, async ({ openApp, seed }) => {
    const page = await openApp(await seed.landlord(), { viewport: { width, height: 640 } });
    await visit(page, 'landlord/unit-editor');
    await page.getByLabel('اسم الوحدة').fill('محل 3');
    await page.getByLabel('المدينة').fill('أبها');
    const loseReply = (route) => route.fetch().then(() => route.abort());
    await page.route('**/units', loseReply, { times: 1 });
    await button(page, 'حفظ الوحدة').click();
    await expect(shown(page, /تعذّر الوصول إلى الخادم/)).toBeVisible();
    await page.getByLabel('اسم الوحدة').fill('محل 4');
    await button(page, 'حفظ الوحدة').click();

    const toast = page.getByText(/وصل إرسالك السابق/).locator('..');
    await expect(toast).toBeInViewport({ ratio: 1 });
    const [box, back] = [await toast.boundingBox(), await button(page, 'رجوع').boundingBox()];
    expect(box.height).toBeLessThanOrEqual(HEADER_HEIGHT);
    expect(box.x + box.width).toBeLessThanOrEqual(back.x);
    expect(box.x + box.width / 2).toBeCloseTo(width / 2);
  });
}

test("the bell's count leaves the bell and the title in view", async ({ openApp, seed }) => {
  const page = await openApp((await seed.tenancy()).tenant, {
    viewport: { width: 360, height: 640 },
  });
  await page.route('**/home?*', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), unread: 120 } }),
  );
  await page.reload();
  const bell = button(page, /غير المقروءة: 120/);
  const count = await bell.getByText('99+').locator('..').boundingBox();
  const { x, width } = await bell.boundingBox();
  expect(count.x).toBeGreaterThanOrEqual(0);
  expect(count.x + count.width).toBeLessThanOrEqual(x + width / 2);
});

test('a refused form scrolls to the field that is wrong', async ({ openApp, seed }) => {
  const { tenant, installments } = await seed.tenancy();
  const page = await openApp(tenant, { viewport: { width: 360, height: 640 } });
  await visit(page, `tenant/installments/${installments[0].id}/confirm`);
  await button(page, 'إرسال للمراجعة').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await expect(page.getByRole('alert').first()).toBeInViewport({ ratio: 1 });
});
