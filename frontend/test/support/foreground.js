import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Tells the app that it is now `active` or in the `background`. */
export function setAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}

export async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}
