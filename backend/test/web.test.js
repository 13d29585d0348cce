import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { after, describe, test } from 'node:test';
import { routes } from '../src/routes/index.js';
import { assertRefused, clientFor } from './support/client.js';
import { startServer } from './support/server.js';

const WEB = new URL('../../web', import.meta.url);
const FOR_EVER = 'public, max-age=31536000, immutable';

const server = await startServer({ demo: true });
after(server.close);
const browser = clientFor(server);
const get = (path, headers) => browser.call('GET', path, undefined, headers);
const linked = async (pattern) => String(await browser.get('/')).match(pattern)[0];

async function assertServed(path, type, caching) {
  const { status, headers, body } = await get(path);
  assert.deepEqual(
    [path, status, headers.get('content-type').split(';')[0], headers.get('cache-control')],
    [path, 200, type, caching],
  );
  assert.match(headers.get('content-security-policy'), /^default-src 'self';/);
  return body;
}

describe(
  'the web app',
  { skip: !existsSync(WEB) && 'It is not built. `npm test` builds it.' },
  () => {
    test("a screen's address gives the page, and any other unknown one the API's 404", async () => {
      const page = await assertServed('/', 'text/html', 'no-cache');
      for (const path of [
        '/app',
        '/app/',
        '/app/tenant/leases/1/schedule',
        '/app/landlord/offers?unitId=1',
      ])
        assert.deepEqual(await assertServed(path, 'text/html', 'no-cache'), page);
      for (const path of ['/leases/1/nothing', '/_expo/static/js/web/old.js', '/.inputs'])
        assertRefused(await get(path), 404, 'not_found');
    });

    test('no route of the API starts as an address or a file of the app does', () => {
      const taken = ['app', ...readdirSync(WEB)];
      assert.deepEqual(
        routes.filter(({ url }) => taken.includes(url.split('/')[1])),
        [],
      );
    });

    test('the script comes in the best encoding that the client reads', async () => {
      const path = await linked(/\/_expo[^"]+/);
      const script = await assertServed(path, 'application/javascript', FOR_EVER);
      const encodings = {
        'gzip, deflate, br, zstd': 'br',
        'gzip, deflate': 'gzip',
        identity: null,
      };
      for (const [accepted, encoding] of Object.entries(encodings)) {
        const { headers, body } = await get(path, { 'accept-encoding': accepted });
        assert.equal(headers.get('content-encoding'), encoding);
        assert.match(headers.get('vary'), /accept-encoding/i);
        assert.ok(body.equals(script));
      }
    });

    test('fonts, the manifest, its icons and the PDF reader have their types and caching', async () => {
      await assertServed(await linked(/\/fonts[^"]+/), 'font/woff2', FOR_EVER);
      await assertServed('/pdfjs/pdf.worker.min.mjs', 'application/javascript', 'no-cache');
      await assertServed('/pdfjs/wasm/openjpeg.wasm', 'application/wasm', 'no-cache');
      const { icons } = await assertServed(
        '/manifest.webmanifest',
        'application/manifest+json',
        'no-cache',
      );
      for (const { src } of icons) await assertServed(src, 'image/png', 'no-cache');
    });
  },
);
