import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { readConfig } from '../src/config.js';
import { gatewaySender } from '../src/sms.js';
import { assertRefused, clientFor, newPhone } from './support/client.js';
import { startServer } from './support/server.js';

/** A gateway on loopback that records requests and answers as told. */
async function mockGateway(t, path, settings) {
  const gateway = { requests: [], answer: (response) => response.end('Success') };
  const listener = createServer(async (request, response) => {
    gateway.requests.push({
      method: request.method,
      url: request.url,
      headers: request.headers,
      body: await text(request),
    });
    gateway.answer(response);
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => listener.close().closeAllConnections());
  const config = readConfig({
    SMS_URL: `http://127.0.0.1:${listener.address().port}${path}`,
    ...settings,
  });
  return Object.assign(gateway, { send: gatewaySender(config.smsGateway) });
}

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

test('a failed send is a 503 that counts for nothing and logs no secret', async (t) => {
  const gateway = await mockGateway(t, '/send?key=hush&to={to}', { SMS_SUCCESS: '^Success' });
  const log = [];
  const server = await startServer({
    sendSms: gateway.send,
    logStream: { write: (line) => log.push(line) },
  });
  t.after(server.close);
  const phone = newPhone();
  const send = () => clientFor(server).call('POST', '/auth/otp/send', { phone });

  for (const answer of [
    (response) => response.writeHead(500).end('Success'),
    (response) => response.end(`Error: no credit for ${phone}`),
    (response) => response.writeHead(302, { location: '/elsewhere' }).end(),
    (response) => response.destroy(),
  ]) {
    gateway.answer = answer;
    assertRefused(await send(), 503, 'code_not_sent');
  }
  assert.equal(log.length, 4);
  assert.doesNotMatch(log.join(), new RegExp(`hush|${phone.slice(4)}`));

  gateway.answer = (response) => response.end('Success');
  assert.equal((await send()).status, 200);
  const [code] = JSON.parse(gateway.requests.at(-1).body).text.match(/\d{6}/);
  assert.ok((await clientFor(server).post('/auth/otp/verify', { phone, code })).accessToken);
});
