import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gatewaySender } from '../src/sms.js';
import { assertRefused, clientFor, newPhone } from './support/client.js';
import { mockGateway } from './support/gateway.js';
import { startServer } from './support/server.js';

const MESSAGE = { to: '+966501234567', text: 'رمز "1&2"' };

test('by default the gateway gets a JSON POST', async (t) => {
  const gateway = await mockGateway(t, '/send');
  await gateway.send(MESSAGE);
  const [{ method, headers, body }] = gateway.requests;
  assert.deepEqual(
    [method, headers['content-type'], JSON.parse(body)],
    ['POST', 'application/json', MESSAGE],
  );
});

test('settings reshape it into a query string with UTF-16 hex', async (t) => {
  const gateway = await mockGateway(t, '/send?to={toDigits}&plus={to}&hex={textHex}', {
    SMS_METHOD: 'get',
  });
  await gateway.send({ ...MESSAGE, text: 'رمز 1' });
  assert.deepEqual(
    [gateway.requests[0].method, gateway.requests[0].url],
    ['GET', '/send?to=966501234567&plus=%2B966501234567&hex=06310645063200200031'],
  );
});

test('settings reshape it into a form with headers', async (t) => {
  const SMS_HEADERS =
    '{"Content-Type":"application/x-www-form-urlencoded","Authorization":"Bearer key"}';
  const gateway = await mockGateway(t, '/', { SMS_HEADERS, SMS_BODY: 'to={to}&text={text}' });
  await gateway.send(MESSAGE);
  const [{ headers, body }] = gateway.requests;
  assert.deepEqual(
    [headers.authorization, Object.fromEntries(new URLSearchParams(body))],
    ['Bearer key', MESSAGE],
  );
});

test('user:pass@ in the address is sent as Basic authorization', async (t) => {
  const gateway = await mockGateway(t, '/send', {}, 'me:p%40ss%3A1@');
  await gateway.send(MESSAGE);
  assert.equal(gateway.requests[0].headers.authorization, `Basic ${btoa('me:p@ss:1')}`);
});

async function serverBehind(t, sendSms) {
  const log = [];
  const server = await startServer({ sendSms, logStream: { write: (line) => log.push(line) } });
  t.after(server.close);
  const call = (path, body) => clientFor(server).call('POST', `/auth/otp/${path}`, body);
  return { log, call };
}

const codeIn = (request) => JSON.parse(request.body).text.match(/\d{6}/)[0];

test('a refused send is a 503 that counts for nothing and logs no secret', async (t) => {
  const gateway = await mockGateway(t, '/send?key=hush&to={to}', { SMS_SUCCESS: '^Success' });
  const { log, call } = await serverBehind(t, gateway.send);
  const phone = newPhone();

  for (const answer of [
    (response) => response.writeHead(401).end('Success'),
    (response) => response.end(`Error: no credit for ${phone}`),
    (response) => response.writeHead(302, { location: '/elsewhere' }).end(),
  ]) {
    gateway.answer = answer;
    assertRefused(await call('send', { phone }), 503, 'code_not_sent');
    const code = codeIn(gateway.requests.at(-1));
    assertRefused(await call('verify', { phone, code }), 422, 'code_expired');
  }
  assert.equal(log.length, 3);
  assert.doesNotMatch(log.join(), new RegExp(`hush|${phone.slice(4)}`));

  gateway.answer = (response) => response.end('Success');
  assert.deepEqual((await call('send', { phone })).body, { resendAfter: 60, uncertain: false });
  assert.equal(
    (await call('verify', { phone, code: codeIn(gateway.requests.at(-1)) })).status,
    200,
  );
});

test('a gateway that is down has sent nothing', async (t) => {
  const gateway = await mockGateway(t, '/send');
  gateway.stop();
  await assert.rejects(gateway.send(MESSAGE), { mayHaveGone: false, message: /ECONNREFUSED/ });
});

for (const [fault, answer] of Object.entries({
  'answers with a 5xx': (response) => response.writeHead(502).end(),
  'hangs up': (response) => response.destroy(),
  'never answers': () => {},
  'never ends its answer': (response) => response.write('Succ'),
})) {
  test(`when the gateway ${fault}, the send counts and its code works`, async (t) => {
    const gateway = await mockGateway(t, '/send', { SMS_SUCCESS: '^Success' });
    gateway.answer = answer;
    const { call } = await serverBehind(t, gatewaySender({ ...gateway.config, timeout: 1500 }));
    const phone = newPhone();
    assert.deepEqual((await call('send', { phone })).body, { resendAfter: 60, uncertain: true });
    assertRefused(await call('send', { phone }), 429, 'code_too_soon');
    assert.equal(gateway.requests.length, 1);
    assert.equal((await call('verify', { phone, code: codeIn(gateway.requests[0]) })).status, 200);
  });
}
