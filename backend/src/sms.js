// An SMS sender is a function of `{to, text}` that throws when the message did not go.
const GATEWAY_TIMEOUT = 10_000;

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

/** Its errors quote neither the address nor the reply, which can hold secrets and numbers. */
export function gatewaySender({ url, method, headers: extraHeaders, body, success }) {
  const headers = new Headers(extraHeaders);
  if (method !== 'GET' && !headers.has('content-type'))
    headers.set('content-type', 'application/json');
  const escapeBody = headers.get('content-type')?.includes('json')
    ? escapeForJson
    : encodeURIComponent;

  return async (message) => {
    const response = await fetch(fill(url, message, encodeURIComponent), {
      method,
      headers,
      body: method === 'GET' ? undefined : fill(body, message, escapeBody),
      redirect: 'manual',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT),
    }).catch((error) => {
      throw new Error(`The SMS gateway could not be reached (${error.cause?.code ?? error.name}).`);
    });
    const reply = await response.text();
    if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}.`);
    if (success && !success.test(reply))
      throw new Error("The SMS gateway's reply did not match SMS_SUCCESS.");
  };
}

export function terminalSender({ to, text }) {
  console.log(`SMS to …${to.slice(-4)}: ${text}`);
}
