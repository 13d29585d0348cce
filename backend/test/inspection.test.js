import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, describe, test } from 'node:test';
import sharp from 'sharp';
import { limits } from '../../rules/limits.js';
import { createWorkshop } from '../src/files/workshop.js';
import {
  isUpright,
  makeDeepPng,
  makeHeic,
  makeInterlacedPng,
  makePdf,
  makePhoto,
} from './support/sample-files.js';

const workshop = createWorkshop();
after(() => workshop.close());

async function stored(upload) {
  const { bytes, contentType } = await workshop.inspect(() => upload);
  assert.ok(Buffer.isBuffer(bytes));
  assert.equal(contentType, 'image/jpeg');
  return { bytes, ...(await sharp(bytes).metadata()) };
}

async function assertTrueRed({ bytes, icc }) {
  const corner = await sharp(bytes).raw().toBuffer();
  const error = [220, 38, 38].map((part, index) => Math.abs(corner[index] - part));
  assert.ok(Math.max(...error) <= 4, `The red mark became ${corner.subarray(0, 3).join()}.`);
  assert.equal(icc, undefined);
}

describe('photos', () => {
  for (const format of ['jpeg', 'png', 'webp', 'avif']) {
    test(`${format} is stored as a JPEG of the same size`, async () => {
      const photo = await stored(makePhoto({ format, width: 240, height: 320 }));
      assert.deepEqual([photo.format, photo.width, photo.height], ['jpeg', 240, 320]);
      assert.ok(await isUpright(photo.bytes));
    });
  }

  test('HEIC is stored as a JPEG', async () => {
    const photo = await stored(makeHeic());
    assert.deepEqual([photo.format, photo.width, photo.height], ['jpeg', 300, 400]);
    assert.ok(await isUpright(photo.bytes));
  });

  test('a HEIC of two pictures gives its primary one', async () => {
    const photo = await stored(makeHeic('second-primary'));
    assert.deepEqual([photo.width, photo.height], [150, 200]);
    await assertTrueRed(photo);
  });

  const inP3 = async () =>
    sharp(await makePhoto())
      .withIccProfile('p3')
      .toBuffer();
  const deepDot = (colour, profile) => {
    const rows = Buffer.from([0, ...[...colour, 255].flatMap((part) => [part, part])]);
    return makeDeepPng({ width: 1, height: 1, rows, profile });
  };
  const coloured = {
    'a HEIC with a P3 profile': () => makeHeic('p3-profile'),
    'a HEIC that only names P3': () => makeHeic('p3-named'),
    'a JPEG in P3': inP3,
    'a 16-bit PNG': () => deepDot([220, 38, 38]),
    'a 16-bit PNG in P3': async () =>
      deepDot([202, 58, 50], (await sharp(await inP3()).metadata()).icc),
  };
  for (const [name, make] of Object.entries(coloured))
    test(`${name} keeps its colours`, async () => assertTrueRed(await stored(make())));

  for (const [format, options] of [['jpeg'], ['jpeg', { progressive: true }], ['png']]) {
    test(`a ${options ? 'progressive ' : ''}${format} that lacks its last bytes is accepted`, async () => {
      const whole = await sharp(await makePhoto())
        .toFormat(format, options)
        .toBuffer();
      for (const missing of [1, 2, 300]) {
        const photo = await stored(whole.subarray(0, -missing));
        assert.deepEqual([photo.width, photo.height], [600, 800]);
        await assertTrueRed(photo);
      }
    });
  }

  test('a PNG whose pixels start after long metadata is accepted', async () => {
    const xmp = `<x>${randomBytes(200_000).toString('hex')}</x>`;
    await assertTrueRed(
      await stored(
        sharp(await makePhoto())
          .withXmp(xmp)
          .png()
          .toBuffer(),
      ),
    );
  });

  test("an interlaced PNG of a camera's size is accepted", async () => {
    assert.equal((await stored(makeInterlacedPng(3600))).width, 1600);
  });

  for (const orientation of [3, 6, 8]) {
    test(`EXIF orientation ${orientation} is turned upright`, async () => {
      const upload = await makePhoto({ orientation });
      assert.equal(await isUpright(upload), false);
      const photo = await stored(upload);
      assert.deepEqual([photo.width, photo.height], [600, 800]);
      assert.ok(await isUpright(photo.bytes));
    });
  }

  test('location and all other metadata are dropped', async () => {
    const upload = await makePhoto({ gps: true });
    assert.ok((await sharp(upload).metadata()).exif);
    const { exif, xmp, iptc } = await stored(upload);
    assert.deepEqual([exif, xmp, iptc], [undefined, undefined, undefined]);
  });

  test('transparent parts become white', async () => {
    const { bytes } = await stored(makePhoto({ format: 'png', transparent: true }));
    const corner = sharp(bytes).extract({ left: 590, top: 0, width: 1, height: 1 });
    assert.deepEqual([...(await corner.raw().toBuffer())], [255, 255, 255]);
  });

  test('a long screenshot keeps its width, and a large photo is shrunk', async () => {
    const screenshot = await stored(makePhoto({ format: 'png', width: 1080, height: 6000 }));
    assert.deepEqual([screenshot.width, screenshot.height], [1080, 6000]);
    const photo = await stored(makePhoto({ width: 3024, height: 4032, orientation: 6 }));
    assert.deepEqual([photo.width, photo.height], [1600, 2133]);
  });
});

