const SHARED_KEY = 'sharedDevice';
const LOCALE_KEY = 'locale';

// Version 0.1 kept every session to its tab. One that is still open stays so.
if (sessionStorage.getItem('user') || sessionStorage.getItem('owner'))
  sessionStorage.setItem(SHARED_KEY, 'yes');

export const canShareDevice = true;

/** Whether this tab's user said that others use the browser. Nothing of theirs outlives the tab. */
export const isSharedDevice = () => sessionStorage.getItem(SHARED_KEY) !== null;

const chosenArea = () => (isSharedDevice() ? sessionStorage : localStorage);

/** Only while signed out, since nothing but the language moves with it. */
export function setSharedDevice(shared) {
  const language = chosenArea().getItem(LOCALE_KEY);
  if (shared) sessionStorage.setItem(SHARED_KEY, 'yes');
  else sessionStorage.clear();
  if (language) chosenArea().setItem(LOCALE_KEY, language);
}

const storageIn = (area) => ({
  getItem: async (key) => area().getItem(key),
  setItem: async (key, value) => area().setItem(key, value),
  removeItem: async (key) => area().removeItem(key),
  getAllKeys: async () => Object.keys(area()),
  multiRemove: async (keys) => keys.forEach((key) => area().removeItem(key)),
});

export const storage = storageIn(chosenArea);

/** For what is nobody's, and must outlast a shared browser's tab. */
export const lastingStorage = storageIn(() => localStorage);
