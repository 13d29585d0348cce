import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { onSignOut } from '../src/services/session/accountData';
import { client } from '../src/services/api/client';
import { restoreSession, startSession } from '../src/services/api/sessions';
import { session } from '../src/services/session/session';
import { serializeCache } from '../src/services/api/storedCache';
import { replaceTokens, saveTokens, tokens } from '../src/services/session/tokens';
import { keychain, secureItems } from './native/secureStore';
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

test('tokens that the background task replaced are taken up, and the session lives', async () => {
  const tenant = await seed.tenant();
  await expireAccess(tenant);
  let newest = tenant.tokens;
  for (let turn = 0; turn < 2; turn += 1) newest = await tenant.api.post('/auth/refresh', newest);
  secureItems.set('tokens', JSON.stringify({ ...newest, accessToken: 'expired too' }));
  expect((await client.get('/me')).data.id).toBe(tenant.user.id);
  expect(requests.filter((name) => name === 'POST /auth/refresh')).toHaveLength(1);
});

test('a refused request is not repeated as someone who signed in on another tab', async () => {
  const [first, next] = [await seed.tenant(), await seed.landlord()];
  await startSession({ ...first.tokens, accessToken: 'expired', user: first.user });
  secureItems.set('tokens', JSON.stringify(next.tokens));
  await AsyncStorage.setItem('user', JSON.stringify(next.user));
  await expect(client.delete('/me')).rejects.toThrow('401');
  expect((await next.api.get('/me')).id).toBe(next.user.id);
});

test('tabs that refresh at once keep the same successor, whichever they hear of first', async () => {
  const pairOf = (name) => ({ accessToken: name, refreshToken: name });
  for (const successors of ['ab', 'ba']) {
    await saveTokens(pairOf('first'));
    for (const name of successors) await replaceTokens('first', pairOf(name));
    expect(tokens.get()).toEqual(pairOf('a'));
  }
  await saveTokens(null);
  await replaceTokens('first', pairOf('0'));
  expect(tokens.get()).toBeNull();
});

test('starting again during a refresh shows no sign-in, and keeps the new tokens', async () => {
  const tenant = await seed.tenant();
  await openApp(tenant);
  await expireAccess(tenant);
  const stages = new Set();
  const stop = session.subscribe(({ stage }) => stages.add(stage));
  await act(() => Promise.all([client.get('/me'), restoreSession(), restoreSession()]));
  stop();
  expect([...stages]).toEqual(['signedIn']);
  expect(tokens.get().refreshToken).not.toBe(tenant.tokens.refreshToken);
  expect(JSON.parse(secureItems.get('tokens'))).toEqual(tokens.get());
});

test('a keychain that is still locked costs nothing that is stored', async () => {
  const tenant = await seed.tenant();
  secureItems.set('tokens', JSON.stringify(tenant.tokens));
  await AsyncStorage.setItem('user', JSON.stringify(tenant.user));
  keychain.locked = true;
  await expect(restoreSession()).rejects.toThrow('locked');
  keychain.locked = false;
  await restoreSession();
  expect(session.get().user.id).toBe(tenant.user.id);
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

test('a sign-out made offline reaches the server later, and keeps no token meanwhile', async () => {
  const tenant = await seed.tenant();
  await openApp(tenant);
  await goOffline();
  await press('حسابي', 'tab');
  await press(/تسجيل الخروج/);
  await press('تسجيل الخروج');
  await screen.findByLabelText('رقم الجوال');
  await restartApp();
  expect((await storedText()) + [...secureItems.values()]).not.toContain(
    tenant.tokens.refreshToken,
  );
  expect((await tenant.api.get('/me')).id).toBe(tenant.user.id);

  await goOnline();
  await waitFor(() => expect(tenant.api.get('/me')).rejects.toThrow('401'));
  await waitFor(async () => expect(await storedText()).not.toContain('signedOut'));
});

async function expectWipedAsDeleted({ user }) {
  expect(await screen.findByText('تم حذف حسابك')).toBeVisible();
  expect(screen.queryByText(/انتهت جلستك/)).toBeNull();
  await waitFor(async () => expect(await storedText()).not.toContain(user.id));
  expect(secureItems.has('tokens')).toBe(false);
}

test('when the reply to Delete account is lost, the phone says so and is wiped', async () => {
  const { tenant } = await seed.tenancy();
  await openApp(tenant);
  await waitFor(async () => expect(await storedText()).toContain('/home'));
  await press('حسابي', 'tab');
  await press(/حذف الحساب/);
  loseReply('DELETE /me');
  loseRequest('POST /auth/refresh');
  await press('حذف نهائي');
  await expectWipedAsDeleted(tenant);
});

test('an account deleted on another device is wiped from this one', async () => {
  const { tenant } = await seed.tenancy();
  await openApp(tenant);
  await waitFor(async () => expect(await storedText()).toContain('/home'));
  await tenant.api.delete('/me');
  await press('حسابي', 'tab');
  await expectWipedAsDeleted(tenant);
});

test('a role added before going offline can be switched from and back to', async () => {
  const tenant = await seed.tenant();
  await openApp(tenant);
  await press('حسابي', 'tab');
  await waitFor(() => expect(requests).toContain('GET /me'));
  await press(/إضافة صفة المؤجر/);
  await press('إضافة');
  await screen.findByRole('tab', { name: 'الوحدات' });

  await goOffline();
  for (const [role, tab] of [
    [/التبديل إلى المستأجر/, 'العقود'],
    [/التبديل إلى المؤجر/, 'الوحدات'],
    [/التبديل إلى المستأجر/, 'العقود'],
  ]) {
    await press('حسابي', 'tab');
    await press(role);
    await screen.findByRole('tab', { name: tab });
  }
  await goOnline();
  await waitFor(async () => expect((await tenant.api.get('/me')).activeRole).toBe('tenant'));
});

test('the stored cache keeps two pages of a list, and the newest queries that fit', () => {
  const query = (name, dataUpdatedAt, data) => ({ name, state: { dataUpdatedAt, data } });
  const big = 'x'.repeat(500_000);
  const list = { pages: [1, 2, 3] };
  const queries = [
    query('small', 0, 'x'),
    query('old', 1, big),
    query('new', 2, big),
    query('list', 3, list),
  ];
  const kept = JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;
  expect(kept.map(({ name }) => name)).toEqual(['list', 'new', 'small']);
  expect(kept[0].state.data).toEqual({ pages: [1, 2] });
});
