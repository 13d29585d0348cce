import { makePhoto } from '../../backend/test/support/sample-files.js';
import { button, openTab, visit } from './controls.js';
import { attachFile } from './files.js';
import { expect, see, shown } from './fixtures.js';

export const AMOUNT = 'المبلغ المسدد';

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

export const openSchedule = (page, lease, role = 'tenant') =>
  visit(page, `${role}/leases/${lease.id}/schedule`);

/** From any of the tenant's tabs, opens the form of the oldest installment to pay. */
export async function openConfirmation(page) {
  await openTab(page, 'السداد');
  await button(page, 'تأكيد السداد').click();
}

export async function attachReceipt(page) {
  await attachFile(page, await makePhoto(), { from: 'library' });
  await expect(button(page, /^إزالة/)).toBeVisible();
}

export async function fillConfirmation(page, { amount, note } = {}) {
  await openConfirmation(page);
  if (amount) await field(page, AMOUNT).fill(amount);
  if (note) await field(page, 'ملاحظة').fill(note);
  await attachReceipt(page);
}

export async function sendConfirmation(page) {
  await button(page, 'إرسال للمراجعة').click();
  await see(page, 'بانتظار مراجعة المؤجر');
}

/** From any of the landlord's tabs, opens the oldest receipt that waits. */
export async function openReview(page) {
  await openTab(page, 'المراجعة');
  await button(page, /هـ.*ر\.س/)
    .first()
    .click();
}

export async function approve(page, choice = 'تأكيد الاعتماد') {
  await button(page, 'اعتماد').click();
  await button(page, choice).click();
}

export const paymentsOf = async (person) => (await person.api.get('/confirmations')).items;

export const noticeKinds = async (person) =>
  (await person.api.get('/notifications')).items.map(({ kind }) => kind);

/** A second lease of the same two people over the same year: 36,000, paid quarterly. */
export async function secondLease(seed, { landlord, tenant, lease: { startDate, endDate } }) {
  const unit = await seed.unit(landlord, { name: 'شقة 5' });
  const terms = { startDate, endDate, rentAmount: '36000', frequency: 'quarterly' };
  const lease = await landlord.api.post('/leases', {
    unitId: unit.id,
    tenantPhone: tenant.phone,
    ...terms,
  });
  return { lease, installments: (await tenant.api.get(`/installments?leaseId=${lease.id}`)).items };
}
