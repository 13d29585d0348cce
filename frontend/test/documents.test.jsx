import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { bytesAt } from './native/media';
import { goOffline, goTo, openApp, pickDate, press, seed } from './support/app';

test("the accountant's file goes to the share sheet as a spreadsheet", async () => {
  await openApp(await seed.landlord(), { language: 'en' });
  await goTo('DocumentsExport');
  await pickDate('From', '2025-01-01');
  await pickDate('To', '2025-03-31');
  let shared;
  shareAsync.mockImplementationOnce(async (uri, { mimeType }) => {
    const start = bytesAt(uri).subarray(0, 2).toString();
    shared = { name: decodeURI(uri).split('/').at(-1), mimeType, start };
  });
  await press('Export file');
  await waitFor(() =>
    expect(shared).toEqual({
      name: 'Payments 2025-01-01 to 2025-03-31.xlsx',
      mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      start: 'PK',
    }),
  );
  await goOffline();
  await screen.findByRole('button', { name: 'Export file', disabled: true });
});

test("a tenant reads what a voucher paid from the lease's documents", async () => {
  const { landlord, tenant, lease, installments } = await seed.tenancy({ startDate: '2025-01-01' });
  const { id } = await seed.confirmation(tenant, installments[0], { amount: '20000' });
  await landlord.api.patch(`/confirmations/${id}`, { status: 'approved' });
  await openApp(tenant, { language: 'en' });
  await goTo('LeaseDocuments', { leaseId: lease.id });
  expect(screen.queryByRole('button', { name: 'New document' })).toBeNull();
  await screen.findByText('Pays installments 1 and 2');
  await press(/RV-000001/);
  await screen.findByText('Installment 1, settled');
  await screen.findByText('Installment 2, part payment');
  await screen.findByText('1 Apr to 30 Jun 2025');
});
