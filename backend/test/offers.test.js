import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { ERRORS } from '../../rules/text/errors.js';
import { assertRefused, newPhone, signUp } from './support/client.js';
import { readPdf } from './support/read-pdf.js';
import { makePdf, makePhoto } from './support/sample-files.js';
import { startServer } from './support/server.js';
import { LEASE_A, OFFER, UNIT } from './support/tenancy.js';

let server, landlord;
before(async () => {
  server = await startServer({ now: '2025-05-15T20:59:00Z' });
  landlord = await signUp(server, 'landlord');
});
after(() => server.close());

const newOffer = async (more) =>
  landlord.post('/offers', {
    ...OFFER,
    unitId: more?.unitId ?? (await landlord.post('/units', UNIT)).id,
    ...more,
  });
const change = (offer, body) => landlord.call('PATCH', `/offers/${offer.id}`, body);
const pdfText = async ({ pdfPath }) =>
  (await readPdf(await landlord.get(`/files/${pdfPath}`))).join();

test('an offer with no PDF is drawn, redrawn while a draft, and fixed once sent', async () => {
  const draft = await newOffer({ durationMonths: '٧' });
  assert.deepEqual([draft.status, draft.pdfSource], ['draft', 'drawn']);
  assert.deepEqual(
    draft.installments.map(({ month, amount }) => [month, amount]),
    [
      [1, '15000.00'],
      [4, '15000.00'],
      [7, '5000.00'],
    ],
  );
  assert.match(await pdfText(draft), /60,000\.00/);

  const { body: edited } = await change(draft, { proposedRent: '72000', pdfPath: draft.pdfPath });
  assert.match(await pdfText(edited), /72,000\.00/);
  assert.equal((await change(draft, { status: 'sent' })).body.pdfPath, edited.pdfPath);
  assertRefused(await change(draft, { proposedRent: '1000' }), 409, 'offer_not_draft');
  assertRefused(await landlord.call('DELETE', `/offers/${draft.id}`), 409, 'offer_not_draft');
});

test("the landlord's own PDF is kept byte for byte through edits, until it is dropped", async () => {
  const bytes = makePdf({ pages: 2 });
  const offer = await newOffer({ pdfPath: await landlord.upload(bytes) });
  const { body: edited } = await change(offer, { prospectName: 'ريم' });
  assert.deepEqual(await landlord.get(`/files/${edited.pdfPath}`), Buffer.from(bytes));
  assertRefused(
    await change(offer, { pdfPath: await landlord.upload(await makePhoto()) }),
    422,
    'file_not_pdf',
  );
  assert.equal((await change(offer, { pdfPath: null })).body.pdfSource, 'drawn');
});

test("a copy of a drawn offer gets its own drawing, not the old terms'", async () => {
  const first = await newOffer();
  assert.match(
    await pdfText(await newOffer({ proposedRent: '99000', pdfPath: first.pdfPath })),
    /99,000\.00/,
  );
});

test('an offer moves from draft to sent to accepted, then makes one lease', async () => {
  const offer = await newOffer();
  const lease = (startDate, endDate) =>
    landlord.call('POST', '/leases', {
      ...LEASE_A,
      startDate,
      endDate,
      unitId: offer.unitId,
      tenantPhone: newPhone(),
      offerId: offer.id,
    });
  assertRefused(await change(offer, { status: 'accepted' }), 409, 'offer_moved');
  assertRefused(await lease('2026-01-01', '2026-12-31'), 409, 'offer_not_leasable');
  await change(offer, { status: 'sent' });
  await change(offer, { status: 'accepted' });
  assertRefused(await change(offer, { status: 'declined' }), 409, 'offer_moved');
  assert.equal((await newOffer({ unitId: offer.unitId, status: 'sent' })).otherAccepted, 1);

  const { body: made } = await lease('2026-01-01', '2026-12-31');
  assert.equal((await landlord.get(`/offers/${offer.id}`)).leaseId, made.id);
  assertRefused(await lease('2027-01-01', '2027-12-31'), 409, 'offer_not_leasable');
  await landlord.delete(`/leases/${made.id}`);
  assert.equal((await landlord.get(`/offers/${offer.id}`)).leaseId, null);
});

test('a start date, a deposit and terms are kept and drawn, and can be taken off again', async () => {
  const offer = await newOffer({
    durationMonths: 7,
    startDate: '2025-08-31',
    deposit: '٥٬٠٠٠',
    terms: ' No pets\r\nNo subletting ',
  });
  assert.deepEqual([offer.deposit, offer.terms], ['5000.00', 'No pets\nNo subletting']);
  assert.deepEqual(
    offer.installments.map(({ dueDate }) => dueDate),
    ['2025-08-31', '2025-11-30', '2026-02-28'],
  );
  assert.match(await pdfText(offer), /No subletting/);
  const { body: renamed } = await change(offer, { prospectName: 'ريم' });
  assert.deepEqual([renamed.deposit, renamed.startDate], ['5000.00', '2025-08-31']);
  assertRefused(await change(offer, { terms: 'ش'.repeat(4001) }), 422, 'text_too_long');

  const { body: bare } = await change(offer, { startDate: null, deposit: '', terms: ' ' });
  assert.deepEqual(
    [bare.startDate, bare.deposit, bare.terms, bare.installments[0].dueDate],
    [null, '0.00', null, null],
  );
  assert.doesNotMatch(await pdfText(bare), /subletting/);
});

