import { createStore } from '../../utils/store';
import { secrets } from '../device/secrets';

const KEY = 'tokens';

/** `{accessToken, refreshToken}`, or null without a session. */
export const tokens = createStore(null);

export async function loadTokens() {
  tokens.set(JSON.parse(await secrets.getItem(KEY)));
}

export async function saveTokens({ accessToken, refreshToken }) {
  tokens.set({ accessToken, refreshToken });
  await secrets.setItem(KEY, JSON.stringify(tokens.get()));
}

export async function clearTokens() {
  tokens.set(null);
  await secrets.removeItem(KEY);
}
