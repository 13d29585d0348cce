import axios from 'axios';
import { serverUrl } from '../../config/server';
import { currentLocale, t } from '../../locales';
import { online } from './connection';
import { tellOtherTabs } from '../session/otherTabs';
import { forgetSessionEverywhere, readStoredUser, session } from '../session/session';
import { loadTokens, replaceTokens, tokens } from '../session/tokens';

/** The app's one HTTP client. Pass `anonymous: true` to send a request without the session. */
export const client = axios.create({ baseURL: serverUrl, timeout: 15_000 });

/** No reply came, or only a proxy's word that the server behind it is down. */
export function isUnreachable(error) {
  if (!axios.isAxiosError(error) || axios.isCancel(error)) return false;
  const { response } = error;
  return !response || ([502, 503, 504].includes(response.status) && !response.data?.code);
}

/** What to tell the user: the server's own message when it sent one. */
export function failureText(error) {
  if (isUnreachable(error)) return t('common.unreachable');
  return error.userMessage ?? error.response?.data?.message ?? t('common.failed');
}

const bearer = () => `Bearer ${tokens.get().accessToken}`;

async function refresh({ refreshToken }) {
  try {
    const { data } = await client.post('/auth/refresh', { refreshToken }, { anonymous: true });
    await replaceTokens(refreshToken, data);
    tellOtherTabs({ event: 'renewed', refreshToken, pair: data });
  } catch (error) {
    const stillHeld = tokens.get()?.refreshToken === refreshToken;
    if (error.response?.data?.code === 'account_deleted' && stillHeld)
      await forgetSessionEverywhere({ deleted: true });
    else if (error.response?.status === 401) await replaceTokens(refreshToken, null);
    throw error;
  }
}

/**
 * Returns whether it asked the server. It takes newer tokens from storage instead, since using
 * ones that were replaced would end the session.
 */
async function renewTokens() {
  const refused = tokens.get();
  await loadTokens();
  if (tokens.get()?.accessToken !== refused.accessToken) return false;
  await refresh(refused);
  return true;
}

let renewal = null;

function renewOnce() {
  renewal ??= renewTokens().finally(() => (renewal = null));
  return renewal;
}

client.interceptors.request.use((request) => {
  request.headers.set('Accept-Language', currentLocale());
  request.senderId ??= session.get().user?.id;
  if (tokens.get() && !request.anonymous) request.headers.set('Authorization', bearer());
  return request;
});

// What one account asked for is never sent again with the tokens of the next to sign in.
const isSignedIn = ({ senderId }, user = session.get().user) =>
  Boolean(tokens.get()) && (!senderId || senderId === user?.id);

client.interceptors.response.use(
  (response) => {
    online.set(true);
    return response;
  },
  async (error) => {
    if (isUnreachable(error)) online.set(false);
    else if (error.response) online.set(true);

    const request = error.config;
    if (
      error.response?.status !== 401 ||
      request.anonymous ||
      request.repeated ||
      !isSignedIn(request)
    ) {
      throw error;
    }
    // A 401 that arrives after another request's refresh needs only the new token.
    const repeated = request.headers.get('Authorization') === bearer() && (await renewOnce());
    // The tokens may now be another tab's, whose sign-in this one has yet to hear of.
    if (!isSignedIn(request, await readStoredUser())) throw error;
    return client.request({ ...request, repeated });
  },
);
