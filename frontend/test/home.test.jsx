import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { openRequest } from '../../e2e/support/requests';
import { goOffline, goTo, openApp, press, seed } from './support/app';

test('arrears hand the number to the dialler, and a reminder to the share sheet', async () => {
  const { tenant, landlord } = await seed.tenancy({ tenantName: 'نورة السالم' });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openApp(landlord);
  await press(/^المبالغ المتأخرة/);
  await press(/^اتصال/);
  expect(openURL).toHaveBeenCalledWith(`tel:${tenant.phone}`);
  await press(/^تذكير/);
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/نورة السالم.*15,000/s) });
});

test('a tenant who has sent something is no longer invited', async () => {
  const tenancy = await seed.tenancy();
  await openRequest(tenancy);
  await openApp(tenancy.landlord);
  await goTo('Installments', { leaseId: tenancy.lease.id });
  await screen.findByRole('button', { name: /^تذكير/ });
  expect(screen.queryByText('دعوة المستأجر')).toBeNull();
});

test("many waiting payments don't hide what is due, and nothing is confirmed offline", async () => {
  const { tenant, installments } = await seed.tenancy();
  for (const installment of installments.slice(1)) await seed.confirmation(tenant, installment);
  await openApp(tenant);
  await screen.findByRole('button', { name: 'تأكيد السداد', disabled: false });
  expect(screen.getAllByText('سداد قيد المراجعة')).toHaveLength(2);
  await press(/^عرض كل ما قيد المراجعة/);
  expect(screen.getAllByText('سداد قيد المراجعة')).toHaveLength(3);
  await goOffline();
  expect(screen.getByRole('button', { name: 'تأكيد السداد' })).toBeDisabled();
});