describe('PDFs', () => {
  const accepted = {
    'an ordinary one': makePdf({ pages: 3 }),
    'one with only an owner password': makePdf({ ownerPassword: 'owner' }),
    'one with bytes before its header': Buffer.concat([Buffer.alloc(600, ' '), makePdf()]),
    'one with the most pages allowed': makePdf({ pages: limits.pdfPages }),
  };
  for (const [name, bytes] of Object.entries(accepted)) {
    test(`${name} is stored byte for byte`, async () => {
      assert.deepEqual(await workshop.inspect(() => bytes), {
        bytes,
        contentType: 'application/pdf',
      });
    });
  }
});

describe('refusals', () => {
  const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);

  // Only the header claims the size, as in a file made to exhaust memory.
  async function claimHugeSize() {
    const bytes = await sharp(await makePhoto())
      .jpeg()
      .toBuffer();
    const frame = bytes.indexOf(Buffer.from([0xff, 0xc0]));
    bytes.writeUInt16BE(60_000, frame + 5);
    bytes.writeUInt16BE(60_000, frame + 7);
    return bytes;
  }

  const cases = [
    ['an empty file', 'file_empty', () => Buffer.alloc(0)],
    ['text', 'file_type', () => Buffer.from('إيصال')],
    ['an SVG', 'file_type', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['a GIF', 'file_type', () => makePhoto({ format: 'gif' })],
    ['half a JPEG', 'file_damaged', async () => firstHalf(await makePhoto())],
    ['half a HEIC', 'file_damaged', () => firstHalf(makeHeic())],
    ['a PDF header alone', 'file_damaged', () => Buffer.from('%PDF-1.7\n')],
    ['a PDF with no pages', 'file_damaged', () => makePdf({ pages: 0 })],
    ['a locked PDF', 'pdf_password', () => makePdf({ password: 'secret' })],
    ['a PDF with too many pages', 'pdf_pages', () => makePdf({ pages: limits.pdfPages + 1 })],
    ['a PNG that outgrows its worker', 'image_pixels', () => makeInterlacedPng(8160)],
    [
      'a PNG whose header shows that it would',
      'image_pixels',
      () => makeDeepPng({ width: 10_000, height: 10_000, interlaced: true, rows: Buffer.alloc(1) }),
    ],
    ['too many pixels', 'image_pixels', claimHugeSize],
  ];
  for (const [name, refusal, make] of cases) {
    test(`${name} gives ${refusal}`, async () => {
      const bytes = await make();
      assert.deepEqual(await workshop.inspect(() => bytes), { refusal });
    });
  }
});
