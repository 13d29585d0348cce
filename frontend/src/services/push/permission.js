import { createStore, useStore } from '../../utils/store';
import { storage } from '../device/storage';
import { askPermission, createChannel, readPermission } from './device';

const ASKED_KEY = 'askedForNotifications';
const permission = createStore('undetermined');

/** `granted`, `denied` or `undetermined`. */
export const usePermission = () => useStore(permission);

export const refreshPermission = async () => permission.set(await readPermission());

/** Asks once an install. Android says `denied` before the question too, so a flag remembers it. */
export async function requestPermission() {
  await createChannel();
  if (await storage.getItem(ASKED_KEY)) return refreshPermission();
  permission.set(await askPermission());
  await storage.setItem(ASKED_KEY, 'yes');
}
