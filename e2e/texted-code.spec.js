import { startServer } from '../backend/test/support/server.js';
import { test as base, expect } from './support/fixtures.js';
import { newPhone } from './support/seed.js';

// Random codes and send limits, which the stand-in doesn't have.
const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies.
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
});

test('asking twice within a minute leads on to the code already sent', async ({
  openApp,
  server,
}) => {
  const phone = newPhone();
  const page = await openApp();
  await page.getByLabel('رقم الجوال').fill(phone);
  await page.getByRole('button', { name: 'إرسال الرمز' }).click();
  await page.getByRole('button', { name: 'رجوع' }).click();
  await page.getByRole('button', { name: 'إرسال الرمز', exact: true }).click();
  await page.getByLabel('الخانة 1 من الرمز').fill(server.lastCode(phone));
  await expect(page.getByLabel('الاسم الكامل')).toBeVisible();
  expect(server.messages).toHaveLength(1);
});
