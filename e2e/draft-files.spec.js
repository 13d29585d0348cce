import { makePdf } from '../backend/test/support/sample-files.js';
import { button, openTab } from './support/controls.js';
import { attachFile, filesKept } from './support/files.js';
import { expect, see, test } from './support/fixtures.js';

// More than a tab's own storage holds.
const LARGE_PDF = Buffer.concat([makePdf(), Buffer.alloc(4_000_000, '\n'), makePdf()]);

async function startDraft({ openApp, seed, server }, bytes, options) {
  const { tenant, installments } = await seed.tenancy();
  const page = await openApp(tenant, options);
  await page.goto(`${server.url}/app/tenant/installments/${installments[0].id}/confirm`);
  await attachFile(page, bytes, { name: 'حوالة' });
  const kept = () => page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));
  await expect.poll(kept).toMatch(/receiptPath\W+local-/);
  return { page, tenant };
}

async function sentReceipt(page, { api }) {
  await button(page, 'إرسال للمراجعة').click();
  await see(page, 'بانتظار مراجعة المؤجر');
  const [{ receiptPath }] = (await api.get('/confirmations')).items;
  return api.get(`/files/${receiptPath}`, { responseType: 'arraybuffer' });
}

test('a draft’s receipt outlives its tab, until it is sent', async ({ openApp, seed, server }) => {
  const { page, tenant } = await startDraft({ openApp, seed, server }, LARGE_PDF, {
    lasting: true,
  });
  const next = await page.context().newPage();
  const address = page.url();
  await page.close();
  await next.goto(address);
  expect(LARGE_PDF.equals(await sentReceipt(next, tenant))).toBe(true);
  await expect.poll(() => filesKept(next)).toBe(0);
});

test('a sign-out takes a draft’s receipt out of the browser', async ({ openApp, seed, server }) => {
  const { page } = await startDraft({ openApp, seed, server }, makePdf(), { lasting: true });
  expect(await filesKept(page)).toBe(1);
  await page.goto(server.url);
  await openTab(page, 'حسابي');
  await button(page, /تسجيل الخروج/).click();
  await button(page.getByRole('dialog'), 'تسجيل الخروج').click();
  await expect.poll(() => filesKept(page)).toBe(0);
});

test('on a shared device it survives a reload, but stays in its tab', async ({
  openApp,
  seed,
  server,
}) => {
  const { page, tenant } = await startDraft({ openApp, seed, server }, makePdf(), {
    lasting: false,
  });
  await page.reload();
  expect(await filesKept(page)).toBe(0);
  expect(makePdf().equals(await sentReceipt(page, tenant))).toBe(true);
});
