import { screen, waitFor } from '@testing-library/react-native';
import { onSignOut } from '../src/services/session/accountData';
import { client } from '../src/services/api/client';
import { serializeCache } from '../src/services/api/storedCache';
import { saveTokens, tokens } from '../src/services/session/tokens';
import { secureItems } from './native/secureStore';
import {
  goOffline,
  goOnline,
  loseReply,
  loseRequest,
  openApp,
  press,
  requests,
  restartApp,
  seed,
  storedText,
} from './support/app';

const expireAccess = (person) => saveTokens({ ...person.tokens, accessToken: 'expired' });

test('five 401s at once cause one refresh', async () => {
  const tenant = await seed.tenant();
  await expireAccess(tenant);
  const replies = await Promise.all(Array.from({ length: 5 }, () => client.get('/me')));
  expect(replies.map(({ data }) => data.id)).toEqual(Array(5).fill(tenant.user.id));
  expect(requests.filter((name) => name === 'POST /auth/refresh')).toHaveLength(1);
  expect(secureItems.get('tokens')).toContain(tokens.get().refreshToken);
});

test('a refresh whose reply is lost signs no one out', async () => {
  const tenant = await seed.tenant();
  await expireAccess(tenant);
  loseReply('POST /auth/refresh');
  await expect(client.get('/me')).rejects.toThrow('Network Error');
  expect((await client.get('/me')).data.id).toBe(tenant.user.id);
});

test('a session that the server has ended returns to Phone sign-in', async () => {
  const tenant = await seed.tenant();
  await tenant.api.post('/auth/sign-out', {});
  await openApp(tenant);
  expect(await screen.findByText(/انتهت جلستك/)).toBeVisible();
  expect(secureItems.has('tokens')).toBe(false);
});

test('after a restart with no network, the last data shows under the banner', async () => {
  const { landlord, tenant, installments } = await seed.tenancy();
  await seed.confirmation(tenant, installments[0]);
  await openApp(landlord);
  await screen.findByRole('tab', { name: 'المراجعة (1)' });
  expect(requests.length).toBeLessThanOrEqual(2);

  await goOffline();
  await restartApp({ stored: '"pendingReviews":1' });
  await screen.findByRole('tab', { name: 'المراجعة (1)' });
  expect(screen.getByText('غير متصل')).toBeVisible();
  expect(await screen.findByText(/آخر مزامنة/)).toBeVisible();

  await goOnline();
  await waitFor(() => expect(screen.queryByText('غير متصل')).toBeNull());
});

test('an unreachable server counts as offline, and its return is noticed', async () => {
  const { tenant } = await seed.tenancy();
  ['GET /home', 'GET /notifications', 'GET /installments'].forEach(loseRequest);
  await openApp(tenant);
  await screen.findByText('غير متصل');
  await screen.findByRole('button', { name: /غير المقروءة/ });
  expect(screen.queryByText('غير متصل')).toBeNull();
});

test('signing out offline wipes the tokens, the cache and what else is registered', async () => {
  const tenant = await seed.tenant();
  await openApp(tenant);
  await waitFor(async () => expect(await storedText()).toContain('/home'));
  const wipeFiles = jest.fn();
  const unregister = onSignOut(wipeFiles);

  await goOffline();
  await press('حسابي', 'tab');
  await press(/تسجيل الخروج/);
  await press('تسجيل الخروج');
  await waitFor(() => expect(wipeFiles).toHaveBeenCalled());
  unregister();
  expect(await storedText()).not.toContain(tenant.user.id);
  expect(secureItems.has('tokens')).toBe(false);
  expect(await screen.findByLabelText('رقم الجوال')).toBeVisible();
});

test('the stored cache keeps two pages of a list, and the newest queries that fit', () => {
  const query = (name, dataUpdatedAt, data) => ({ name, state: { dataUpdatedAt, data } });
  const big = 'x'.repeat(500_000);
  const list = { pages: [1, 2, 3], pageParams: [null, 'a', 'b'] };
  const queries = [
    query('small', 0, 'x'),
    query('old', 1, big),
    query('new', 2, big),
    query('list', 3, list),
  ];
  const kept = JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;
  expect(kept.map(({ name }) => name)).toEqual(['list', 'new', 'small']);
  expect(kept[0].state.data).toEqual({ pages: [1, 2], pageParams: [null, 'a'] });
});
