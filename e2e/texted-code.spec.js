import { signUp } from '../backend/test/support/client.js';
import { startServer } from '../backend/test/support/server.js';
import { DAY, MINUTE } from '../rules/dates.js';
import { formatPhone } from '../rules/format.js';
import { button, openTab } from './support/controls.js';
import { test as base, expect, expectAccessible, see, shown } from './support/fixtures.js';
import { newPhone } from './support/seed.js';

/** The gateway delivers to this number, but never says so. */
const UNANSWERED = newPhone();

// Random codes and send limits, which the stand-in doesn't have.
const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies.
    async ({}, use) => {
      const server = await startServer({
        env: { LOG_LEVEL: 'silent' },
        sendSms(message) {
          server.messages.push(message);
          if (message.to === UNANSWERED) throw Object.assign(new Error(), { mayHaveGone: true });
        },
      });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
});

const firstBox = (page) => page.getByLabel('الخانة 1 من الرمز');

async function askForCode(page, phone, label = 'رقم الجوال') {
  await page.getByLabel(label, { exact: true }).fill(phone);
  await button(page, 'إرسال الرمز').click();
  await expect(firstBox(page)).toBeVisible();
}

test('asking twice within a minute leads on to the code already sent', async ({
  openApp,
  server,
}) => {
  const phone = newPhone();
  server.clock.set(server.clock());
  const page = await openApp();
  await askForCode(page, phone);
  await button(page, 'رجوع').click();
  await askForCode(page, phone);
  await firstBox(page).fill(server.lastCode(phone));
  await expect(page.getByLabel('الاسم الكامل')).toBeVisible();
  expect(server.messages.filter(({ to }) => to === phone)).toHaveLength(1);
});

test('after five wrong codes, Send counts down the wait and asks for no code', async ({
  openApp,
  server,
}) => {
  const phone = newPhone();
  server.clock.set(server.clock());
  const page = await openApp();
  await page.clock.install();
  await askForCode(page, phone);
  const wrong = server.lastCode(phone) === '000000' ? '000001' : '000000';
  for (const left of [4, 3, 2, 1]) {
    await firstBox(page).fill(wrong);
    await see(page, `المحاولات المتبقية: ${left}`);
    await expect(button(page, 'تحقق')).toHaveAttribute('aria-busy', 'false');
  }
  await firstBox(page).fill(wrong);
  await see(page, /انتهت المحاولات/);
  await button(page, 'إرسال الرمز').click();
  await expect(button(page, /^إرسال الرمز بعد .[01]:\d\d/)).toBeDisabled();
  await expect(firstBox(page)).toHaveCount(0);
  await expectAccessible(page);

  server.clock.advance(MINUTE);
  await page.clock.fastForward(MINUTE);
  await askForCode(page, phone);
  await firstBox(page).fill(server.lastCode(phone));
  await expect(page.getByLabel('الاسم الكامل')).toBeVisible();
});

async function meetUnusedAccount({ openApp, server }) {
  const { phone } = await signUp(server, 'tenant', { fullName: 'سارة محمد الحربي' });
  server.clock.advance(180 * DAY);
  const page = await openApp();
  await askForCode(page, phone);
  await firstBox(page).fill(server.lastCode(phone));
  await see(page, 'هل هذا حسابك؟');
  return { page, phone };
}

test('a long-unused account opens with its name', async ({ openApp, server }) => {
  const { page } = await meetUnusedAccount({ openApp, server });
  await page.getByLabel('الاسم المسجّل في الحساب').fill('نورة الحربي');
  await button(page, 'فتح حسابي').click();
  await expect(page.getByRole('alert')).toContainText('المحاولات المتبقية: 4');
  await expect(shown(page, /سارة/)).toHaveCount(0);
  await expectAccessible(page);
  await page.getByLabel('الاسم المسجّل في الحساب').fill('ساره الحربى');
  await button(page, 'فتح حسابي').click();
  await expect(page.getByRole('tab', { name: 'العقود' })).toBeVisible();
});

test("a number's new holder confirms it, with a new code if theirs ran out", async ({
  openApp,
  server,
}) => {
  const { page, phone } = await meetUnusedAccount({ openApp, server });
  async function sayItIsNew() {
    await button(page, /الرقم جديد لديّ/).click();
    await button(page, 'نعم، حساب جديد').click();
  }
  server.clock.advance(5 * MINUTE);
  await sayItIsNew();
  await see(page, /انتهت صلاحية الرمز/);

  await button(page, 'رجوع').click();
  await askForCode(page, phone);
  await firstBox(page).fill(server.lastCode(phone));
  await sayItIsNew();
  await expect(page.getByLabel('الاسم الكامل')).toHaveValue('');
});

test('a new number takes over from the old, unless it has an account', async ({
  openApp,
  server,
}) => {
  const [person, other] = [await signUp(server, 'tenant'), await signUp(server, 'tenant')];
  const { accessToken, refreshToken } = person;
  const page = await openApp({
    user: await person.get('/me'),
    tokens: { accessToken, refreshToken },
  });
  server.clock.advance(MINUTE);
  async function moveTo(phone) {
    await askForCode(page, phone, 'رقم الجوال الجديد');
    await firstBox(page).fill(server.lastCode(phone));
  }
  await openTab(page, 'حسابي');
  await button(page, /تغيير رقم الجوال/).click();
  await moveTo(other.phone);
  await see(page, /لهذا الرقم حساب آخر/);
  await expectAccessible(page);

  const phone = newPhone();
  await moveTo(phone);
  await see(page, 'تم تغيير رقم جوالك');
  await see(page, formatPhone(phone));
});

test('when the gateway may have sent the code, the app asks for it and says it may be late', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  await askForCode(page, UNANSWERED);
  await see(page, /قد تتأخر الرسالة/);
  await firstBox(page).fill(server.lastCode(UNANSWERED));
  await expect(page.getByLabel('الاسم الكامل')).toBeVisible();
});
