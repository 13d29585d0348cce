import { makePdf, PDF_PAGE_COLOURS } from '../backend/test/support/sample-files.js';
import { addDays, todayInRiyadh } from '../rules/dates.js';
import { button } from './support/controls.js';
import { attachFile, paintedColour } from './support/files.js';
import { expect, expectAccessible, see, shown, test } from './support/fixtures.js';
import { confirmWith, fillIn, input, openUnit, tableRows } from './support/landlord.js';
import { newPhone } from './support/seed.js';

// A colour profile in the file can move a channel by one or two.
const near = (colour) => colour.map((channel) => expect.closeTo(channel, -1));

/** `[red, green, blue]` of the first page's picture, in its middle at a fraction of its height. */
const previewColour = (page, y) =>
  page
    .getByTestId('preview')
    .filter({ visible: true })
    .locator('img')
    .evaluate(async (picture, fraction) => {
      await picture.decode();
      const { naturalWidth: width, naturalHeight: height } = picture;
      const pen = new OffscreenCanvas(1, 1).getContext('2d');
      pen.drawImage(picture, -Math.round(width / 2), -Math.round(height * fraction));
      return [...pen.getImageData(0, 0, 1, 1).data.slice(0, 3)];
    }, y);

const expectColour = (page, y, colour) =>
  expect(async () => expect(await previewColour(page, y)).toEqual(near(colour))).toPass();
const expectDrawnPdf = (page) => expectColour(page, 0.075, [21, 128, 61]);
const expectOwnPdf = (page) => expectColour(page, 0.1, PDF_PAGE_COLOURS[0]);

/** A landlord on their unit's Offers tab, with an offer for each set of fields. */
async function openOffers({ openApp, seed }, ...offers) {
  const landlord = await seed.landlord();
  const unit = await seed.unit(landlord);
  for (const { then, ...fields } of offers) {
    const { id } = await landlord.api.post('/offers', {
      unitId: unit.id,
      prospectName: 'نورة القحطاني',
      proposedRent: '60000',
      frequency: 'quarterly',
      durationMonths: 12,
      validUntil: addDays(todayInRiyadh(), 5),
      ...fields,
    });
    if (then) await landlord.api.patch(`/offers/${id}`, { status: then });
  }
  const page = await openApp(landlord);
  await openUnit(page, 'العروض');
  return { page, landlord };
}

async function typeOffer(page, months) {
  await button(page, 'عرض جديد').click();
  await fillIn(page, {
    'المستأجر المحتمل': 'نورة القحطاني',
    'الإيجار السنوي': '60,000',
    'المدة بالأشهر': months,
  });
}

test('acceptance check 11: an offer is made with a PDF, which renders', async ({
  openApp,
  seed,
}) => {
  const { page } = await openOffers({ openApp, seed });
  await typeOffer(page, '12');
  await attachFile(page, makePdf({ pages: 3 }));
  await see(page, 'يبقى ملفك كما هو');
  await expectAccessible(page);
  await button(page, 'حفظ ومعاينة').click();
  await see(page, 'ملفك المرفق');
  await button(page, 'رجوع').click();
  await button(page, /نورة القحطاني/).click();
  await expectOwnPdf(page);
  await expectAccessible(page);
  await button(page, /مستند العرض/).click();
  await expect(button(page, 'مشاركة العرض')).toBeHidden();
  expect(await paintedColour(page, 1, 0.5, 0.1)).toEqual(near(PDF_PAGE_COLOURS[0]));
  await see(page, 'صفحة 1 من 3');
});

test('a dropped upload keeps the offer, which "Retry upload" then saves once', async ({
  openApp,
  seed,
}) => {
  const { page, landlord } = await openOffers({ openApp, seed });
  const offers = async () => (await landlord.api.get('/offers')).items;
  await typeOffer(page, '12');
  await attachFile(page, makePdf({ pages: 2 }));
  await see(page, 'يبقى ملفك كما هو');
  await page.route('**/files', (route) => route.abort());
  await button(page, 'حفظ ومعاينة').click();
  await see(page, 'تعذّر رفع الملف');
  await expect(input(page, 'المستأجر المحتمل')).toHaveValue('نورة القحطاني');
  expect(await offers()).toEqual([]);

  await page.unroute('**/files');
  await button(page, 'إعادة الرفع').click();
  await expectOwnPdf(page);
  expect(await offers()).toMatchObject([
    { prospectName: 'نورة القحطاني', proposedRent: '60000.00' },
  ]);
});

test('a drawn offer is shared, sent, accepted and made a lease', async ({ openApp, seed }) => {
  const { page, landlord } = await openOffers({ openApp, seed });
  await typeOffer(page, '٧');
  await button(page, 'حفظ ومعاينة').click();
  await expectDrawnPdf(page);
  await expect(tableRows(page, 'دفعات العرض')).toHaveText([
    /عند التوقيع15,000\.00/,
    /بعد 3 أشهر15,000\.00/,
    /بعد 6 أشهر5,000\.00/,
  ]);

  const download = page.waitForEvent('download');
  await button(page, 'مشاركة العرض').click();
  expect((await download).suggestedFilename()).toBe('عرض إيجار - شقة 12 - نورة القحطاني.pdf');
  await confirmWith(page, 'نعم، أرسلته');
  await button(page, 'تسجيل القبول').click();
  await expect(shown(page, 'لهذه الوحدة')).toBeHidden();
  await confirmWith(page, 'نعم، قُبل');

  await button(page, 'إنشاء العقد').click();
  await fillIn(page, { 'جوال المستأجر': newPhone(), 'تاريخ البداية': '2030-01-01' });
  await expect(input(page, 'تاريخ النهاية')).toHaveValue('2030-07-31');
  await button(page, 'حفظ العقد').click();
  await expect(page.getByRole('heading', { name: 'جدول سداد الدفعات' })).toBeVisible();
  await button(page, 'رجوع').click();
  await button(page, 'فتح العقد').click();
  await see(page, '31 يوليو 2030');
  expect((await landlord.api.get('/leases')).items).toMatchObject([
    { tenantName: 'نورة القحطاني', totals: { remaining: '35000.00' } },
  ]);
});

