// Five months of use, with its mistakes, told through the API of the release that is being frozen.
import { riyadhMoment } from '../../../rules/dates.js';
import { newPhone, signUp } from '../support/client.js';
import { makePhoto } from '../support/sample-files.js';
import { newTenancy, OFFER, UNIT } from '../support/tenancy.js';
import { mapValues } from './stores.js';

const INVOICE = { type: 'invoice', amount: '250.50', issueDate: '2025-01-05' };
const LAST_YEAR = { startDate: '2024-01-01', endDate: '2024-12-31' };
const YEARLY = { frequency: 'annual' };

const correct = ({ landlord, lease }, change) => landlord.patch(`/leases/${lease.id}`, change);
const invoice = ({ landlord, lease }) =>
  landlord.post('/documents', { ...INVOICE, leaseId: lease.id });

async function payments({ lease }) {
  const mixed = await lease('mixed', { tenantName: 'أبو فهد', deposit: '5000' });
  await mixed.reject(await mixed.submit(1, '15000'));
  await mixed.approve(await mixed.submit(1, '14990', { note: 'حوالة الراجحي' }), {
    shortfall: 'waive',
  });
  await mixed.record(2, '5000', { shortfall: 'keep', method: 'cash' });
  await mixed.reverse(await mixed.record(2, '9000', { shortfall: 'waive' }));
  await mixed.withdraw(await mixed.submit(3, '15000'));
  await mixed.record(4, '0', { shortfall: 'waive', note: 'مقابل الترميم' });

  const surplus = await lease('surplus');
  await surplus.submit(2, '10000');
  await surplus.approve(await surplus.submit(1, '61000'));

  const backdated = await lease('backdated');
  await backdated.record(1, '30000', { paidOn: '2025-01-04' });
  await backdated.record(4, '20000', { paidOn: '2024-12-20' });
  await backdated.record(3, '25000', { paidOn: '2024-12-10' });

  const history = await lease('history', {
    ...LAST_YEAR,
    endDate: '2024-07-31',
    lastPeriod: 'prorated',
    tenant: { phone: newPhone() },
    tenantName: 'عبد الله بن أحمد',
  });
  await history.landlord.post(`/leases/${history.lease.id}/paid-through`, { date: '2024-05-01' });
  await invoice(history);
  await history.landlord.delete(`/units/${history.unit.id}`);
}

async function terminations({ lease }) {
  const prepaid = await lease('prepaid');
  await prepaid.record(1, '15000');
  await prepaid.record(3, '15000', { paidOn: '2025-01-03' });
  await prepaid.terminate('2025-05-15');

  const overpaid = await lease('overpaid');
  await overpaid.record(1, '30000');
  await overpaid.record(3, '14000', { shortfall: 'waive' });
  await overpaid.submit(4, '15000');
  await overpaid.terminate('2025-05-15');

  const partPaid = await lease('partPaid', { frequency: 'semiannual' });
  await partPaid.record(2, '4000', { shortfall: 'keep' });
  await partPaid.terminate('2025-03-01');
}

async function corrections({ lease, person }) {
  const repriced = await lease('repriced');
  await repriced.reject(await repriced.submit(4, '15000'));
  await correct(repriced, { frequency: 'semiannual', rentAmount: '50000' });

  const stranger = await person('stranger', 'tenant');
  const mistyped = await lease('mistyped', { ...YEARLY, tenant: stranger, tenantName: 'نورة' });
  await mistyped.record(1, '1000', { shortfall: 'keep', method: 'cash' });
  await mistyped.submit(1, '500');
  await mistyped.openRequest();
  await invoice(mistyped);
  const { phone } = await person('rightful', 'tenant');
  await correct(mistyped, { tenantPhone: phone, sameTenant: true });

  const declined = await lease('declined', { ...YEARLY, tenant: stranger, tenantName: 'سعد' });
  await invoice(declined);
  await stranger.post(`/leases/${declined.lease.id}/decline`);
}

