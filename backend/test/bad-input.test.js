import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { limits } from '../../rules/limits.js';
import { routes } from '../src/routes/index.js';
import { assertRefused, signUp } from './support/client.js';
import { everyRoute } from './support/every-route.js';
import { makePdf, makePhoto } from './support/sample-files.js';
import { startServer } from './support/server.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const ODD_TEXT = [
  '',
  'a\0b',
  '2025-02-31',
  '0000-00-00T00:00:00Z',
  '9999-12-31',
  "' or 1=1 --",
  '%_\\',
  '__proto__',
  '-1',
  '9'.repeat(30),
  'ﷺ'.repeat(90),
  '2025-01-01_x',
  '00000000-0000-0000-0000-000000000000',
  '2025-01-01_00000000-0000-0000-0000-000000000000',
];
const ODD_VALUES = [
  ...ODD_TEXT,
  '\ud800',
  null,
  true,
  0,
  1e308,
  1.5,
  [],
  ['x'],
  {},
  { toString: 1 },
];

const postRaw = (person, path, type, body) =>
  fetch(server.url + path, {
    method: 'POST',
    body,
    headers: { authorization: `Bearer ${person.accessToken}`, 'content-type': type },
  });

for (const route of routes.filter(({ body, query, params }) => body || query || params)) {
  test(`no odd value in any field of ${route.method} ${route.url} gives a 500`, async () => {
    const { a, calls } = await everyRoute(server);
    const { path = route.url, body, by = a.landlord } = calls[`${route.method} ${route.url}`];
    const fields = new Set([...Object.keys(body ?? {}), ...Object.keys(route.body?.shape ?? {})]);
    const attempts = [
      ...[...fields].flatMap((field) =>
        ODD_VALUES.map((value) => [path, { ...body, [field]: value }]),
      ),
      ...(route.body ? ODD_VALUES.map((value) => [path, value]) : []),
      ...Object.keys(route.query?.shape ?? {}).flatMap((field) =>
        [...ODD_TEXT.map(encodeURIComponent), `1&${field}=2`].map((value) => [
          `${path.split('?')[0]}?${field}=${value}`,
        ]),
      ),
      ...(route.params
        ? [...ODD_TEXT.map(encodeURIComponent), '%E0%A4%A'].map((value) => [
            route.url.replace(/:\w+/, value),
            body,
          ])
        : []),
    ];
    for (const [oddPath, oddBody] of attempts) {
      const reply = await by.call(route.method, oddPath, oddBody);
      assert.ok(reply.status < 500, `${oddPath} ${JSON.stringify(oddBody)}`);
      if (reply.status >= 400) assert.doesNotMatch(reply.body.message, /undefined/);
    }
  });
}

test('a body that cannot be read, or is too large, is refused with its cause', async () => {
  const person = await signUp(server, 'landlord');
  for (const [path, type, body, status] of [
    ['/units', 'application/json', '{"name":', 422],
    ['/units', 'application/xml', '<unit/>', 422],
    ['/units', 'application/json', JSON.stringify({ name: 'x'.repeat(limits.bodyBytes) }), 413],
    ['/files', 'application/json', '{}', 422],
    ['/files', 'multipart/form-data', 'no boundary', 422],
    [
      '/files',
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut short',
      422,
    ],
    ['/files', 'multipart/form-data; boundary=x', '--x--\r\n', 422],
  ]) {
    const response = await postRaw(person, path, type, body);
    assert.equal(response.status, status, body.slice(0, 40));
    assert.ok((await response.json()).message);
  }
});

test('an upload is judged by its content and size, not its name or declared type', async () => {
  const person = await signUp(server, 'tenant');
  const photo = await person.sendFile(
    await makePhoto({ format: 'webp' }),
    'إيصال ١.pdf',
    'application/pdf',
  );
  assert.match(photo.body.path, /^[\da-f]{40}$/);
  const { headers } = await person.call('GET', `/files/${photo.body.path}`);
  assert.deepEqual(
    [headers.get('content-type'), headers.get('cache-control')],
    ['image/jpeg', 'no-store'],
  );

  assertRefused(
    await person.sendFile('<html><script></script></html>', 'a.png', 'image/png'),
    422,
    'file_type',
  );
  assertRefused(await person.sendFile(makePdf({ password: 'secret' })), 422, 'pdf_password');
  const pdfOf = (size) =>
    Buffer.concat([Buffer.from(makePdf()), Buffer.alloc(size, '\n')]).subarray(0, size);
  assert.equal((await person.sendFile(pdfOf(limits.fileBytes))).status, 201);
  assertRefused(await person.sendFile(pdfOf(limits.fileBytes + 1)), 413, 'file_too_large');
  assertRefused(await person.sendFile(pdfOf(3 * limits.fileBytes)), 413, 'file_too_large');
});