test('an offer takes dates, a deposit, the last terms and a contact, and is copied once sent', async ({
  openApp,
  seed,
}) => {
  const terms = 'الكهرباء على المستأجر\nلا تأجير من الباطن';
  const { page, landlord } = await openOffers({ openApp, seed }, { prospectName: 'ريم', terms });
  await typeOffer(page, '6');
  await fillIn(page, {
    'تاريخ البداية': '2030-01-31',
    'مبلغ الضمان': '٢٬٥٠٠',
    'رقم التواصل': '123',
  });
  await expect(tableRows(page, 'دفعات العرض')).toHaveText([/31 يناير 2030/, /30 أبريل 2030/]);
  await button(page, 'استخدام شروط آخر عرض').click();
  await button(page, 'حفظ ومعاينة').click();
  await expect(input(page, 'رقم التواصل')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await input(page, 'رقم التواصل').clear();
  await button(page, 'استخدام رقم جوالي').click();
  await button(page, 'حفظ ومعاينة').click();
  await expectDrawnPdf(page);
  await see(page, 'لا تأجير من الباطن');
  await expect(button(page, 'إضافة رقم التواصل')).toBeHidden();
  expect((await landlord.api.get('/me')).payTo.contactPhone).toBe(landlord.phone);

  await button(page, 'تسجيل الإرسال').click();
  await confirmWith(page, 'نعم، أرسلته');
  await button(page, 'نسخ إلى مسودة جديدة').click();
  await fillIn(page, { 'الإيجار السنوي': '55000' });
  await expect(input(page, 'رقم التواصل')).toBeHidden();
  await button(page, 'حفظ ومعاينة').click();
  await see(page, '13,750.00');
  const carried = { startDate: '2030-01-31', deposit: '2500.00', terms };
  expect((await landlord.api.get('/offers')).items.slice(0, 2)).toMatchObject([
    { ...carried, status: 'draft', proposedRent: '55000.00' },
    { ...carried, status: 'sent', proposedRent: '60000.00' },
  ]);
});

test('accepting a second offer warns, and a declined one can be copied', async ({
  openApp,
  seed,
}) => {
  const { page } = await openOffers(
    { openApp, seed },
    { status: 'sent', then: 'accepted' },
    { status: 'sent', prospectName: 'فهد الدوسري' },
  );
  const cards = button(page, /الإيجار السنوي/);
  await expect(cards).toHaveText([/فهد.*مُرسل.*12 شهرًا.*ربع سنوي.*5 أيام.*60,000/, /نورة.*مقبول/]);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'مُرسل' }).click();
  await expect(cards).toHaveText([/فهد/]);
  await cards.click();
  await button(page, 'تسجيل القبول').click();
  await expect(page.getByRole('dialog')).toContainText('لهذه الوحدة عرض آخر مقبول');
  await expectAccessible(page);
  await confirmWith(page, 'تراجع');
  await button(page, 'تسجيل الرفض').click();
  await confirmWith(page, 'نعم، رُفض');
  await expect(button(page, 'نسخ إلى مسودة جديدة')).toBeVisible();
});

test('a draft is edited, has its PDF replaced, and is deleted', async ({ openApp, seed }) => {
  const { page } = await openOffers({ openApp, seed }, {});
  async function edit(change) {
    await button(page, 'تعديل العرض').click();
    await change();
    await button(page, 'حفظ ومعاينة').click();
    await expect(page.getByRole('heading', { name: 'تفاصيل العرض' })).toBeVisible();
  }
  await button(page, /نورة/).click();
  await edit(() => attachFile(page, makePdf({ pages: 2 })));
  await expectOwnPdf(page);
  await edit(() => fillIn(page, { 'الإيجار السنوي': '72000' }));
  await see(page, '18,000.00');
  await expectOwnPdf(page);
  await edit(() => button(page, /^إزالة/).click());
  await expectDrawnPdf(page);

  await button(page, 'حذف المسودة').click();
  await confirmWith(page, 'حذف');
  await see(page, 'لا توجد عروض بعد');
});

test('an expired offer is copied to a new draft', async ({ openApp, seed }) => {
  const { page, landlord } = await openOffers({ openApp, seed }, { validUntil: '2025-01-01' });
  await button(page, 'رجوع').click();
  await page.getByRole('tab', { name: 'الرئيسية' }).click();
  await button(page, 'عروض الإيجار').click();
  await expect(button(page, /نورة/)).toContainText('منتهي الصلاحية');
  await expectAccessible(page);
  await button(page, /نورة/).click();
  await button(page, 'نسخ إلى مسودة جديدة').click();
  await fillIn(page, { 'صالح حتى': addDays(todayInRiyadh(), -1) });
  await see(page, 'مضى هذا التاريخ');
  await fillIn(page, { 'صالح حتى': todayInRiyadh() });
  await expect(shown(page, 'مضى هذا التاريخ')).toBeHidden();
  await button(page, 'حفظ ومعاينة').click();
  await see(page, 'تنتهي صلاحيته اليوم');
  expect((await landlord.api.get('/offers')).items).toMatchObject([
    { status: 'draft', prospectName: 'نورة القحطاني', proposedRent: '60000.00' },
    { status: 'expired' },
  ]);
});
