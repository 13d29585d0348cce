import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { client, failureText } from '../src/services/api/client';
import { signOut } from '../src/services/api/sessions';
import { saveTokens } from '../src/services/session/tokens';
import { holdReply, sentBodies } from './native/network';
import { stack } from './native/screens';
import {
  CODE,
  goOffline,
  goTo,
  loseReply,
  openApp,
  press,
  requests,
  restartApp,
  seed,
  storedText,
  type,
} from './support/app';
import { leaveAndReturn } from './support/foreground';

const NAME = 'اسم الوحدة';
const CITY = 'المدينة';
const SAVE = 'حفظ الوحدة';

let landlord;

beforeEach(async () => {
  landlord = await seed.landlord();
  await openApp(landlord);
});

const unitNames = async () => (await landlord.api.get('/units')).items.map(({ name }) => name);
const closed = () => waitFor(() => expect(stack.names).not.toContain('UnitEditor'));

async function fillNewUnit() {
  await goTo('UnitEditor');
  await type(NAME, 'محل 3');
  await type(CITY, 'أبها');
}

async function expireAndSignIn(phone) {
  await saveTokens({ accessToken: 'expired', refreshToken: 'expired' });
  await expect(client.get('/me')).rejects.toThrow('401');
  await type('رقم الجوال', phone);
  await press('إرسال الرمز');
  await type('الخانة 1 من الرمز', CODE);
  await screen.findByRole('tab', { name: 'الوحدات' });
  await goTo('UnitEditor');
}

describe('a new record', () => {
  beforeEach(fillNewUnit);

  test('its draft survives a restart, and can be discarded', async () => {
    await restartApp({ stored: 'أبها' });
    await goTo('UnitEditor');
    expect(await screen.findByLabelText(NAME)).toHaveDisplayValue('محل 3');

    await press('البدء من جديد');
    expect(screen.getByLabelText(NAME)).toHaveDisplayValue('');
    await waitFor(async () => expect(await storedText()).not.toContain('draft:'));
  });

  test('an expired session keeps drafts for the same account', async () => {
    await expireAndSignIn(landlord.phone);
    expect(await screen.findByLabelText(NAME)).toHaveDisplayValue('محل 3');
  });

  test("another account's sign-in wipes them", async () => {
    await expireAndSignIn((await seed.landlord()).phone);
    expect(await screen.findByLabelText(NAME)).toHaveDisplayValue('');
    expect(await storedText()).not.toContain(landlord.user.id);
  });

  test('a double tap sends once, and success clears the draft', async () => {
    const save = await screen.findByRole('button', { name: SAVE, disabled: false });
    fireEvent.press(save);
    fireEvent.press(save);
    await closed();
    expect(sentBodies('POST /units')).toHaveLength(1);
    expect(await storedText()).not.toContain('draft:');
  });

  test.each([
    ['unchanged', 'محل 3'],
    ['edited', 'محل 4'],
  ])('after a lost reply and a restart, the %s draft finds the first record', async (_, name) => {
    loseReply('POST /units');
    await press(SAVE);
    await screen.findByText(/تعذّر الوصول إلى الخادم/);
    await restartApp();
    await goTo('UnitEditor');
    await type(NAME, name);
    await press(SAVE);
    await closed();
    expect(await screen.findByText(/محل 3/)).toBeVisible();
    expect(await unitNames()).toEqual(['محل 3']);
  });

  test('the form is locked while it sends', async () => {
    const release = holdReply('POST /units');
    await press(SAVE);
    await waitFor(() => expect(requests).toContain('POST /units'));
    expect(screen.getByLabelText(NAME)).toHaveProp('readOnly', true);
    expect(screen.getByRole('radio', { name: 'فيلا' })).toBeDisabled();
    release();
    await closed();
  });

  test('a reply that comes after a sign-out shows no toast', async () => {
    const release = holdReply('POST /units');
    await press(SAVE);
    await waitFor(async () => expect(await unitNames()).toEqual(['محل 3']));
    await act(signOut);
    const toasts = jest.spyOn(Toast, 'show');
    // A form drops its draft just after it would show the toast.
    AsyncStorage.removeItem.mockClear();
    release();
    await waitFor(() =>
      expect(AsyncStorage.removeItem).toHaveBeenCalledWith(expect.stringContaining('draft:')),
    );
    expect(toasts).not.toHaveBeenCalled();
    toasts.mockRestore();
  });

  test("the schema's error shows beside its field, and nothing is sent", async () => {
    await type(NAME, '');
    await press(SAVE);
    expect(await screen.findByText('هذا الحقل مطلوب.')).toBeVisible();
    expect(requests).not.toContain('POST /units');
  });

  test('offline it can be edited, but not sent', async () => {
    await screen.findByRole('button', { name: SAVE, disabled: false });
    await goOffline();
    await type(NAME, 'محل 4');
    expect(screen.getByLabelText(NAME)).toHaveDisplayValue('محل 4');
    expect(screen.getByRole('button', { name: SAVE })).toBeDisabled();
  });
});

describe('an edit, while another device changes the record', () => {
  let unit;

  beforeEach(async () => {
    unit = await seed.unit(landlord);
    await goTo('UnitEditor', { id: unit.id });
    await type(NAME, 'محل 3');
    await landlord.api.patch(`/units/${unit.id}`, { city: 'أبها' });
  });

  const refusalText = () => client.get(`/units/${unit.id}`).catch(failureText);

  async function expectOnlyNameSent() {
    await press(SAVE);
    await closed();
    expect(sentBodies(`PATCH /units/${unit.id}`)[0]).toEqual({ name: 'محل 3' });
    const saved = await landlord.api.get(`/units/${unit.id}`);
    expect(saved).toMatchObject({ name: 'محل 3', city: 'أبها', buildingName: unit.buildingName });
  }

  test('sends only what was changed', expectOnlyNameSent);

  test('from a draft too', async () => {
    await restartApp({ stored: 'محل 3' });
    await goTo('UnitEditor', { id: unit.id });
    await expectOnlyNameSent();
  });

  test('and when it is sent again after a lost reply', async () => {
    loseReply(`PATCH /units/${unit.id}`);
    await press(SAVE);
    await screen.findByDisplayValue('أبها');
    await expectOnlyNameSent();
  });

  test('shows the newer value in a field that was not touched', async () => {
    await leaveAndReturn();
    await waitFor(() => expect(screen.getByLabelText(CITY)).toHaveDisplayValue('أبها'));
    expect(screen.getByLabelText(NAME)).toHaveDisplayValue('محل 3');
  });

  test('a refusal stays until the user edits a field', async () => {
    await landlord.api.delete(`/units/${unit.id}`);
    await press(SAVE);
    await screen.findByText(await refusalText());
    await type(NAME, 'محل 4');
    expect(screen.queryByText(await refusalText())).toBeNull();
  });

  test('a refusal that comes after Back is still told, and the draft stays', async () => {
    await landlord.api.delete(`/units/${unit.id}`);
    const release = holdReply(`PATCH /units/${unit.id}`);
    await press(SAVE);
    await waitFor(() => expect(requests).toContain(`PATCH /units/${unit.id}`));
    await press('رجوع');
    release();
    expect(await screen.findByText(await refusalText())).toBeOnTheScreen();
    expect(await storedText()).toContain('محل 3');
  });
});
