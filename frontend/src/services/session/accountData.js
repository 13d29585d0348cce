import { storage } from '../device/storage';

const OWNER_KEY = 'owner';
const PREFIX = 'account:';
const cleanUps = new Set();
let ownerId = null;

/** Registers a wipe that runs at sign-out, and when another account signs in on this phone. */
export function onSignOut(cleanUp) {
  cleanUps.add(cleanUp);
  return () => cleanUps.delete(cleanUp);
}

export async function wipeAccountData() {
  ownerId = null;
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  await storage.multiRemove([OWNER_KEY, ...keys]);
  await Promise.allSettled([...cleanUps].map(async (cleanUp) => cleanUp()));
}

export const readOwner = () => storage.getItem(OWNER_KEY);

/** Hands the phone's stored data to an account, wiping what another one left. */
export async function claimAccountData(userId) {
  if ((await readOwner()) !== userId) await wipeAccountData();
  await storage.setItem(OWNER_KEY, userId);
  ownerId = userId;
}

/** One account's part of the storage. It drops writes that arrive after the wipe. */
export function accountStorage(userId) {
  const scoped = (key) => `${PREFIX}${userId}:${key}`;
  return {
    getItem: (key) => storage.getItem(scoped(key)),
    removeItem: (key) => storage.removeItem(scoped(key)),
    async setItem(key, value) {
      if (ownerId === userId) await storage.setItem(scoped(key), value);
    },
  };
}
