// Steps that the journeys of units, leases and offers share.
import { button } from './controls.js';

export const input = (page, label) =>
  page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .and(page.locator('input:not([aria-hidden="true"] *)'));

export const confirmWith = (page, name) => button(page.getByRole('dialog'), name).click();

export const tableRows = (page, name) => page.getByRole('list', { name }).getByRole('listitem');

export async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) await input(page, label).fill(value);
}

/** Opens the seed's usual unit, on one of its tabs. */
export async function openUnit(page, tab = 'العقود') {
  await page.getByRole('tab', { name: 'الوحدات' }).click();
  await button(page, /شقة 12/).click();
  await page.getByRole('tab', { name: tab }).click();
}

export async function openContract(page) {
  await openUnit(page);
  await button(page, /الإيجار السنوي/).click();
}

export async function openNewLease(page) {
  await openUnit(page);
  await button(page, 'عقد جديد').click();
}