async function departures({ lease, server }) {
  const left = await lease('left', {
    tenant: await signUp(server, 'tenant'),
    frequency: 'semiannual',
  });
  await left.approve(await left.submit(1, '30000'));
  await left.submit(2, '30000');
  await left.openRequest();
  await left.tenant.delete('/me');

  const landlord = await signUp(server, 'landlord');
  const orphaned = await lease('orphaned', { ...LAST_YEAR, frequency: 'semiannual', landlord });
  await orphaned.approve(await orphaned.submit(1, '30000'));
  await orphaned.submit(2, '30000');
  await landlord.delete('/me');
}

async function papers({ lease, people: { landlord, tenant } }) {
  const pdfPath = await landlord.upload();
  await landlord.post('/documents', {
    ...INVOICE,
    type: 'payment_voucher',
    number: 'س/12',
    pdfPath,
  });
  await landlord.post('/documents', { ...INVOICE, type: 'receipt_voucher' });

  const { id: unitId } = await landlord.post('/units', { ...UNIT, name: 'محل 2', type: 'shop' });
  const offer = (more) =>
    landlord.post('/offers', { ...OFFER, unitId, pdfPath, status: 'sent', ...more });
  await offer({ status: 'draft', pdfPath: undefined, durationMonths: 7 });
  await offer({ validUntil: '2025-02-01' });
  for (const status of ['declined', 'accepted'])
    await landlord.patch(`/offers/${(await offer()).id}`, { status });

  const repaired = await lease('repaired', YEARLY);
  const photoPaths = [await tenant.upload(await makePhoto({ width: 48, height: 64 }))];
  const { id } = await repaired.openRequest({ priority: 'urgent', photoPaths });
  await landlord.patch(`/requests/${id}`, { status: 'in_progress' });
  await landlord.post(`/requests/${id}/comments`, { body: 'الفني في الطريق' });
  await tenant.post(`/requests/${id}/comments`, { body: "It's fixed;\nthanks" });
  await landlord.patch(`/requests/${id}`, { status: 'resolved' });
  await tenant.patch(`/requests/${id}`, { status: 'closed' });
  await invoice(repaired);
  await lease('upcoming', { ...YEARLY, startDate: '2025-06-03', endDate: '2026-06-02' });
}

/** Gives the moment at which it ends, the people's sessions, the leases' ids and a keyed request. */
export async function tellStory(server) {
  const [people, tenancies] = [{}, {}];
  const person = async (name, role, fullName = `The ${name}`) =>
    (people[name] = await signUp(server, role, { fullName }));
  server.clock.set(riyadhMoment('2025-01-05', 12));
  const landlord = await person('landlord', 'landlord', 'عبدالرحمن القحطاني');
  const tenant = await person('tenant', 'tenant', 'أحمد الزهراني');
  const lease = async (name, terms) =>
    (tenancies[name] = await newTenancy(server, { landlord, tenant, ...terms }));

  for (const chapter of [payments, corrections, departures, papers])
    await chapter({ server, people, person, lease });
  await landlord.patch('/me', { locale: 'en' });
  await tenant.patch('/notifications', {});

  const now = riyadhMoment('2025-06-01', 12);
  server.clock.set(now);
  await server.runDailyJob();
  for (const each of Object.values(people)) await each.signInAgain();
  await terminations({ lease });
  const body = tenancies.repaired.paymentOf(1, '100', { shortfall: 'keep' });
  const request = ['/confirmations', body, { 'idempotency-key': 'reply-lost' }];

  return {
    now,
    people: mapValues(people, ({ phone, accessToken, refreshToken }) => ({
      phone,
      accessToken,
      refreshToken,
    })),
    leases: mapValues(tenancies, (tenancy) => tenancy.lease.id),
    keyed: { request, id: (await landlord.post(...request)).id },
  };
}
