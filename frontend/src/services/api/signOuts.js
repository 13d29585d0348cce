// A sign-out waits here until the server has heard it. What waits is a hash, which opens nothing.
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { lastingStorage } from '../device/storage';
import { client } from './client';

const PREFIX = 'signedOut:';

export async function noteSignOut({ refreshToken }) {
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, refreshToken);
  await lastingStorage.setItem(PREFIX + hash, 'waiting');
}

async function send(key) {
  const body = { refreshTokenHash: key.slice(PREFIX.length) };
  await client.post('/auth/revoke', body, { anonymous: true });
  await lastingStorage.removeItem(key);
}

/** One that fails stays for the next connection. */
export async function sendSignOuts() {
  const keys = await lastingStorage.getAllKeys();
  await Promise.allSettled(keys.filter((key) => key.startsWith(PREFIX)).map(send));
}
