import { Linking } from 'react-native';
import { goOffline, openApp, press, restartApp, seed } from './support/app';

const PRIVACY_URL = 'https://example.com/privacy';

beforeEach(() => jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true));

test("sign-in links to the server's privacy page, also after an offline start", async () => {
  await openApp();
  await press('سياسة الخصوصية', 'link');
  await goOffline();
  await restartApp({ stored: PRIVACY_URL });
  await press('سياسة الخصوصية', 'link');
  expect(Linking.openURL.mock.calls).toEqual([[PRIVACY_URL], [PRIVACY_URL]]);
});

test("Profile links to the server's privacy page", async () => {
  await openApp(await seed.tenant());
  await press('حسابي', 'tab');
  await press(/سياسة الخصوصية/);
  expect(Linking.openURL).toHaveBeenCalledWith(PRIVACY_URL);
});
