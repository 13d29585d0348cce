import { makePhoto } from '../../backend/test/support/sample-files.js';
import { button } from './controls.js';
import { attachFile } from './files.js';
import { expect, see, shown } from './fixtures.js';

export const field = (page, name) => page.getByRole('textbox', { name });

export const sheet = (page) => page.getByRole('dialog');

/** Waits for the amounts under these labels, as in `{ 'إجمالي المسدد': '15,000.00' }`. */
export async function expectFigures(page, figures) {
  for (const [label, figure] of Object.entries(figures)) {
    const box = shown(page, label, { exact: true }).first().locator('..');
    await expect(box).toHaveText(`${label}${figure} ر.س`);
  }
}

export const expectTotals = (page, paid, remaining) =>
  expectFigures(page, { 'إجمالي المسدد': paid, 'إجمالي المتبقي': remaining });

/** The tenant's schedule, fetched afresh. A reload starts the app at Home. */
export async function openSchedule(page) {
  await page.reload();
  await button(page, 'جدول الدفعات').click();
}

/** From the tenant's Home, opens the next installment and fills in its confirmation. */
export async function fillConfirmation(page, { amount, note } = {}) {
  await button(page, /^الدفعة التالية/).click();
  if (amount) await field(page, 'المبلغ المدفوع').fill(amount);
  if (note) await field(page, 'ملاحظة').fill(note);
  await attachFile(page, await makePhoto(), { from: 'library' });
  await expect(button(page, /^إزالة/)).toBeVisible();
}

export async function sendConfirmation(page) {
  await button(page, 'إرسال للمراجعة').click();
  await see(page, 'بانتظار مراجعة المؤجر');
}

/** From the landlord's Home, opens the oldest receipt that waits. */
export async function openReview(page) {
  await button(page, /^بانتظار المراجعة/).click();
  await button(page, /قيد المراجعة.*مراجعة$/)
    .first()
    .click();
}

export async function approve(page, choice = 'تأكيد الاعتماد') {
  await button(page, 'اعتماد').click();
  await button(page, choice).click();
}

export const confirmationsOf = async (person) => (await person.api.get('/confirmations')).items;

export const noticeKinds = async (person) =>
  (await person.api.get('/notifications')).items.map(({ kind }) => kind);
