import { screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { secureItems } from './native/secureStore';
import {
  CODE,
  loseReply,
  loseRequest,
  newPhone,
  openApp,
  press,
  requests,
  restartApp,
  seed,
  storedText,
  type,
} from './support/app';

const FIRST_BOX = 'الخانة 1 من الرمز';

async function askForCode(phone = newPhone()) {
  await openApp();
  await type('رقم الجوال', phone);
  await press('إرسال الرمز');
}

test('a new user signs in, and the tokens are kept in the secure store only', async () => {
  await askForCode();
  await type(FIRST_BOX, '١٢٣٤٥٦');
  await type('الاسم الكامل', 'خالد العتيبي');
  await press('المؤجر', 'radio');
  await press('ابدأ');
  await screen.findByRole('tab', { name: 'الوحدات' });

  const { refreshToken } = JSON.parse(secureItems.get('tokens'));
  expect(await storedText()).not.toContain(refreshToken);
});

async function fillProfile() {
  await askForCode();
  await type(FIRST_BOX, CODE);
  await type('الاسم الكامل', 'خالد العتيبي');
  await press('المؤجر', 'radio');
}

test('Profile setup outlives a restart, with its draft', async () => {
  await fillProfile();
  await restartApp({ stored: 'landlord' });
  expect(await screen.findByDisplayValue('خالد العتيبي')).toBeVisible();
  await press('ابدأ');
  await screen.findByRole('tab', { name: 'الوحدات' });
  expect(await storedText()).not.toContain('profileSetup');
});

test('when the reply to Profile setup is lost, the app goes on to Home', async () => {
  await fillProfile();
  loseReply('POST /me');
  await press('ابدأ');
  expect(await screen.findByRole('tab', { name: 'الوحدات' })).toBeVisible();
});

test('Profile setup goes on to Home when another device has made the profile', async () => {
  const phone = newPhone();
  await askForCode(phone);
  await type(FIRST_BOX, CODE);
  await type('الاسم الكامل', 'خالد العتيبي');
  await press('المؤجر', 'radio');
  await seed.tenant({ phone });
  await press('ابدأ');
  expect(await screen.findByRole('tab', { name: 'العقود' })).toBeVisible();
});

test('a number is changed in Profile, also when the first reply is lost', async () => {
  const { tenant, landlord, lease } = await seed.tenancy();
  const phone = newPhone();
  await openApp(tenant);
  await press('حسابي', 'tab');
  await press(/تغيير رقم الجوال/);
  await type('رقم الجوال الجديد', phone);
  await press('إرسال الرمز');
  loseReply('POST /me/phone');
  await type(FIRST_BOX, CODE);
  await screen.findByText(/تعذّر الوصول إلى الخادم/);
  await press('نقل حسابي إلى هذا الرقم');
  await waitFor(() => expect(screen.queryByLabelText(FIRST_BOX)).toBeNull());
  expect(await storedText()).toContain(phone);
  expect((await landlord.api.get(`/leases/${lease.id}`)).tenantPhone).toBe(phone);
});

test('a phone is not asked whether it is a shared device', async () => {
  await openApp();
  expect(screen.queryByText('هذا جهاز مشترك')).toBeNull();
});

test('a wrong number is refused inline, and an unfinished one is not yet', async () => {
  await openApp();
  await type('رقم الجوال', '0501');
  expect(screen.queryByText(/أدخل رقم جوال سعوديًا/)).toBeNull();
  await type('رقم الجوال', '12345');
  expect(await screen.findByText(/أدخل رقم جوال سعوديًا/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'إرسال الرمز' })).toBeDisabled();
});

test('a code that could not be sent can be asked for again', async () => {
  loseRequest('POST /auth/otp/send');
  await askForCode();
  await screen.findByText(/تعذّر الوصول إلى الخادم/);
  await press('إعادة المحاولة');
  await type(FIRST_BOX, CODE);
  expect(await screen.findByLabelText('الاسم الكامل')).toBeVisible();
});

test('the fifth wrong code returns to Phone sign-in', async () => {
  await askForCode();
  for (let attempt = 1; attempt < 5; attempt += 1) {
    await type(FIRST_BOX, '000000');
    await waitFor(() => expect(screen.getByLabelText(FIRST_BOX)).toHaveDisplayValue(''));
    await screen.findByRole('button', { name: 'تحقق', busy: false });
    expect(screen.getByRole('alert')).toBeVisible();
  }
  await type(FIRST_BOX, '000000');
  await waitFor(() => expect(screen.queryByLabelText(FIRST_BOX)).toBeNull());
  expect(screen.getByRole('heading', { name: 'تسجيل الدخول' })).toBeVisible();
  expect(requests.filter((name) => name === 'POST /auth/otp/verify')).toHaveLength(5);
});

test('Arabic asks for a right-to-left reload once, never in a loop', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  reloadAppAsync.mockClear();
  await openApp();
  await restartApp();
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);

  await press('English');
  await screen.findByLabelText('Mobile number');
  await waitFor(() => expect(forceRTL).toHaveBeenLastCalledWith(false));
});
