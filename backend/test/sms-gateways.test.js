// Runs the manual's settings for each gateway, with only the host changed to a mock's.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { assertRefused, clientFor } from './support/client.js';
import { mockGateway } from './support/gateway.js';
import { startServer } from './support/server.js';

const manual = readFileSync(new URL('../../docs/sign-in.md', import.meta.url), 'utf8');

const settingsFor = (name) =>
  parseEnv(manual.split(`### ${name}\n`)[1].match(/```sh\n([^]*?)```/)[1]);

const DIGITS = '966501234567';
const fromForm = (body) => Object.fromEntries(new URLSearchParams(body));

const GATEWAYS = {
  Unifonic: {
    parse: fromForm,
    body: (Body) => ({ AppSid: 'KEY', SenderID: 'NAME', Recipient: DIGITS, Body }),
    taken: [200, { success: true, errorCode: 'ER-00', data: { MessageID: 1 } }],
    refused: [200, { success: false, errorCode: 'ER-05', message: 'No balance' }],
  },
  Taqnyat: {
    authorization: 'Bearer KEY',
    body: (body) => ({ recipients: [DIGITS], sender: 'NAME', body }),
    taken: [201, { statusCode: 201, accepted: `[${DIGITS},]`, rejected: '[]' }],
    refused: [201, { statusCode: 201, accepted: '[]', rejected: `[${DIGITS},]` }],
  },
  Msegat: {
    body: (msg) => ({ userName: 'USER', apiKey: 'KEY', userSender: 'NAME', numbers: DIGITS, msg }),
    taken: [200, { code: '1', message: 'Success' }],
    refused: [200, { code: '1060', message: 'Balance is not enough' }],
  },
  '4jawaly': {
    authorization: `Basic ${btoa('KEY:SECRET')}`,
    body: (text) => ({ messages: [{ sender: 'NAME', numbers: [DIGITS], text }] }),
    taken: [200, { job_id: 'a', messages: [{ inserted_numbers: 1 }] }],
    refused: [200, { job_id: 'a', messages: [{ err_text: 'No package' }] }],
  },
  Twilio: {
    parse: fromForm,
    authorization: `Basic ${btoa('SID:TOKEN')}`,
    body: (Body) => ({ From: 'NAME', To: `+${DIGITS}`, Body }),
    taken: [201, { sid: 'SM1', status: 'queued' }],
    refused: [400, { code: 21211, message: 'Invalid number' }],
  },
};

for (const [name, { parse = JSON.parse, ...expected }] of Object.entries(GATEWAYS)) {
  test(`${name}: its refusal is reported, and a code that it takes signs in`, async (t) => {
    const settings = settingsFor(name);
    const [, login, path] = settings.SMS_URL.match(/^https:\/\/([^/]+@)?[^/]+(.*)$/);
    const gateway = await mockGateway(t, path, settings, login);
    const server = await startServer({ sendSms: gateway.send, env: { LOG_LEVEL: 'silent' } });
    t.after(server.close);
    const nobody = clientFor(server);
    function sendWhenAnswered([status, reply]) {
      gateway.answer = (response) => response.writeHead(status).end(JSON.stringify(reply));
      return nobody.call('POST', '/auth/otp/send', { phone: DIGITS });
    }

    assertRefused(await sendWhenAnswered(expected.refused), 503, 'code_not_sent');
    assert.equal((await sendWhenAnswered(expected.taken)).body.uncertain, false);
    const { method, headers, body } = gateway.requests.at(-1);
    const [text, code] = JSON.stringify(parse(body)).match(/رمز[^"]*?(\d{6})[^"]*/);
    assert.deepEqual(
      [method, headers.authorization, parse(body)],
      ['POST', expected.authorization, expected.body(text)],
    );
    assert.ok((await nobody.post('/auth/otp/verify', { phone: DIGITS, code })).accessToken);
  });
}
