// Calls the API over HTTP, as an outside program would.
import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { makePdf } from './sample-files.js';

// The terminal names a number by its last four digits, so those don't repeat.
let phonesMade = 0;
const fourDigits = (number) => String(number % 10_000).padStart(4, '0');
export const newPhone = () =>
  `+9665${fourDigits(2000 + randomInt(8000))}${fourDigits(phonesMade++)}`;

/** `call` gives `{status, headers, body}` whatever the outcome. The verbs insist on success. */
export function clientFor(server, accessToken, ownHeaders) {
  async function call(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(server.url + path, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...ownHeaders,
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const repliesJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: repliesJson ? JSON.parse(bytes) : bytes,
    };
  }

  const verb = (method) => async (path, body, headers) => {
    const reply = await call(method, path, body, headers);
    assert.ok(
      reply.status < 300,
      `${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`,
    );
    return reply.body;
  };

  function sendFile(bytes, name = 'receipt.pdf', type = '') {
    const form = new FormData();
    form.append('file', new Blob([bytes], { type }), name);
    return call('POST', '/files', form);
  }

  return {
    call,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
    list: async (path) => (await verb('GET')(path)).items,
    sendFile,
    /** By default, a PDF whose bytes no other upload has. */
    async upload(bytes = Buffer.concat([makePdf(), Buffer.from(`\n%${randomUUID()}\n`)])) {
      const { status, body } = await sendFile(bytes);
      assert.equal(status, 201, JSON.stringify(body));
      return body.path;
    },
  };
}

/** An account that has long gone unused needs its `fullName`. */
export async function verifiedSession(server, phone, fullName) {
  const nobody = clientFor(server);
  await nobody.post('/auth/otp/send', { phone });
  return nobody.post('/auth/otp/verify', { phone, code: await server.lastCode(phone), fullName });
}

/** A client for a new account, with its user's fields. `signInAgain` follows a jump of the clock. */
export async function signUp(
  server,
  role,
  { phone = newPhone(), fullName = `${role} ${randomUUID()}` } = {},
) {
  const person = {
    async signInAgain() {
      const { accessToken, refreshToken } = await verifiedSession(server, phone, fullName);
      Object.assign(person, clientFor(server, accessToken), { accessToken, refreshToken });
    },
  };
  await person.signInAgain();
  return Object.assign(person, await person.post('/me', { fullName, role }));
}

export function assertRefused(reply, status, code) {
  assert.deepEqual({ status: reply.status, code: reply.body.code }, { status, code });
}
