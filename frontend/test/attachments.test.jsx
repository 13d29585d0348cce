import { screen, waitFor } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { limits } from 'rental-lease-management/rules/limits';
import { t } from '../src/locales';
import { markUploaded } from '../src/services/files/attachments';
import { draftFolder } from '../src/services/files/disk';
import { signOut } from '../src/services/api/sessions';
import { bytesAt, user } from './native/media';
import { requireInNode } from './native/nodeModules';
import { failRequest } from './native/network';
import {
  goOnline,
  goTo,
  loseRequest,
  openApp,
  press,
  requests,
  restartApp,
  seed,
  storedText,
  type,
} from './support/app';
import {
  attachFile,
  filesOnPhone,
  isUpright,
  makeHeic,
  makePdf,
  makePhoto,
} from './support/phoneFiles';

const SEND = 'Send for review';

let tenancy;

const goToReceiptForm = () => goTo('ConfirmPayment', { id: tenancy.installments[0].id });

async function openReceiptForm() {
  await openApp(tenancy.tenant, { language: 'en' });
  await goToReceiptForm();
}

async function openOfferForm() {
  await openApp(tenancy.landlord, { language: 'en' });
  await goTo('OfferEditor', { unitId: tenancy.unit.id });
}

async function openPhotosForm() {
  await openApp(tenancy.tenant, { language: 'en' });
  await goTo('NewRequest');
  await press('Plumbing', 'radio');
  await type(t('requests.description'), 'The kitchen tap drips.');
}

const payments = async () => (await tenancy.tenant.api.get('/confirmations')).items;

/** Sends the receipt's form, and gives the payment that it made. */
async function send(title = SEND) {
  await press(title);
  await screen.findByText(t('payments.awaiting.tenant'));
  return (await payments())[0];
}

async function sendPhotos() {
  await press(t('requests.send'));
  await screen.findByText(t('requests.timeline'));
  const [{ id }] = (await tenancy.tenant.api.get('/requests')).items;
  return (await tenancy.tenant.api.get(`/requests/${id}`)).photoPaths;
}

const draftFiles = () => filesOnPhone().filter((uri) => uri.includes('/attachments/'));
const uploads = () => requests.filter((name) => name === 'POST /files').length;
const download = (path) =>
  tenancy.landlord.api.get(`/files/${path}`, { responseType: 'arraybuffer' });
const attached = () => screen.findByRole('button', { name: 'Remove Attached file' });
const localPath = async () => (await storedText()).match(/local-[\w-]+/)[0];

async function attachReceipt(bytes, options) {
  await openReceiptForm();
  await attachFile(bytes, options);
  await attached();
}

beforeEach(async () => {
  tenancy = await seed.tenancy();
});

