import { locale } from '../../locales';
import { applyDirection } from './direction';
import { storage } from './storage';

const KEY = 'locale';

/** The app starts in Arabic whatever the device's language. */
export async function restoreLanguage() {
  locale.set((await storage.getItem(KEY)) ?? 'ar');
  await applyDirection();
}

export async function saveLanguage(next) {
  await storage.setItem(KEY, next);
  await restoreLanguage();
}
