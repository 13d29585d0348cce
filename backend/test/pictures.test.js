import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { DAY } from '../../rules/dates.js';
import { assertRefused, clientFor, signUp } from './support/client.js';
import { isUpright, makePdf, makePhoto, PDF_PAGE_COLOURS } from './support/sample-files.js';
import { startServer } from './support/server.js';
import { newTenancy } from './support/tenancy.js';

const server = await startServer({ env: { LOG_LEVEL: 'silent' } });
after(server.close);
const owner = await signUp(server, 'tenant');

async function pictureOf(path, size) {
  const { status, headers, body } = await owner.call('GET', `/files/${path}?size=${size}`);
  assert.deepEqual(
    [status, headers.get('content-type'), headers.get('cache-control')],
    [200, 'image/jpeg', 'no-store'],
  );
  const { width, height } = await sharp(body).metadata();
  return { bytes: body, pixels: [width, height] };
}

const photos = [
  ['a camera photo', [1500, 2000], { thumb: [173, 231], page: [1080, 1440] }],
  ['a long screenshot', [1080, 6000], { thumb: [85, 471], page: [1080, 6000] }],
  ['a tiny photo', [90, 120], { thumb: [90, 120], page: [90, 120] }],
];
for (const [name, [width, height], expected] of photos) {
  test(`${name} gives lighter pictures in its own proportions`, async () => {
    const path = await owner.upload(await makePhoto({ width, height, grainy: true }));
    const [thumb, page] = [await pictureOf(path, 'thumb'), await pictureOf(path, 'page')];
    assert.deepEqual({ thumb: thumb.pixels, page: page.pixels }, expected);
    assert.ok(thumb.bytes.length < 10_000);
    assert.ok(page.bytes.length <= (await owner.get(`/files/${path}`)).length);
    assert.ok((await isUpright(thumb.bytes)) && (await isUpright(page.bytes)));
  });
}

test("a PDF's pictures show its first page in its true colours", async () => {
  const path = await owner.upload(makePdf({ pages: 3, ownerPassword: 'owner' }));
  for (const [size, pixels] of Object.entries({ thumb: [168, 238], page: [1080, 1528] })) {
    const picture = await pictureOf(path, size);
    assert.deepEqual(picture.pixels, pixels);
    const corner = await sharp(picture.bytes).raw().toBuffer();
    PDF_PAGE_COLOURS[0].forEach((part, index) => assert.ok(Math.abs(corner[index] - part) < 8));
  }
});

test('a picture, even one already drawn, is only for those who may read its file', async () => {
  const { landlord, tenant, submit } = await newTenancy(server);
  const { receiptPath } = await submit(1, '15000');
  for (const size of ['thumb', 'page']) {
    const address = `/files/${receiptPath}?size=${size}`;
    assert.deepEqual(await tenant.get(address), await landlord.get(address));
    assertRefused(await owner.call('GET', address), 404, 'not_found');
    assertRefused(await clientFor(server).call('GET', address), 401, 'no_session');
  }
  assert.equal((await tenant.call('GET', `/files/${receiptPath}?size=9000`)).status, 422);
});

test('a file whose bytes are gone is called lost, and only to those who may read it', async () => {
  const path = await owner.upload();
  await server.parts.files.remove(path);
  for (const address of [`/files/${path}`, `/files/${path}?size=thumb`]) {
    assertRefused(await owner.call('GET', address), 404, 'file_lost');
    assertRefused(await (await signUp(server, 'tenant')).call('GET', address), 404, 'not_found');
  }
});

test('a picture is drawn once, and goes with its file', async (t) => {
  const { files } = server.parts;
  const reading = t.mock.method(files, 'read');
  const path = await owner.upload();
  await Promise.all([pictureOf(path, 'thumb'), pictureOf(path, 'thumb')]);
  await pictureOf(path, 'thumb');
  assert.equal(reading.mock.callCount(), 1);

  server.clock.advance(8 * DAY);
  await server.runDailyJob();
  await assert.rejects(
    files.picture(path, 'thumb', () => files.read(path)),
    { code: 'ENOENT' },
  );
});
