import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createWorkshop } from '../src/files/workshop.js';
import { typed } from '../src/pdf/phrases.js';
import { readPdf } from './support/read-pdf.js';

const workshop = createWorkshop();
after(() => workshop.close());

const unit = {
  id: 'a',
  name: 'A-12',
  buildingName: 'برج النخيل',
  city: 'الرياض',
  type: 'apartment',
};

const offer = {
  locale: 'en',
  issuedOn: '2024-12-02',
  landlordName: 'Abdullah Alqahtani',
  contactPhone: '+966501234567',
  prospectName: 'Sara Alharbi',
  unit,
  proposedRent: 60_000_00,
  frequency: 'monthly',
  durationMonths: 3,
  startDate: null,
  deposit: 0,
  terms: null,
  validUntil: '2025-01-01',
};

const DATED = {
  startDate: '2025-01-31',
  deposit: 4_500_00,
  terms: 'No subletting.\nيتحمل المستأجر فواتير الكهرباء والمياه.\nOne parking space.',
};

const line = (seq, more) => ({
  unit,
  seq,
  periodStart: '2025-04-01',
  periodEnd: '2025-06-30',
  label: null,
  amount: 15_000_00,
  inFull: true,
  ...more,
});

const voucher = {
  locale: 'en',
  type: 'receipt_voucher',
  origin: 'payment',
  number: 'RV-000012',
  issueDate: '2025-01-03',
  amount: 15_000_00,
  landlordName: 'Abdullah Alqahtani',
  tenantName: 'Sara Alharbi',
  unit,
  lines: [line(2)],
  paidOn: '2025-01-02',
  method: 'bank_transfer',
  reference: '2500271',
  voidedOn: null,
};

const offerPages = async (more) => readPdf(await workshop.drawOffer({ ...offer, ...more }));
const voucherPages = async (more) => readPdf(await workshop.drawDocument({ ...voucher, ...more }));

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
    'Dear Sara Alharbi',
    'A-12',
    'SAR 60,000.00',
    'Sixty thousand Saudi riyals only',
    '3 months',
    'On signing',
    'After 2 months',
    '+966 50 123 4567',
    'I accept this offer',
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

test('a start date gives the payments and the end their dates, in both calendars', async () => {
  const [page] = await offerPages(DATED);
  assertHolds(page, '28 Feb 2025 29 Shaban 1446 AH', '31 Mar 2025', '29 Apr 2025');
  assertHolds(page, 'SAR 4,500.00', 'No subletting.', 'One parking space.');
  assert.doesNotMatch(page, /On signing/);
  assert.doesNotMatch((await offerPages({ contactPhone: null }))[0], /Deposit|Terms|Contact/);
});

for (const locale of ['ar', 'en']) {
  test(`twelve monthly payments, short terms and long names fit one page (${locale})`, async () => {
    const name = 'مؤسسة الأفق للتجارة والمقاولات New Horizon Trading and Contracting';
    const year = { ...DATED, locale, durationMonths: 12, prospectName: name, landlordName: name };
    assert.equal((await offerPages(year)).length, 1);
  });
}

test('the longest terms flow on to the next page, whole', async () => {
  const terms = Array.from({ length: 160 }, (_, index) => `Clause ${index} of this offer.`);
  const pages = await offerPages({ terms: terms.join('\n') });
  assert.equal(pages.join(' ').match(/Clause \d+ of this offer/g).length, 160);
  assertHolds(pages.at(-1), 'I accept this offer');
});

test('a long table runs on, under its own heading', async () => {
  const pages = await offerPages({ durationMonths: 600 });
  assert.equal(pages.join(' ').match(/After \d+ month/g).length, 599);
  assertHolds(pages[1], 'Rental offer', 'Installment Due Amount');
  assertHolds(pages.join(), 'SAR 3,000,000.00');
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
    '1 Apr to 30 Jun 2025',
    'Settled',
    '2500271',
    'Bank transfer',
    'not a tax invoice',
  );
  assert.doesNotMatch(page, /Void/);
});

test('a voucher gives a part payment, a charge, a waiver and credit, and each unit when they differ', async () => {
  const lines = [
    line(1, { amount: 5_000_00, inFull: false }),
    line(5, { label: 'Water', amount: 300_00, unit: { ...unit, id: 'b', name: 'Annex' } }),
  ];
  const [page] = await voucherPages({ lines, waived: 10_00, credit: 9_700_00 });
  assertHoldsWords(page, 'Part payment 5,000.00', 'Water Annex', 'credit 9,700.00', 'waived 10.00');
});

test('a voucher of sixty lines has its number and headings on every page', async () => {
  const pages = await voucherPages({ lines: Array.from({ length: 60 }, (_, at) => line(at + 1)) });
  assert.equal(pages.join().match(/Settled/g).length, 60);
  for (const page of pages) assertHoldsWords(page, 'RV-000012', 'Amount');
});

test('a voucher from before lines were kept still names its installment', async () => {
  const [page] = await voucherPages({ lines: [], installment: { seq: 2, dueDate: '2025-01-01' } });
  assertHoldsWords(page, 'Rent installment due');
});

test("an English reader can read a voucher's dates", async () => {
  const [page] = await voucherPages();
  for (const day of [2, 3]) assert.match(page, new RegExp(`${day} Jan 2025|2025 Jan ${day}`));
});

test('a voided voucher says so', async () => {
  const [page] = await readPdf(await workshop.drawDocument({ ...voucher, voidedOn: '2025-02-01' }));
  assertHoldsWords(page, 'ملغى', 'Void since 1 Feb 2025');
});

for (const type of ['invoice', 'receipt_voucher', 'payment_voucher']) {
  test(`an Arabic ${type} with no lease or names has no empty rows and no English`, async () => {
    const bare = { landlordName: null, tenantName: null, unit: null, lines: [] };
    const [page] = await readPdf(
      await workshop.drawDocument({ ...voucher, ...bare, type, locale: 'ar' }),
    );
    assert.doesNotMatch(page, /[a-z—]/);
  });
}

test('a run too long to be a word can break, and words and figures cannot', () => {
  assert.equal(typed('W'.repeat(24)).split('\u200b').length, 4);
  assert.doesNotMatch(typed('Al-Abdulkarim 9,876,543,210.99'), /\u200b/);
});

test('emoji are left out of print, and a name of nothing else becomes a dash', () => {
  assert.equal(typed('Noor® 👨‍👩‍👧 🇸🇦 Co'), '\u2068Noor® Co\u2069');
  assert.equal(typed('👍🏽'), '—');
});

test('a sample receipt is a photo that an upload would accept', async () => {
  const receipt = await workshop.drawSampleReceipt({
    amount: 15_000_00,
    paidOn: '2025-01-02',
    payerName: 'سارة',
    payTo: { accountName: 'عبدالله', iban: 'SA0380000000608010167519' },
    reference: 'FT1',
  });
  assert.equal((await workshop.inspect(() => receipt)).contentType, 'image/jpeg');
});
