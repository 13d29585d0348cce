import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createWorkshop } from '../src/files/workshop.js';
import { typed } from '../src/pdf/phrases.js';
import { readPdf } from './support/read-pdf.js';

const workshop = createWorkshop();
after(() => workshop.close());

const unit = { name: 'A-12', buildingName: 'برج النخيل', city: 'الرياض', type: 'apartment' };
const monthly = (months) =>
  Array.from({ length: months }, (_, index) => ({
    seq: index + 1,
    month: index + 1,
    amount: 5_000_00,
  }));

const offer = {
  locale: 'en',
  issuedOn: '2024-12-02',
  landlordName: 'Abdullah Alqahtani',
  prospectName: 'Sara Alharbi',
  unit,
  proposedRent: 60_000_00,
  frequency: 'monthly',
  durationMonths: 3,
  validUntil: '2025-01-01',
  installments: monthly(3),
};

const voucher = {
  locale: 'en',
  type: 'receipt_voucher',
  number: 'RV-000012',
  issueDate: '2025-01-03',
  amount: 15_000_00,
  landlordName: 'Abdullah Alqahtani',
  tenantName: 'Sara Alharbi',
  unit,
  lines: [],
  installment: { seq: 2, dueDate: '2025-01-01' },
  paidOn: '2025-01-02',
  method: 'bank_transfer',
  voidedOn: null,
};

function assertHolds(page, ...phrases) {
  for (const phrase of phrases) assert.ok(page.includes(phrase), `"${phrase}" is not in: ${page}`);
}

// On a right-to-left page PDFium gives the words in the reverse of their printed order.
const assertHoldsWords = (page, ...phrases) =>
  assertHolds(page, ...phrases.join(' ').split(/[ -]/));

test('an offer states its parties, terms, payments and validity, and that it is no contract', async () => {
  const pages = await readPdf(await workshop.drawOffer(offer));
  assert.equal(pages.length, 1);
  assertHolds(
    pages[0],
    'Abdullah Alqahtani',
    'Sara Alharbi',
    'A-12',
    'SAR 60,000.00',
    'Sixty thousand Saudi riyals only',
    '3 months',
    'Start of month 3',
    'SAR 15,000.00',
    '1 Jan 2025',
    '1 Rajab 1446 AH',
    'not a contract',
  );
});

test('markup in a name is printed as typed', async () => {
  const prospectName = '#panic("x") *a* <b>';
  const [page] = await readPdf(await workshop.drawOffer({ ...offer, prospectName }));
  assertHolds(page, prospectName);
});

test('figures keep their order in an Arabic offer', async () => {
  const [page] = await readPdf(await workshop.drawOffer({ ...offer, locale: 'ar' }));
  assertHolds(page, '60,000.00', '2025', '1446');
  assert.doesNotMatch(page, /Rental offer/);
});

test('a long table runs on, under its own heading', async () => {
  const long = { ...offer, durationMonths: 600, installments: monthly(600) };
  const pages = await readPdf(await workshop.drawOffer(long));
  assert.equal(pages.join(' ').match(/Start of month/g).length, 600);
  assertHolds(pages.at(-1), 'Installment Due Amount', 'SAR 3,000,000.00');
});

test('a voucher holds its number, parties, amount, purpose and method', async () => {
  const [page] = await readPdf(await workshop.drawDocument(voucher));
  assertHoldsWords(
    page,
    'RV-000012',
    'Sara Alharbi',
    'Abdullah Alqahtani',
    '15,000.00',
    'Fifteen thousand Saudi riyals only',
    'Rent installment 2',
    'Bank transfer',
    'not a tax invoice',
  );
  assert.doesNotMatch(page, /Void/);
});

test('a voided voucher says so', async () => {
  const [page] = await readPdf(await workshop.drawDocument({ ...voucher, voidedOn: '2025-02-01' }));
  assertHoldsWords(page, 'ملغى', 'Void since 1 Feb 2025');
});

for (const type of ['invoice', 'receipt_voucher', 'payment_voucher']) {
  test(`an Arabic ${type} with no lease or names has no empty rows and no English`, async () => {
    const bare = { landlordName: null, tenantName: null, unit: null, installment: null };
    const [page] = await readPdf(
      await workshop.drawDocument({ ...voucher, ...bare, type, locale: 'ar' }),
    );
    assert.doesNotMatch(page, /[a-z—]/);
  });
}

test('emoji are left out of print, and a name of nothing else becomes a dash', () => {
  assert.equal(typed('Noor® 👨‍👩‍👧 🇸🇦 Co'), '\u2068Noor® Co\u2069');
  assert.equal(typed('👍🏽'), '—');
});

test('a sample receipt is a photo that an upload would accept', async () => {
  const receipt = await workshop.drawSampleReceipt({
    amount: 15_000_00,
    paidOn: '2025-01-02',
    payerName: 'سارة',
    payeeName: 'عبدالله',
    reference: 'FT1',
  });
  assert.equal((await workshop.inspect(receipt)).contentType, 'image/jpeg');
});
