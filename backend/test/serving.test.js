import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { readConfig } from '../src/config.js';
import { signUp } from './support/client.js';
import { runCommand, spawnServer } from './support/process.js';
import { makePdf } from './support/sample-files.js';
import { emptyStore } from './support/server.js';
import { stallUpload } from './support/stalling.js';

test('SIGTERM closes each kept-alive connection once it has no request, and exits 0', async (t) => {
  const store = await emptyStore();
  t.after(store.remove);
  const server = await spawnServer(store.env);
  const person = await signUp(server, 'tenant');
  // Browsers open connections ahead of need.
  const unused = connect(new URL(server.url).port, '127.0.0.1').resume();
  const [first, last] = [1, 2].map(() => stallUpload(server, person, makePdf()));
  await person.upload();

  const stopped = server.stop('SIGTERM');
  await once(unused, 'close');
  await once(first.finish().socket, 'close');
  last.finish();
  assert.deepEqual([await first.outcome, await last.outcome, await stopped], [201, 201, 0]);
});

test('a bad TRUST_PROXY is named, with what it may be', async () => {
  assert.deepEqual(await runCommand(['demo'], { TRUST_PROXY: 'loopback, true' }), {
    code: 1,
    output:
      'TRUST_PROXY: "true" is not an IP address, a CIDR range, loopback, linklocal or uniquelocal\n',
  });
  for (const TRUST_PROXY of ['1', '192.0.2.0/99', 'proxy.example'])
    assert.throws(() => readConfig({ TRUST_PROXY }), /TRUST_PROXY: "/);
  const good = ['192.0.2.0/24', '2001:db8::1', 'uniquelocal'];
  assert.deepEqual(readConfig({ TRUST_PROXY: good.join(', ') }).trustProxy, good);
});
