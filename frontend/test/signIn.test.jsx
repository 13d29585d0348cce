import { screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { secureItems } from './native/secureStore';
import {
  CODE,
  loseRequest,
  newPhone,
  openApp,
  press,
  requests,
  restartApp,
  storedText,
  type,
} from './support/app';

const FIRST_BOX = 'الخانة 1 من الرمز';

async function askForCode() {
  await openApp();
  await type('رقم الجوال', newPhone());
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
