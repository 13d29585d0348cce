import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Pdf from 'react-native-pdf';
import { errorText } from 'rental-lease-management/rules/text/errors';
import { navigationRef } from '../src/navigation/navigationRef';
import { fileUrl } from '../src/services/files';
import { openFile } from '../src/services/files/downloads';
import { signOut } from '../src/services/api/sessions';
import { forgetSession } from '../src/services/session/session';
import { saveTokens } from '../src/services/session/tokens';
import { bytesAt } from './native/media';
import {
  goOffline,
  goOnline,
  goTo,
  loseRequest,
  openApp,
  press,
  requests,
  restartApp,
  seed,
  type,
} from './support/app';
import { filesOnPhone, makePdf, makePhoto } from './support/phoneFiles';

const PDF = makePdf({ pages: 12 });
let landlord, url;

const view = (params) => goTo('Viewer', { url, title: 'Offer', ...params });
const pdfProps = () => screen.UNSAFE_getByType(Pdf).props;
const downloads = () => requests.filter((name) => name === `GET ${url}`).length;
const opened = () => screen.findByText('Page 1 of 12');

beforeEach(async () => {
  landlord = await seed.landlord();
  url = fileUrl(await seed.upload(landlord, PDF));
  await openApp(landlord, { language: 'en' });
});

describe('a PDF', () => {
  test('is shown from a private copy, fetched after the token is refreshed', async () => {
    await saveTokens({ ...landlord.tokens, accessToken: 'expired' });
    await view();
    await opened();
    const { source, trustAllCerts } = pdfProps();
    expect(source).toEqual({ uri: expect.stringMatching(/^file:.*\/cache\/downloads\/.*\.pdf$/) });
    expect(trustAllCerts).toBe(false);
    expect(PDF.equals(bytesAt(source.uri))).toBe(true);
  });

  test('jumps to a page typed in any digits, and refuses one that it lacks', async () => {
    await view();
    await press('Page 1 of 12');
    await type('Page number', '13');
    await press('Go');
    await screen.findByRole('button', { name: 'Go' });
    await type('Page number', '٧');
    await press('Go');
    await screen.findByText('Page 7 of 12');
  });

  test('zooms by gesture alone, since a changed prop would reload it', async () => {
    const settings = () => JSON.stringify({ ...pdfProps(), ref: null });
    await view();
    await opened();
    const atOpening = settings();
    act(() => pdfProps().onPageChanged(5));
    await screen.findByText('Page 5 of 12');
    expect(settings()).toBe(atOpening);
    expect(pdfProps().enableDoubleTapZoom).toBe(true);
    expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
  });

  test('is shared under a safe name', async () => {
    await view({ fileName: 'عرض إيجار: \u2068شقة 1/2\u2069.pdf' });
    await opened();
    await press('Share');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect(decodeURIComponent(uri)).toMatch(/\/عرض إيجار شقة 1 2\.pdf$/);
    expect([mimeType, PDF.equals(bytesAt(uri))]).toEqual(['application/pdf', true]);
    await signOut();
    expect(filesOnPhone()).toEqual([]);
  });
});

test('a PDF receipt is reviewed as a picture, and only the viewer mounts the native view', async () => {
  await forgetSession();
  screen.unmount();
  const { tenant, landlord: reviewer, installments } = await seed.tenancy();
  const receiptPath = await seed.upload(tenant, PDF);
  const { id } = await seed.confirmation(tenant, installments[0], { receiptPath });
  await openApp(reviewer, { language: 'en' });
  await goTo('Review', { id });
  const picture = await screen.findByTestId('preview', { includeHiddenElements: true });
  expect(picture.props.source.uri).not.toMatch(/\.pdf$/);
  expect(screen.UNSAFE_queryByType(Pdf)).toBeNull();
  await press(/^Open Receipt/i);
  await opened();
});

test('a photo pinches and turns', async () => {
  url = fileUrl(await seed.upload(landlord, await makePhoto()));
  await view();
  const layout = { width: 300, height: 400 };
  fireEvent(await screen.findByTestId('photo-frame'), 'layout', { nativeEvent: { layout } });
  await screen.findByRole('button', { name: 'Rotate' });
  const pose = () => {
    const { width, transform } = StyleSheet.flatten(screen.getByTestId('photo').props.style);
    const { scale, rotate } = Object.assign({}, ...transform);
    return { width: Math.round(width * scale), rotate };
  };
  expect(pose()).toEqual({ width: 300, rotate: '0deg' });

  const fingers = { focalX: 150, focalY: 200 };
  act(() =>
    fireGestureHandler(
      getByGestureTestId('photo-pinch'),
      [1, 1, 2].map((scale) => ({ scale, ...fingers })),
    ),
  );
  await waitFor(() => expect(pose().width).toBe(600));
  await press('Rotate');
  await waitFor(() => expect(pose()).toEqual({ width: 225, rotate: '90deg' }));
});

describe('the copy on the phone', () => {
  test('reopens offline, after a restart', async () => {
    await view();
    await opened();
    await restartApp();
    await goOffline();
    await view();
    await opened();
    expect(downloads()).toBe(1);
  });

  test('is fetched once for two that ask together', async () => {
    openFile({ url });
    await view();
    await opened();
    expect(downloads()).toBe(1);
  });

  test('of a drawn document is renewed when online, and never stands in for another version', async () => {
    const fields = { type: 'invoice', amount: '500', issueDate: '2025-01-01' };
    url = `/documents/${(await landlord.api.post('/documents', fields)).id}/pdf`;
    const first = await openFile({ url });
    await openFile({ url });
    expect(downloads()).toBe(2);
    await goOffline();
    expect(await openFile({ url })).toEqual(first);
    await expect(openFile({ url, version: '2025-02-01T10:00:00.000Z' })).rejects.toThrow('Network');
  });

  test('is not made if the account signs out during the download', async () => {
    const outcome = openFile({ url }).catch((error) => error.message);
    while (downloads() === 0) await Promise.resolve();
    await forgetSession();
    expect(await outcome).toMatch(/signed out/);
    expect(filesOnPhone()).toEqual([]);
  });
});

describe('failures', () => {
  test('a file never opened says so offline, and opens when the connection returns', async () => {
    await goOffline();
    await view();
    await screen.findByText(/isn’t saved on the device yet/);
    await goOnline();
    await opened();
  });

  test('a dropped download can be tried again', async () => {
    loseRequest(`GET ${url}`);
    await view();
    await press('Try again');
    await opened();
  });

  test('someone else’s file is reported as unavailable', async () => {
    await view({ url: fileUrl(await seed.upload(await seed.landlord(), PDF)) });
    await screen.findByText('This file is no longer available to you.');
  });

  test('a refusal is told in the server’s words', async () => {
    await view({ url: '/exports/payments?from=2025-02-01&to=2025-01-01' });
    await screen.findByText(errorText('range_backwards', 'en'));
  });

  test('a copy that won’t render is fetched afresh on retry', async () => {
    await view();
    await opened();
    new File(pdfProps().source.uri).write('spoiled');
    await act(async () => navigationRef.goBack());
    await view();
    await screen.findByText(/can’t be shown here/);
    await press('Try again');
    await opened();
    expect(downloads()).toBe(2);
  });
});
