import { screen } from '@testing-library/react-native';
import { fromLocalDate, todayInRiyadh } from 'rental-lease-management/rules/dates';
import { t } from '../src/locales';
import { goTo, openApp, press, seed } from './support/app';

test('a payment’s calendar ends with today by the phone’s own clock, in no other zone', async () => {
  const { tenant, installments } = await seed.tenancy();
  await openApp(tenant);
  await goTo('ConfirmPayment', { id: installments[0].id });
  await press(new RegExp(`^${t('payments.paidOn')}:`));
  const { maximumDate, timeZoneName } = screen.UNSAFE_getByType('DateTimePicker').props;
  expect([fromLocalDate(maximumDate), maximumDate.getHours()]).toEqual([todayInRiyadh(), 23]);
  expect(timeZoneName).toBeUndefined();
});