describe('picking', () => {
  test('a PDF arrives byte for byte, and its draft’s copy goes', async () => {
    const pdf = makePdf({ pages: 2 });
    await attachReceipt(pdf, { name: 'إيصال ١.pdf' });
    await screen.findByText(/إيصال ١\.pdf/);
    expect(filesOnPhone()).toEqual([expect.stringContaining('/document/attachments/')]);
    const { receiptPath } = await send();
    expect(pdf.equals(await download(receiptPath))).toBe(true);
    await waitFor(() => expect(draftFiles()).toEqual([]));
  });

  test('a 12-megapixel photo from the camera goes up small and upright', async () => {
    const photo = await makePhoto({ width: 3024, height: 4032, orientation: 6, grainy: true });
    expect(photo.length).toBeGreaterThan(3_000_000);
    await attachReceipt(photo, { from: 'camera' });
    const kept = filesOnPhone().map(bytesAt);
    expect(kept).toHaveLength(1);
    expect(kept[0].length).toBeLessThanOrEqual(600_000);
    expect((await requireInNode('sharp')(kept[0]).metadata()).width).toBe(1600);
    expect(await isUpright(await download((await send()).receiptPath))).toBe(true);
  });

  test('a photo over the size limit is shrunk before it is measured', async () => {
    const photo = await makePhoto({ width: 2000, height: 3000, format: 'png', grainy: true });
    expect(photo.length).toBeGreaterThan(limits.fileBytes);
    await attachReceipt(photo, { from: 'library' });
    expect(bytesAt(filesOnPhone()[0]).length).toBeLessThanOrEqual(600_000);
  });

  test('a HEIC that the phone can’t decode goes up as it is', async () => {
    await attachReceipt(makeHeic());
    expect(makeHeic().equals(bytesAt(filesOnPhone()[0]))).toBe(true);
    expect(await isUpright(await download((await send()).receiptPath))).toBe(true);
  });

  test.each([
    ['receipt', /over 10 MB/, () => Buffer.concat([makePdf(), Buffer.alloc(limits.fileBytes)])],
    ['receipt', /is empty/, () => Buffer.alloc(0)],
    ['receipt', /isn't supported/, () => Buffer.from('plain text')],
    ['pdf', /must be a PDF/, () => makePhoto()],
  ])('a %s field says at once that the file %s', async (kind, message, make) => {
    await (kind === 'pdf' ? openOfferForm() : openReceiptForm());
    await attachFile(await make(), { name: 'receipt.pdf' });
    await screen.findByText(message);
    expect([uploads(), filesOnPhone()]).toEqual([0, []]);
  });

  test('the sixth photo is blocked, and five are sent in order', async () => {
    const widths = [100, 200, 300, 400, 500, 600];
    await openPhotosForm();
    await attachFile(await Promise.all(widths.map((width) => makePhoto({ width }))), {
      from: 'library',
    });
    await screen.findByText('You can attach at most 5 photos.');
    expect(filesOnPhone()).toHaveLength(5);
    await press('Remove Photo 2');
    await attachFile(await makePhoto({ width: 700 }), { from: 'library' });
    await screen.findByText('5 of 5 photos');
    await press('Camera');
    await screen.findByText('You can attach at most 5 photos.');

    const widthOf = async (path) =>
      (await requireInNode('sharp')(await download(path)).metadata()).width;
    expect(await Promise.all((await sendPhotos()).map(widthOf))).toEqual([100, 300, 400, 500, 700]);
  });

  test.each([
    ['Camera', /needs the camera/],
    ['Photos', /needs your photos/],
  ])('denied access to %s is explained, with settings and the file picker', async (source, why) => {
    Object.assign(user, { allowsCamera: false, allowsLibrary: false });
    Linking.openSettings.mockClear();
    await openReceiptForm();
    await press(source);
    await screen.findByText(why);
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    user.picks = [{ bytes: makePdf() }];
    await press('Choose a file');
    await attached();
    expect(screen.queryByText(why)).toBeNull();
  });

  test.each([
    ['removing it', () => press('Remove Attached file')],
    ['signing out', signOut],
    [
      'starting over',
      async () => {
        await restartApp({ stored: 'draft:payment' });
        await goToReceiptForm();
        await press('Start over');
      },
    ],
  ])('a replaced file is deleted, and so is the new one on %s', async (_, leave) => {
    await attachReceipt(makePdf());
    await attachFile(makePdf({ seed: 1 }), { name: 'second.pdf' });
    await screen.findByText(/second\.pdf/);
    expect(filesOnPhone()).toHaveLength(1);
    await leave();
    await waitFor(() => expect(filesOnPhone()).toEqual([]));
  });
});

describe('uploading', () => {
  test('one failure is retried unasked', async () => {
    await attachReceipt(makePdf());
    loseRequest('POST /files');
    await send();
    expect(uploads()).toBe(2);
  });

  test("the 503 of a server's lost worker is retried unasked", async () => {
    await attachReceipt(makePdf());
    failRequest('POST /files', 503, { code: 'worker_lost', message: 'Try again.' });
    expect((await send()).status).toBe('under_review');
    expect(uploads()).toBe(2);
  });

  test('after two failures the form stays, with Retry upload', async () => {
    await attachReceipt(makePdf());
    loseRequest('POST /files');
    loseRequest('POST /files');
    await press(SEND);
    await screen.findByText(/The upload failed/);
    expect(uploads()).toBe(2);
    await goOnline();
    expect((await send('Retry upload')).status).toBe('under_review');
  });

  test('a file that went up before a failure and a restart is not sent twice', async () => {
    await attachReceipt(makePdf());
    loseRequest('POST /confirmations');
    await press(SEND);
    await screen.findByText(/Couldn’t reach the server/);
    await restartApp();
    await goToReceiptForm();
    await attached();
    await send();
    expect([uploads(), (await payments()).length]).toEqual([1, 1]);
  });

  test('an upload that the server no longer has is sent again by itself', async () => {
    await attachReceipt(makePdf());
    await markUploaded(await localPath(), 'swept-away');
    expect((await send()).receiptPath).not.toBe('swept-away');
    expect(uploads()).toBe(1);
  });

  test('a file that the server refuses gets its cause beside the field, and no retry', async () => {
    await attachReceipt(makePdf({ password: 'secret' }));
    await press(SEND);
    await screen.findByText(/The PDF needs a password/);
    expect(uploads()).toBe(1);
    await attachFile(makePdf());
    await waitFor(() => expect(screen.queryByText(/needs a password/)).toBeNull());
    await send();
  });

  test('a file that is gone from the phone is asked for again', async () => {
    await attachReceipt(makePdf());
    draftFolder.wipe();
    await press(SEND);
    await screen.findByText(/no longer on this device/);
  });

  test('a photo that was just sent is shown without a download', async () => {
    await attachReceipt(await makePhoto());
    const { receiptPath } = await send();
    await waitFor(() => {
      const shown = screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);
      expect(shown).toContainEqual(expect.stringContaining('/downloads/'));
    });
    expect(requests).not.toContain(`GET /files/${receiptPath}`);
  });

  test('a payment sent again keeps its file, which is on the server already', async () => {
    const { id, receiptPath } = await seed.confirmation(tenancy.tenant, tenancy.installments[0]);
    const rejection = { status: 'rejected', rejectReason: 'Wrong date' };
    await tenancy.landlord.api.patch(`/confirmations/${id}`, rejection);
    await openReceiptForm();
    await press(t('payments.resubmit'));
    await attached();
    expect(await send()).toMatchObject({ status: 'under_review', receiptPath });
    expect(uploads()).toBe(0);
  });
});
