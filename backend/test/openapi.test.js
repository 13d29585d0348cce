import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as z from 'zod';
import { routes } from '../src/routes/index.js';
import { clientFor, newPhone } from './support/client.js';
import { makePdf } from './support/sample-files.js';
import { startServer } from './support/server.js';
import { LEASE_A, UNIT } from './support/tenancy.js';

const server = await startServer();
after(server.close);

const { paths } = await clientFor(server).get('/openapi.json');
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ path, method, ...operation })),
);

function encodeBody({ content }, body) {
  const [[type, { schema }]] = Object.entries(content);
  if (type === 'application/json') return z.fromJSONSchema(schema).parse(body);
  assert.equal(type, 'multipart/form-data');
  const form = new FormData();
  for (const name of schema.required) form.append(name, body[name]);
  return form;
}

/** Knows only what the document says, as a generated client does, and holds each reply to it. */
async function perform(operation, accessToken, { body, ...values } = {}) {
  const { path, method, parameters = [], requestBody, security, responses } = operation;
  const inThe = (place) =>
    parameters
      .filter((parameter) => parameter.in === place && parameter.name in values)
      .map(({ name }) => [name, values[name]]);
  const reply = await clientFor(server, security.length > 0 && accessToken).call(
    method.toUpperCase(),
    `${path.replace(/{(\w+)}/g, (_, name) => values[name])}?${new URLSearchParams(inThe('query'))}`,
    requestBody && encodeBody(requestBody, body),
    Object.fromEntries(inThe('header')),
  );
  const [type] = reply.headers.get('content-type').split(';');
  const described = responses[reply.status]?.content[type];
  assert.ok(described, `${operation.operationId} gave ${reply.status} ${type}.`);
  if (described.schema.format === 'binary') return reply.body;
  return z.fromJSONSchema(described.schema).parse(reply.body);
}

const apiFor = (accessToken) =>
  Object.fromEntries(
    operations.map((each) => [each.operationId, (input) => perform(each, accessToken, input)]),
  );

async function join(role, phone) {
  await apiFor().postAuthOtpSend({ body: { phone } });
  const code = server.lastCode(phone);
  const api = apiFor((await apiFor().postAuthOtpVerify({ body: { phone, code } })).accessToken);
  await api.postMe({ body: { fullName: 'سارة', role } });
  return api;
}

test('each route is one operation with a name of its own', () => {
  const names = operations.map(({ operationId }) => operationId);
  assert.deepEqual([names.length, new Set(names).size], [routes.length, routes.length]);
  for (const name of names) assert.match(name, /^[a-z]+[A-Z][A-Za-z]+$/);
});

test('a client that knows only /openapi.json confirms and approves a payment', async () => {
  const tenantPhone = newPhone();
  const [landlord, tenant] = [
    await join('landlord', newPhone()),
    await join('tenant', tenantPhone),
  ];
  const unit = await landlord.postUnits({ body: UNIT });
  const lease = await landlord.postLeases({ body: { ...LEASE_A, unitId: unit.id, tenantPhone } });
  const [due] = (await tenant.getInstallments({ leaseId: lease.id })).items;

  const { path } = await tenant.postFiles({ body: { file: new Blob([makePdf()]) } });
  const body = {
    installmentId: due.id,
    amount: due.balance,
    paidOn: '2025-01-01',
    method: 'bank_transfer',
    receiptPath: path,
  };
  const send = () => tenant.postConfirmations({ 'Idempotency-Key': 'rent-1', body });
  assert.deepEqual(await send(), await send());

  const [{ id }] = (await landlord.getConfirmations({ status: 'under_review' })).items;
  assert.deepEqual(await landlord.getFilesByPath({ path }), makePdf());
  await landlord.getFilesByPath({ path, size: 'page' });
  const approved = await landlord.patchConfirmationsById({ id, body: { status: 'approved' } });

  assert.equal((await tenant.getInstallmentsById({ id: due.id })).status, 'paid');
  assert.match(String(await tenant.getDocumentsByIdPdf({ id: approved.documentId })), /^%PDF/);
  assert.match(String(await landlord.getExportsPayments()), /^PK/);
});
