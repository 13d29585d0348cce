// An SMS sender is a function of `{to, text}`. It throws unless the gateway took the message, with
// `mayHaveGone` on the error when the gateway may have sent it all the same.
import { unescape } from 'node:querystring';

const GATEWAY_TIMEOUT = 10_000;

// These come after the request has left. All other failures are of reaching the gateway.
const BROKEN_OFF = /^(TimeoutError|UND_ERR_SOCKET|ECONNRESET|EPIPE|HPE_.*)$/;

const escapeForJson = (text) => JSON.stringify(text).slice(1, -1);

function fill(template, { to, text }, escape) {
  const values = {
    to,
    toDigits: to.slice(1),
    text,
    textHex: Buffer.from(text, 'utf16le').swap16().toString('hex'),
  };
  return template.replace(/\{(to|toDigits|text|textHex)\}/g, (_, name) => escape(values[name]));
}

/** fetch refuses `user:pass@` in an address, so it goes in the header that it stands for. */
function withoutLogin(address, headers) {
  const url = new URL(address);
  if ((url.username || url.password) && !headers.has('authorization')) {
    const login = Buffer.from(unescape(`${url.username}:${url.password}`));
    headers.set('authorization', `Basic ${login.toString('base64')}`);
  }
  return Object.assign(url, { username: '', password: '' });
}

const failure = (message, mayHaveGone) => Object.assign(new Error(message), { mayHaveGone });

const causeOf = (error) => error.cause?.code ?? error.name;

/** Its errors quote neither the address nor the reply, which can hold secrets and numbers. */
export function gatewaySender(gateway) {
  const { url, method, body, success, timeout = GATEWAY_TIMEOUT } = gateway;
  const headers = new Headers(gateway.headers);
  if (method !== 'GET' && !headers.has('content-type'))
    headers.set('content-type', 'application/json');
  const escapeBody = headers.get('content-type')?.includes('json')
    ? escapeForJson
    : encodeURIComponent;

  return async (message) => {
    const address = withoutLogin(fill(url, message, encodeURIComponent), headers);
    const response = await fetch(address, {
      method,
      headers,
      body: method === 'GET' ? undefined : fill(body, message, escapeBody),
      redirect: 'manual',
      signal: AbortSignal.timeout(timeout),
    }).catch((error) => {
      const cause = causeOf(error);
      throw failure(`The SMS gateway gave no answer (${cause}).`, BROKEN_OFF.test(cause));
    });
    const reply = await response.text().catch(() => null);
    if (!response.ok)
      throw failure(`The SMS gateway answered ${response.status}.`, response.status >= 500);
    if (reply === null) throw failure("The SMS gateway's reply broke off.", true);
    if (success && !success.test(reply))
      throw failure("The SMS gateway's reply did not match SMS_SUCCESS.", false);
  };
}

export function terminalSender({ to, text }) {
  console.log(`SMS to …${to.slice(-4)}: ${text}`);
}
