import { currentLocale } from '../locales';
import { createStore } from '../utils/store';
import { claimAccountData, wipeAccountData } from './accountData';
import { client } from './client';
import { saveLanguage } from './language';
import { storage } from './storage';
import { clearTokens, loadTokens, saveTokens, tokens } from './tokens';

const USER_KEY = 'user';

/** `stage` is `signedOut`, `expired`, `newUser` or `signedIn`; only the last has a `user`. */
export const session = createStore({ stage: 'signedOut', user: null });

async function leave(stage) {
  session.set({ stage, user: null });
  await storage.removeItem(USER_KEY);
}

// The client drops the tokens when the server refuses to refresh them.
tokens.subscribe((held) => {
  if (!held && ['newUser', 'signedIn'].includes(session.get().stage)) leave('expired');
});

async function show(user) {
  session.set({ stage: 'signedIn', user });
  await storage.setItem(USER_KEY, JSON.stringify(user));
}

// The choice already holds on this phone, so a failure is no reason to stop the user.
const tellServer = (changes) =>
  client.patch('/me', changes).then(
    ({ data }) => updateUser(data),
    () => {},
  );

/** Opens the app for a user. Their notices and documents follow this phone's language. */
export async function enter(user) {
  await claimAccountData(user.id);
  await show(user);
  if (user.locale !== currentLocale()) tellServer({ locale: currentLocale() });
}

/** Starts from what is stored, without waiting for the network. */
export async function restoreSession() {
  session.set({ stage: 'signedOut', user: null });
  await loadTokens();
  const user = JSON.parse(await storage.getItem(USER_KEY));
  if (user && tokens.get()) await enter(user);
  // The iOS keychain outlives an uninstall; tokens without their user are such leftovers.
  else await clearTokens();
}

/** Takes the reply to a verified code. */
export async function startSession({ user, ...pair }) {
  await saveTokens(pair);
  if (user) await enter(user);
  else session.set({ stage: 'newUser', user: null });
}

/** Takes a fresh copy of the signed-in user. The role on screen stays this phone's choice. */
export async function updateUser(fresh) {
  const { user } = session.get();
  if (user?.id === fresh.id) await show({ ...fresh, activeRole: user.activeRole });
}

/** Takes in roles that the server has shown the user to hold, as when a lease was linked. */
export async function noteRoles(held) {
  const { user } = session.get();
  const roles = [...new Set([...user.roles, ...held])];
  if (roles.length > user.roles.length) await show({ ...user, roles });
}

/** Works offline for a role that the user holds. A new role needs the server, and may throw. */
export async function switchRole(activeRole) {
  const { user } = session.get();
  if (user.roles.includes(activeRole)) {
    await show({ ...user, activeRole });
    tellServer({ activeRole });
  } else {
    await show((await client.patch('/me', { activeRole })).data);
  }
}

export async function toggleLanguage() {
  const locale = currentLocale() === 'ar' ? 'en' : 'ar';
  if (session.get().user) tellServer({ locale });
  await saveLanguage(locale);
}

/** Removes the session and all of the account's data from this phone. */
export async function forgetSession() {
  await leave('signedOut');
  await clearTokens();
  await wipeAccountData();
}

export async function signOut() {
  // Leaving must work offline too. The server's session then runs out by itself.
  await client.post('/auth/sign-out', {}, { timeout: 4000 }).catch(() => {});
  await forgetSession();
}
