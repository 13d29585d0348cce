import { screen } from '@testing-library/react-native';
import { addDays, todayInRiyadh } from 'rental-lease-management/rules/dates';
import { overpaidTenancy } from '../../e2e/support/credit';
import { goOffline, goTo, openApp, pickDate, press, seed, type } from './support/app';

test('part of the deposit is returned on a chosen day, and the rent totals stay', async () => {
  const { landlord, lease, totalsOf } = await overpaidTenancy(seed, { deposit: '5000' });
  const [totals, yesterday] = [await totalsOf(lease), addDays(todayInRiyadh(), -1)];
  await openApp(landlord, { language: 'en' });
  await goTo('Contract', { id: lease.id });
  await press('Return the deposit');
  await type('Amount', '3,000');
  await pickDate('Date', yesterday);
  await press('Cheque', 'radio');
  await press('Record the return');

  await screen.findByText(/3,000\.00 of SAR\s5,000\.00 was returned/);
  expect((await landlord.api.get(`/leases/${lease.id}/credit`)).items).toMatchObject([
    { kind: 'deposit_return', amount: '3000.00', paidOn: yesterday, method: 'cheque' },
  ]);
  expect(await totalsOf(lease)).toEqual(totals);
  await goOffline();
  expect(screen.getByRole('button', { name: 'Return the deposit' })).toBeDisabled();
});

test('a move is reversed from the lease that it reached, after a preview', async () => {
  const { landlord, lease, flat, totalsOf } = await overpaidTenancy(seed);
  await landlord.api.post(`/leases/${lease.id}/credit-moves`, {
    toLeaseId: flat.id,
    amount: '9000',
  });
  await openApp(landlord, { language: 'en' });
  await goTo('Schedule', { leaseId: flat.id });
  await press(/Credit moved in/);
  await press('Reverse the move');
  await screen.findByText(/Due again: installment 1 .*12-B/);
  await type('Reason', 'Wrong lease');
  await press('Yes, reverse it');
  await screen.findAllByText('Reversed');
  expect((await totalsOf(lease)).credit).toBe('10000.00');
});

test("a statement in the tenant's favour says so, with no minus sign", async () => {
  const { tenant, lease } = await overpaidTenancy(seed);
  await openApp(tenant, { language: 'en' });
  await goTo('Statement', { leaseId: lease.id });
  await screen.findByText('In your favour');
  expect(screen.getByText(/^Credit SAR\s55,000\.00$/)).toBeTruthy();
  expect(screen.queryByText(/-55/)).toBeNull();
});
