import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { toLocalDate } from 'rental-lease-management/rules/dates';
import { createSeed } from '../../../e2e/support/seed';
import '../../App';
import { setConnected } from '../native/network';
import { secureItems } from '../native/secureStore';

export { CODE, newPhone } from '../../../e2e/support/seed';
export { loseReply, loseRequest, requests } from '../native/network';

export const seed = createSeed(process.env.TEST_SERVER_URL);

// The app is looked up at each use, since a cold start loads it anew.
export async function launch() {
  const { default: App } = require('../../App');
  render(<App />);
  await screen.findAllByRole('heading');
}

/** Starts the whole app, signed in as a seeded person if one is given. */
export async function openApp(person, { language = 'ar' } = {}) {
  await AsyncStorage.setItem('locale', language);
  if (person) {
    secureItems.set('tokens', JSON.stringify(person.tokens));
    await AsyncStorage.setItem('user', JSON.stringify(person.user));
  }
  await launch();
}

/** Everything in AsyncStorage, as one text to search. */
export async function storedText() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');
}

/** Closes the app and starts it from storage. The cache is written late: `stored` waits for it. */
export async function restartApp({ stored = '' } = {}) {
  await waitFor(async () => expect(await storedText()).toContain(stored));
  screen.unmount();
  await launch();
}

export const goOffline = () => act(async () => setConnected(false));

export const goOnline = () => act(async () => setConnected(true));

export function goTo(name, params) {
  const { navigationRef } = require('../../src/navigation/navigationRef');
  return act(async () => navigationRef.navigate(name, params));
}

/** The open sheet, since it covers all else, or the whole screen. */
function reachable() {
  const sheet = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
  return sheet ? within(sheet) : screen;
}

/** Presses a control once it is there and enabled. */
export async function press(name, role = 'button') {
  fireEvent.press(await waitFor(() => reachable().getByRole(role, { name, disabled: false })));
}

export async function type(label, text) {
  fireEvent.changeText(await waitFor(() => reachable().getByLabelText(label)), text);
}

/** Chooses a `YYYY-MM-DD` day in the native picker of the date field with this label. */
export async function pickDate(label, date) {
  await press(new RegExp(`^${label}:`));
  const picker = screen.UNSAFE_getByType('DateTimePicker');
  const inSheet = picker.props.display === 'inline';
  fireEvent(picker, 'valueChange', {}, toLocalDate(date));
  if (inSheet) await press(/^(تم|Done)$/);
}
