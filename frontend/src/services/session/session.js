import { ROLES } from 'rental-lease-management/rules/enums';
import { createStore } from '../../utils/store';
import { isSharedDevice, storage } from '../device/storage';
import { wipeAccountData } from './accountData';
import { tellOtherTabs } from './otherTabs';
import { clearTokens, tokens } from './tokens';

export const USER_KEY = 'user';

/**
 * `stage` is `signedOut`, `expired`, `newUser` or `signedIn`; only the last has a `user`. Signed
 * out, `deleted` says that the account is gone.
 */
export const session = createStore({ stage: 'signedOut', user: null });

export const hasSession = () => ['newUser', 'signedIn'].includes(session.get().stage);

async function leave(state) {
  session.set({ ...state, user: null });
  await storage.removeItem(USER_KEY);
}

// The client drops the tokens when the server refuses to refresh them.
tokens.subscribe((held) => {
  if (!held && hasSession()) leave({ stage: 'expired' });
});

export async function showUser(user) {
  session.set({ stage: 'signedIn', user });
  await storage.setItem(USER_KEY, JSON.stringify(user));
}

// A role is never taken away, so a reply that lacks one is only older than the one that had it.
const withRoles = (user, held) => ({
  ...user,
  roles: ROLES.filter((role) => user.roles.includes(role) || held.includes(role)),
});

/** Takes a fresh copy of the signed-in user. The role on screen stays this phone's choice. */
export async function updateUser(fresh) {
  const { user } = session.get();
  if (user?.id === fresh.id)
    await showUser(withRoles({ ...fresh, activeRole: user.activeRole }, user.roles));
}

/** Takes in roles that the server has shown the user to hold, as when a lease was linked. */
export async function noteRoles(held) {
  const { user } = session.get();
  if (held.some((role) => !user.roles.includes(role))) await showUser(withRoles(user, held));
}

/** Removes the session and all of the account's data from this phone. */
export async function forgetSession({ deleted = false } = {}) {
  // Each step runs even if another fails, so that as little as possible is left behind.
  await Promise.allSettled([leave({ stage: 'signedOut', deleted }), clearTokens()]);
  await wipeAccountData();
}

/** `forgetSession`, in every tab of a browser that has this session. */
export async function forgetSessionEverywhere({ deleted } = {}) {
  const refreshToken = tokens.get()?.refreshToken;
  await forgetSession({ deleted });
  tellOtherTabs({ event: 'left', refreshToken, deleted, shared: isSharedDevice() });
}

export const readStoredUser = async () => JSON.parse(await storage.getItem(USER_KEY));
