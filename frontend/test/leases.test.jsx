import { screen } from '@testing-library/react-native';
import { goOffline, goTo, newPhone, openApp, pickDate, press, seed, type } from './support/app';

test('a lease is made with the unit picker and the native date pickers', async () => {
  const landlord = await seed.landlord();
  const unit = await seed.unit(landlord);
  await openApp(landlord);
  await goTo('LeaseEditor');
  await press(/^الوحدة:/);
  await press(/شقة 12/);
  await type('جوال المستأجر', newPhone());
  await pickDate('تاريخ البداية', '2027-01-31');
  await screen.findByRole('button', { name: 'تاريخ النهاية: 30 يناير 2028' });
  await pickDate('تاريخ النهاية', '2029-01-30');
  await type('الإيجار السنوي', '100000');
  await press('شهري', 'radio');

  await screen.findByText('28 فبراير 2027');
  expect(screen.getAllByText(/^8,333\.33/)).toHaveLength(3);
  expect(screen.getByText(/^8,333\.41/)).toBeOnTheScreen();
  await press('عرض كل الدفعات');
  expect(screen.getAllByText(/^8,333\.33/)).toHaveLength(23);

  await press('حفظ العقد');
  await screen.findByRole('heading', { name: 'جدول سداد الدفعات' });
  expect((await landlord.api.get('/leases')).items).toMatchObject([
    { unitId: unit.id, startDate: '2027-01-31', endDate: '2029-01-30', frequency: 'monthly' },
  ]);
});

test('a lease whose tenant deleted their account can still be corrected', async () => {
  const { landlord, tenant, lease } = await seed.tenancy();
  await tenant.api.delete('/me');
  await openApp(landlord);
  await goTo('Contract', { id: lease.id });
  await screen.findAllByText('حساب محذوف');
  await press('تعديل العقد');
  await type('مبلغ الضمان', '500');
  await press('حفظ العقد');
  await screen.findAllByText(/^500\.00/);
});

test("a table's row is edited with the native date picker, over its sheet", async () => {
  const { landlord, lease } = await seed.tenancy({ startDate: '2025-01-01' });
  await openApp(landlord);
  await goTo('TableEditor', { leaseId: lease.id });
  await press(/1 أبريل 2025/);
  await pickDate('تاريخ الاستحقاق', '2025-04-20');
  await type('المبلغ', '16000');
  await press('تم');
  await screen.findByText('معدَّلة');
  await press('حفظ الدفعات');
  await screen.findByText('تم حفظ الدفعات');
  const { items } = await landlord.api.get('/installments');
  expect(items[1]).toMatchObject({ seq: 2, dueDate: '2025-04-20', amount: '16000.00' });
});

test("an accepted offer's start, deposit and terms fill the lease form", async () => {
  const landlord = await seed.landlord();
  const agreed = { startDate: '2099-03-01', deposit: '3000.00', terms: 'الصيانة على المؤجر' };
  const offer = await landlord.api.post('/offers', {
    ...agreed,
    unitId: (await seed.unit(landlord)).id,
    prospectName: 'ريم',
    proposedRent: '60000',
    frequency: 'quarterly',
    durationMonths: 12,
    validUntil: '2099-01-01',
    status: 'sent',
  });
  await landlord.api.patch(`/offers/${offer.id}`, { status: 'accepted' });
  await openApp(landlord);
  await goTo('LeaseEditor', { offerId: offer.id });
  await type('جوال المستأجر', newPhone());
  await press('حفظ العقد');
  await screen.findByRole('heading', { name: 'جدول سداد الدفعات' });
  const { leaseId } = await landlord.api.get(`/offers/${offer.id}`);
  expect(await landlord.api.get(`/leases/${leaseId}`)).toMatchObject(agreed);
});

test('offline, a termination is previewed but cannot be sent', async () => {
  const { landlord, lease } = await seed.tenancy();
  await openApp(landlord);
  await goTo('TerminateLease', { id: lease.id });
  await screen.findByText('دفعات تُلغى');
  await goOffline();
  expect(screen.getAllByText(/^45,000\.00/)).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'إنهاء العقد' })).toBeDisabled();
});

test('offline, a contract that was only seen in the list still opens', async () => {
  const { tenant } = await seed.tenancy({ deposit: '2500' });
  await openApp(tenant);
  await goTo('Contracts');
  await screen.findByText('ربع سنوي');
  await goOffline();
  await press(/ربع سنوي/);
  expect(await screen.findByText(/^2,500\.00/)).toBeOnTheScreen();
});

test("a renewal can start from the last lease's edited table, a year on", async () => {
  const vat = { amount: '9000.00', label: 'ضريبة' };
  const { landlord, lease } = await seed.tenancy({
    startDate: '2025-01-01',
    installments: [
      { dueDate: '2024-12-20', amount: '60000' },
      { dueDate: '2025-03-31', ...vat },
    ],
  });
  await openApp(landlord);
  await goTo('LeaseEditor', { renewsId: lease.id });
  await press('البدء من الجدول السابق');
  await press('حفظ العقد');
  await screen.findByRole('heading', { name: 'جدول سداد الدفعات' });
  const { renewalId } = await landlord.api.get(`/leases/${lease.id}`);
  expect((await landlord.api.get(`/installments?leaseId=${renewalId}`)).items).toMatchObject([
    { dueDate: '2025-12-20', amount: '60000.00', periodStart: '2026-01-01' },
    { dueDate: '2026-03-31', ...vat },
  ]);
});

test('two devices that each remove one of two rows leave a table that can be mended', async () => {
  const { landlord, lease, installments } = await seed.tenancy({
    startDate: '2025-01-01',
    frequency: 'semiannual',
  });
  await openApp(landlord);
  await goTo('TableEditor', { leaseId: lease.id });
  await press(/1 يناير 2025/);
  await press('حذف الدفعة');
  await landlord.api.put(`/leases/${lease.id}/installments`, { items: [installments[0]] });
  await press('حفظ الدفعات');
  await screen.findByText('لا دفعات');
  await press('إعادة المحذوف');
  await screen.findByText('دفعة واحدة');
});

test('a new lease that has begun asks how far it is paid, and then where to pay', async () => {
  const landlord = await seed.landlord();
  const unit = await seed.unit(landlord);
  await openApp(landlord);
  await goTo('LeaseEditor', { unitId: unit.id });
  await type('جوال المستأجر', newPhone());
  await pickDate('تاريخ البداية', '2025-01-01');
  await type('الإيجار السنوي', '60000');
  await pickDate('مسدد حتى تاريخ', '2025-09-30');
  await press('حفظ العقد');
  await press('إضافة بيانات السداد');
  await screen.findByLabelText('رقم الآيبان');
  expect((await landlord.api.get('/leases')).items).toMatchObject([{ overdueAmount: '15000.00' }]);
});
