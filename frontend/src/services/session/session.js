import { createStore } from '../../utils/store';
import { wipeAccountData } from './accountData';
import { storage } from '../device/storage';
import { clearTokens, tokens } from './tokens';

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

export async function showUser(user) {
  session.set({ stage: 'signedIn', user });
  await storage.setItem(USER_KEY, JSON.stringify(user));
}

/** Takes a fresh copy of the signed-in user. The role on screen stays this phone's choice. */
export async function updateUser(fresh) {
  const { user } = session.get();
  if (user?.id === fresh.id) await showUser({ ...fresh, activeRole: user.activeRole });
}

/** Takes in roles that the server has shown the user to hold, as when a lease was linked. */
export async function noteRoles(held) {
  const { user } = session.get();
  const roles = [...new Set([...user.roles, ...held])];
  if (roles.length > user.roles.length) await showUser({ ...user, roles });
}

/** Removes the session and all of the account's data from this phone. */
export async function forgetSession() {
  await leave('signedOut');
  await clearTokens();
  await wipeAccountData();
}

export const readStoredUser = async () => JSON.parse(await storage.getItem(USER_KEY));
