// Entering and leaving an account, and the choices that the server hears of.
import { currentLocale } from '../../locales';
import { saveLanguage } from '../device/language';
import { isSharedDevice } from '../device/storage';
import { claimAccountData, readOwner, wipeAccountData } from '../session/accountData';
import { listenToOtherTabs } from '../session/otherTabs';
import {
  forgetSession,
  forgetSessionEverywhere,
  hasSession,
  readStoredUser,
  session,
  showUser,
  updateUser,
  USER_KEY,
} from '../session/session';
import {
  clearTokens,
  loadTokens,
  readStoredTokens,
  replaceTokens,
  saveTokens,
  tokens,
} from '../session/tokens';
import { client } from './client';
import { online } from './connection';
import { noteSignOut, sendSignOuts } from './signOuts';

// Until there is a profile, the stage's own name owns what is stored: Profile setup's draft.
const NEW_USER = 'newUser';

let untold = {};

// The choice already holds on this phone, so a failure only leaves it for the next connection.
function tellServer(changes) {
  const sent = { ...untold, ...changes };
  untold = sent;
  if (Object.keys(sent).length === 0) return;
  client.patch('/me', sent).then(
    ({ data }) => {
      if (untold === sent) untold = {};
      return updateUser(data);
    },
    () => {},
  );
}

/** Opens the app for a user. Their notices and documents follow this phone's language. */
export async function enter(user) {
  untold = {};
  await claimAccountData(user.id);
  await showUser(user);
  if (user.locale !== currentLocale()) tellServer({ locale: currentLocale() });
}

async function startProfileSetup() {
  await claimAccountData(NEW_USER);
  session.set({ stage: NEW_USER, user: null });
}

async function readSession() {
  // First, because a keychain that is still locked throws, and nothing may be cleared for that.
  await loadTokens();
  const user = await readStoredUser();
  sendSignOuts();
  if (tokens.get() && user) return enter(user);
  if (tokens.get() && (await readOwner()) === NEW_USER) return startProfileSetup();
  if (hasSession()) session.set({ stage: 'signedOut', user: null });
  // The iOS keychain outlives an uninstall; tokens without their user are such leftovers.
  if (tokens.get()) await clearTokens();
}

let restoring = null;

/** Starts from what is stored, without waiting for the network. */
export function restoreSession() {
  restoring ??= readSession().finally(() => (restoring = null));
  return restoring;
}

/** Takes the reply to a verified code. */
export async function startSession({ user, ...pair }) {
  if (!user) await wipeAccountData();
  await saveTokens(pair);
  await (user ? enter(user) : startProfileSetup());
}

/** Leaves Profile setup if the profile is there already, as when the reply to making it was lost. */
export const enterIfSetUp = () =>
  client.get('/me').then(
    ({ data }) => session.get().stage === NEW_USER && enter(data),
    () => {},
  );

/** Works offline for a role that the user holds. A new role needs the server, and may throw. */
export async function switchRole(activeRole) {
  if (!session.get().user.roles.includes(activeRole))
    await updateUser((await client.patch('/me', { activeRole })).data);
  else tellServer({ activeRole });
  const { user } = session.get();
  if (user) await showUser({ ...user, activeRole });
}

export async function toggleLanguage() {
  const locale = currentLocale() === 'ar' ? 'en' : 'ar';
  if (session.get().user) tellServer({ locale });
  await saveLanguage(locale);
}

/** Works offline too: the server hears of it at the next connection. */
export async function signOut() {
  // Nothing may stop the wipe. Without the note, the server's session runs out by itself.
  await noteSignOut(tokens.get()).catch(() => {});
  await Promise.all([forgetSessionEverywhere(), sendSignOuts()]);
}

online.subscribe((connected) => {
  if (!connected) return;
  sendSignOuts();
  if (session.get().user) tellServer();
  else if (session.get().stage === NEW_USER) enterIfSetUp();
});

async function followSignOut({ refreshToken, shared, deleted }) {
  if (shared !== isSharedDevice()) return;
  const stored = await readStoredTokens();
  // A tab that slept may hear of it only after someone has signed in again.
  if (stored ? stored.refreshToken === refreshToken : !shared) await forgetSession({ deleted });
}

async function followOtherTab({ event, key, ...message }) {
  if (event === 'left') await followSignOut(message);
  if (event === 'renewed') await replaceTokens(message.refreshToken, message.pair);
  if (event === 'stored' && key === USER_KEY && !isSharedDevice()) {
    const stored = await readStoredUser();
    if (stored && stored.id !== session.get().user?.id) await restoreSession();
  }
}

listenToOtherTabs(followOtherTab);
