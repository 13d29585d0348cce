import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as z from 'zod';
import { client } from '../src/services/api/client';
import { saveTokens } from '../src/services/session/tokens';
import {
  CODE,
  goOffline,
  goTo,
  loseReply,
  openApp,
  pickDate,
  press,
  requests,
  restartApp,
  seed,
  storedText,
  type,
} from './support/app';

// A small form over a real route stands in for the unit editor, to try the kit by itself.
const mockForm = { onDone: jest.fn(), schema: undefined };
jest.mock('../src/landlord/screens/UnitEditorScreen', () => {
  const { newUnit } = require('rental-lease-management/rules/schemas/unit');
  const { DateField, FormScreen, TextField, useServerForm } = require('../src/components');
  return function SampleForm() {
    const form = useServerForm({
      draft: 'sample',
      url: '/units',
      schema: mockForm.schema ?? newUnit,
      defaults: { name: '', buildingName: 'Palm', city: 'Riyadh', type: 'shop', day: '' },
      onDone: mockForm.onDone,
    });
    return (
      <FormScreen title="Sample" form={form} submit={{ title: 'Send' }}>
        <TextField form={form} name="name" label="Name" />
        <DateField form={form} name="day" label="Day" />
      </FormScreen>
    );
  };
});

let landlord;

beforeEach(async () => {
  mockForm.onDone.mockClear();
  mockForm.schema = undefined;
  landlord = await seed.landlord();
  await openApp(landlord);
  await goTo('UnitEditor');
});

const unitNames = async () => (await landlord.api.get('/units')).items.map(({ name }) => name);
const finished = () => waitFor(() => expect(mockForm.onDone).toHaveBeenCalledTimes(1));

async function expireAndSignIn(phone) {
  await saveTokens({ accessToken: 'expired', refreshToken: 'expired' });
  await expect(client.get('/me')).rejects.toThrow('401');
  await type('رقم الجوال', phone);
  await press('إرسال الرمز');
  await type('الخانة 1 من الرمز', CODE);
  await screen.findByRole('tab', { name: 'الوحدات' });
  await goTo('UnitEditor');
}

test('a draft survives a restart, and can be discarded', async () => {
  await type('Name', 'محل 3');
  await pickDate('Day', '2025-01-01');
  await restartApp({ stored: '2025-01-01' });
  await goTo('UnitEditor');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('محل 3');
  expect(screen.getByText('1 يناير 2025')).toBeVisible();

  await press('البدء من جديد');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  await waitFor(async () => expect(await storedText()).not.toContain('draft:'));
});

test('an expired session keeps drafts for the same account', async () => {
  await type('Name', 'محل 3');
  await expireAndSignIn(landlord.phone);
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('محل 3');
});

test("another account's sign-in wipes them", async () => {
  await type('Name', 'محل 3');
  await expireAndSignIn((await seed.landlord()).phone);
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
  expect(await storedText()).not.toContain(landlord.user.id);
});

test('a double tap sends once, and success clears the draft', async () => {
  await type('Name', 'محل 3');
  const send = await screen.findByRole('button', { name: 'Send', disabled: false });
  fireEvent.press(send);
  fireEvent.press(send);
  await finished();
  expect(requests.filter((name) => name === 'POST /units')).toHaveLength(1);
  expect(await storedText()).not.toContain('draft:');
});

test.each([
  ['unchanged', 'محل 3'],
  ['edited', 'محل 4'],
])('after a lost reply and a restart, the %s draft finds the first record', async (_, name) => {
  await type('Name', 'محل 3');
  loseReply('POST /units');
  await press('Send');
  await screen.findByText(/تعذّر الوصول إلى الخادم/);
  await restartApp();
  await goTo('UnitEditor');
  await type('Name', name);
  await press('Send');
  await finished();
  expect(mockForm.onDone.mock.calls[0][0].name).toBe('محل 3');
  expect(await unitNames()).toEqual(['محل 3']);
});

test("the schema's error shows beside its field, and nothing is sent", async () => {
  await press('Send');
  expect(await screen.findByText('هذا الحقل مطلوب.')).toBeVisible();
  expect(requests).not.toContain('POST /units');
});

test("the server's field error shows the same way", async () => {
  mockForm.schema = z.any();
  await restartApp();
  await goTo('UnitEditor');
  await press('Send');
  expect(await screen.findByText('هذا الحقل مطلوب.')).toBeVisible();
  expect(requests).toContain('POST /units');
});

test('submit is disabled while offline', async () => {
  await goOffline();
  expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled();
});
