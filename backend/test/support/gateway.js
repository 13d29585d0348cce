import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { readConfig } from '../../src/config.js';
import { gatewaySender } from '../../src/sms.js';

/** An SMS gateway on loopback that records requests and answers as told, with a sender for it. */
export async function mockGateway(t, path, settings, login = '') {
  const gateway = { requests: [], answer: (response) => response.end('Success') };
  const listener = createServer(async (request, response) => {
    const { method, url, headers } = request;
    gateway.requests.push({ method, url, headers, body: await text(request) });
    gateway.answer(response);
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const stop = () => listener.close().closeAllConnections();
  t.after(stop);
  const SMS_URL = `http://${login}127.0.0.1:${listener.address().port}${path}`;
  const config = readConfig({ ...settings, SMS_URL }).smsGateway;
  return Object.assign(gateway, { config, stop, send: gatewaySender(config) });
}
