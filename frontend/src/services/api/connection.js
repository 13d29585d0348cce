import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';
import { serverUrl } from '../../config/server';
import { createStore, useStore } from '../../utils/store';
import { watchNetwork } from '../device/network';

const PROBE_EVERY_MS = 3000;

/** Whether the server answers. A phone with signal and no server is offline too. */
export const online = createStore(true);

export const useOnline = () => useStore(online);

// react-query pauses and resumes by the same flag that the banner shows.
onlineManager.setEventListener((setOnline) => {
  setOnline(online.get());
  return online.subscribe(setOnline);
});

export async function probeServer() {
  if (online.get()) return;
  await axios.get(`${serverUrl}/health`, { timeout: 10_000 }).then(
    () => online.set(true),
    () => {}, // Still offline; the next probe tries again.
  );
}

/** Follows the network and the app's foreground state until the returned function is called. */
export function watchConnection() {
  const timer = setInterval(() => focusManager.isFocused() && probeServer(), PROBE_EVERY_MS);
  const stopNetwork = watchNetwork((connected) => (connected ? probeServer() : online.set(false)));
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    clearInterval(timer);
    stopNetwork();
    appState.remove();
  };
}
