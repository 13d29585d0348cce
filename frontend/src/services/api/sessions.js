// Entering and leaving an account, and the choices that the server hears of.
import { currentLocale } from '../../locales';
import { saveLanguage } from '../device/language';
import { claimAccountData } from '../session/accountData';
import { forgetSession, readStoredUser, session, showUser, updateUser } from '../session/session';
import { clearTokens, loadTokens, saveTokens, tokens } from '../session/tokens';
import { client } from './client';

// The choice already holds on this phone, so a failure is no reason to stop the user.
const tellServer = (changes) =>
  client.patch('/me', changes).then(
    ({ data }) => updateUser(data),
    () => {},
  );

/** Opens the app for a user. Their notices and documents follow this phone's language. */
export async function enter(user) {
  await claimAccountData(user.id);
  await showUser(user);
  if (user.locale !== currentLocale()) tellServer({ locale: currentLocale() });
}

/** Starts from what is stored, without waiting for the network. */
export async function restoreSession() {
  session.set({ stage: 'signedOut', user: null });
  await loadTokens();
  const user = await readStoredUser();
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

/** Works offline for a role that the user holds. A new role needs the server, and may throw. */
export async function switchRole(activeRole) {
  const { user } = session.get();
  if (user.roles.includes(activeRole)) {
    await showUser({ ...user, activeRole });
    tellServer({ activeRole });
  } else {
    await showUser((await client.patch('/me', { activeRole })).data);
  }
}

export async function toggleLanguage() {
  const locale = currentLocale() === 'ar' ? 'en' : 'ar';
  if (session.get().user) tellServer({ locale });
  await saveLanguage(locale);
}

export async function signOut() {
  // Leaving must work offline too. The server's session then runs out by itself.
  await client.post('/auth/sign-out', {}, { timeout: 4000 }).catch(() => {});
  await forgetSession();
}