test("a draft's drawing follows its unit, landlord and language until it is sent", async () => {
  const owner = await signUp(server, 'landlord', { fullName: 'Firstname' });
  const unit = await owner.post('/units', { ...UNIT, name: 'Oldunit' });
  const draft = await owner.post('/offers', { ...OFFER, unitId: unit.id });
  const path = `/offers/${draft.id}`;
  const textOf = async ({ pdfPath }) =>
    (await readPdf(await owner.get(`/files/${pdfPath}`))).join();
  const renameUnit = (name) => owner.patch(`/units/${unit.id}`, { name });
  assert.equal((await owner.get(path)).pdfPath, draft.pdfPath);

  await renameUnit('Newunit');
  const reads = await Promise.all([owner.get(path), owner.get(path)]);
  assert.equal(reads[0].pdfPath, reads[1].pdfPath);
  assert.match(await textOf(reads[0]), /Newunit/);

  await owner.patch('/me', {
    fullName: 'Secondname',
    locale: 'en',
    payTo: { contactPhone: '0551112222' },
  });
  const [listed] = await owner.list('/offers');
  assert.match(await textOf(listed), /Rental offer.*Secondname.*\+966 55 111 2222/);

  await renameUnit('Sentunit');
  const sent = await owner.patch(path, { status: 'sent' });
  assert.match(await textOf(sent), /Sentunit/);
  await renameUnit('Laterunit');
  assert.equal((await owner.get(path)).pdfPath, sent.pdfPath);
  assert.equal((await owner.patch(path, { status: 'accepted' })).pdfPath, sent.pdfPath);
});

test("a contact number given with an offer is drawn on it and becomes the account's", async () => {
  const owner = await signUp(server, 'landlord');
  const body = { ...OFFER, unitId: (await owner.post('/units', UNIT)).id };
  const textOf = async ({ pdfPath }) =>
    (await readPdf(await owner.get(`/files/${pdfPath}`))).join();
  const bare = await owner.post('/offers', body);
  assert.doesNotMatch(await textOf(bare), /966/);
  const edited = await owner.patch(`/offers/${bare.id}`, { contactPhone: '٠٥٥١١١٢٢٢٢' });
  assert.match(await textOf(edited), /2222/);
  assert.equal((await owner.get('/me')).payTo.contactPhone, '+966551112222');
  assert.match(await textOf(await owner.post('/offers', { ...body, contactPhone: '' })), /2222/);
});

test('an accepted offer stands in the way of another only while its time lasts', async () => {
  const first = await newOffer({ status: 'sent' });
  const { unitId } = first;
  await change(first, { status: 'accepted' });
  const rivalsOf = async (more) => (await newOffer({ unitId, ...more })).otherAccepted;
  const lease = await landlord.post('/leases', {
    ...LEASE_A,
    unitId,
    tenantPhone: newPhone(),
    offerId: first.id,
  });
  assert.deepEqual([await rivalsOf(), await rivalsOf({ startDate: '2026-01-01' })], [1, 0]);
  await landlord.patch(`/leases/${lease.id}`, { status: 'terminated', terminatedOn: '2025-03-31' });
  assert.equal(await rivalsOf(), 0);

  await change(await newOffer({ unitId, status: 'sent', startDate: '2023-01-01' }), {
    status: 'accepted',
  });
  assert.equal(await rivalsOf(), 0);

  await change(await newOffer({ unitId, status: 'sent', startDate: '2027-01-01' }), {
    status: 'accepted',
  });
  assert.deepEqual([await rivalsOf(), await rivalsOf({ durationMonths: 24 })], [0, 1]);
});

test('offers expire at midnight in Riyadh, unless accepted, and an expired draft can be mended', async () => {
  const draft = await newOffer({ validUntil: '2025-05-15' });
  const lastDay = { unitId: draft.unitId, validUntil: '2025-05-15', status: 'sent' };
  const [sent, accepted] = [await newOffer(lastDay), await newOffer(lastDay)];
  await change(accepted, { status: 'accepted' });
  const idsWith = async (status) =>
    (await landlord.list(`/offers?unitId=${draft.unitId}&status=${status}`)).map(({ id }) => id);
  assert.deepEqual([await idsWith('sent'), await idsWith('expired')], [[sent.id], []]);

  server.clock.set('2025-05-15T21:00:00Z');
  assert.deepEqual(
    [await idsWith('sent'), await idsWith('expired'), await idsWith('accepted')],
    [[], [sent.id, draft.id], [accepted.id]],
  );
  assertRefused(await change(sent, { status: 'accepted' }), 409, 'offer_expired');
  assertRefused(await change(draft, { status: 'sent' }), 409, 'offer_expired');
  assert.equal(
    (await change(draft, { validUntil: '2025-06-01', status: 'sent' })).body.status,
    'sent',
  );
});

test('the refusal of a locked or damaged PDF advises no screenshot, which an offer would refuse', () => {
  for (const text of [...ERRORS.pdf_password, ...ERRORS.file_damaged])
    assert.doesNotMatch(text, /screenshot|لقطة/);
});
