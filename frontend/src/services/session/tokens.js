// The stored tokens are the true ones: another tab, or the background task, may have replaced them.
import { createStore } from '../../utils/store';
import { secrets } from '../device/secrets';

const KEY = 'tokens';

/** `{accessToken, refreshToken}`, or null without a session. */
export const tokens = createStore(null);

// One at a time, so that a slow read can't bring back what a later write replaced.
let last = Promise.resolve();
const inTurn = (work) => (last = last.then(work, work));

export const readStoredTokens = async () => JSON.parse(await secrets.getItem(KEY));

async function store(pair) {
  tokens.set(pair && { accessToken: pair.accessToken, refreshToken: pair.refreshToken });
  await (pair ? secrets.setItem(KEY, JSON.stringify(tokens.get())) : secrets.removeItem(KEY));
}

export const loadTokens = () => inTurn(async () => tokens.set(await readStoredTokens()));

export const saveTokens = (pair) => inTurn(() => store(pair));

export const clearTokens = () => saveTokens(null);

let lastRenewal = {};

// Two tabs with a storage each can refresh one token at once. Using both successors would end the
// session, so each tab keeps the one that sorts first.
const winsTie = (refreshToken, pair, stored) =>
  lastRenewal.from === refreshToken &&
  lastRenewal.to === stored?.refreshToken &&
  pair?.refreshToken < lastRenewal.to;

/** Stores what a refresh gave, or null, unless a sign-out or a quicker refresh came first. */
export const replaceTokens = (refreshToken, pair) =>
  inTurn(async () => {
    const stored = await readStoredTokens();
    if (stored?.refreshToken !== refreshToken && !winsTie(refreshToken, pair, stored))
      return tokens.set(stored);
    lastRenewal = { from: refreshToken, to: pair?.refreshToken };
    await store(pair);
  });
