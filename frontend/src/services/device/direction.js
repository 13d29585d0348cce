import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { currentDirection } from '../../locales';
import { storage } from './storage';

const RELOADED_KEY = 'reloadedFor';

/** Native views take their direction at start, so a change needs one reload. */
export async function applyDirection() {
  const direction = currentDirection();
  const rtl = direction === 'rtl';
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
  if (I18nManager.isRTL === rtl) return storage.removeItem(RELOADED_KEY);
  // If a reload didn't help, another won't. The root view's direction then does the work.
  if ((await storage.getItem(RELOADED_KEY)) === direction) return;
  await storage.setItem(RELOADED_KEY, direction);
  await reloadAppAsync('The layout direction changed');
}
