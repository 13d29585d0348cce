import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { t } from '../src/locales';
import { ADDRESSES, addressOf, placeOf } from '../src/navigation/addresses';
import { navigationRef } from '../src/navigation/navigationRef';
import { holdReply } from './native/network';
import { stack } from './native/screens';
import { CODE, goTo, openApp, press, requests, seed, type } from './support/app';

const ID = '0b0e6a52-5f0c-4a5b-9f43-7d3c1f2a9e11';

const expectStack = (...names) => waitFor(() => expect(stack.names).toEqual(['Tabs', ...names]));

const followLink = (address) =>
  act(async () => {
    const url = `rental-lease://app/${address}`;
    Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url }));
  });

afterEach(() => Linking.addEventListener.mockClear());

test('Review, schedule, installment, Review goes back to the open one', async () => {
  const { landlord, tenant, installments } = await seed.tenancy();
  await seed.confirmation(tenant, installments[0]);
  await openApp(landlord);
  await press(/^المراجعة/, 'tab');
  await press(/سارة الحربي/);
  await expectStack('Review');
  await press(/سارة الحربي/);
  await press(/جدول/);
  await press(/الدفعة 1/);
  await expectStack('Review', 'Schedule', 'Installment');
  await press(t('review.title'));
  await expectStack('Review');
});

test('a double tap on Back goes back once', async () => {
  await openApp(await seed.landlord());
  await goTo('Arrears');
  await goTo('Inbox');
  const back = await screen.findByRole('button', { name: 'رجوع' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(back)));
  await expectStack('Arrears');
});

test.each([
  ['left', () => press('رجوع')],
  ['covered', () => {}],
])('the reply to a form that was %s closes no other screen', async (_, leave) => {
  await openApp(await seed.landlord());
  await goTo('UnitEditor');
  await type('اسم الوحدة', 'محل 3');
  await type('المدينة', 'أبها');
  const release = holdReply('POST /units');
  await press('حفظ الوحدة');
  await waitFor(() => expect(requests).toContain('POST /units'));
  await leave();
  await goTo('Arrears');
  await screen.findByText(t('arrears.empty'));
  requests.length = 0;
  release();
  await waitFor(() => expect(requests).toContain('GET /arrears'));
  await expectStack('Arrears');
});

test.each(['tenant', 'landlord'])("each of a %s's screens has its own address", async (role) => {
  await openApp(await seed[role]());
  const { routeNames, routes } = navigationRef.getRootState();
  const screens = [...routeNames, ...routes[0].state.routeNames];
  const addressed = Object.keys(ADDRESSES[role]);
  expect([...addressed, 'Tabs', 'Viewer'].sort()).toEqual(screens.sort());
  for (const name of addressed) {
    const place = { role, name, params: { id: ID, leaseId: ID } };
    expect(placeOf(addressOf(place))).toEqual(place);
  }
});

test.each([
  [`rental-lease://app/tenant/leases/${ID}`, 'Contract'],
  [`/app/tenant/leases/${ID}/?utm_source=a%20chat#top`, 'Contract'],
  ['/app/tenant/leases/..%2Fme', undefined],
  ['/app/tenant/leases/%E0', undefined],
  ['/app/tenant/units', undefined],
  ['/app/operator/home', undefined],
])('the link %s opens %s', (link, name) => expect(placeOf(link)?.name).toBe(name));

test("a link's date or choice that no screen could show is left out", () => {
  const { params } = placeOf('/app/landlord/collected?from=x&to=2025-01-31&type=zz');
  expect(params).toEqual({ to: '2025-01-31' });
});

test('a link that starts the app waits through sign-in', async () => {
  const { tenant, lease } = await seed.tenancy();
  Linking.getInitialURL.mockResolvedValueOnce(
    `rental-lease://app/tenant/leases/${lease.id}/schedule`,
  );
  await openApp();
  await type('رقم الجوال', tenant.phone);
  await press('إرسال الرمز');
  await type('الخانة 1 من الرمز', CODE);
  await screen.findAllByText(/60,000\.00/);
  await expectStack('Schedule');
});

test('a link reaches an open app, and no sheet stays over its screen', async () => {
  const { tenant, lease } = await seed.tenancy();
  await openApp(tenant);
  await followLink('tenant/profile');
  await press(/تسجيل الخروج/);
  await screen.findByRole('button', { name: 'إغلاق' });
  await followLink(`tenant/leases/${lease.id}`);
  await expectStack('Contract');
  const covered = { includeHiddenElements: true };
  expect(screen.queryByRole('button', { name: 'إغلاق', ...covered })).toBeNull();
});
