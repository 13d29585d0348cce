import { makePdf } from './sample-files.js';
import { newPhone } from './client.js';
import { LEASE_A, newTenancy, OFFER, REQUEST, UNIT } from './tenancy.js';

/**
 * A tenancy with one of each record, and a valid call of each route on it, as
 * `{path, body, by, otherParty}`. `by` makes it succeed; `otherParty` is the status that the other
 * side of the lease gets instead. `own` marks a route that only ever reaches the caller's own data.
 */
export async function everyRoute(server) {
  const a = await newTenancy(server);
  const { landlord, tenant, unit, lease } = a;
  const spare = await newTenancy(server, { landlord, tenant });
  const emptyUnit = await landlord.post('/units', UNIT);
  const [paid, waiting, request] = [
    await a.record(1, '15000'),
    await a.submit(2, '15000'),
    await a.openRequest(),
  ];
  const offer = await landlord.post('/offers', { ...OFFER, unitId: unit.id });
  const [notice] = await landlord.list('/notifications');
  const upload = new FormData();
  upload.append('file', new Blob([makePdf()]), 'a.pdf');

  const open = (body) => ({ open: true, body });
  const own = (body) => ({ own: true, by: landlord, body });
  const shared = (path, body) => ({ path, body, by: tenant, otherParty: body ? 201 : 200 });
  const only = (by, otherParty) => (path, body) => ({ path, body, by, otherParty });
  const [landlordsMove, tenantsMove, landlordsRecord] = [
    only(landlord, 403),
    only(tenant, 403),
    only(landlord, 404),
  ];

  const calls = {
    'GET /health': open(),
    'GET /openapi.json': open(),
    'GET /auth/options': open(),
    'POST /auth/otp/send': open({ phone: newPhone() }),
    'POST /auth/otp/verify': open({ phone: newPhone(), code: '000000' }),
    'POST /auth/refresh': open({ refreshToken: landlord.refreshToken }),
    'POST /auth/sign-out': own(),
    'POST /me': own({ fullName: 'سارة', role: 'tenant' }),
    'GET /me': own(),
    'PATCH /me': own({
      fullName: 'سارة',
      remindDaysBefore: 5,
      pushToken: 'token',
      locale: 'en',
      activeRole: 'landlord',
    }),
    'DELETE /me': own(),
    'GET /home': own(),
    'GET /units': own(),
    'POST /units': own(UNIT),
    'GET /units/:id': landlordsRecord(`/units/${unit.id}`),
    'PATCH /units/:id': landlordsRecord(`/units/${unit.id}`, UNIT),
    'DELETE /units/:id': landlordsRecord(`/units/${emptyUnit.id}`),
    'GET /leases': own(),
    'POST /leases': landlordsRecord('/leases', {
      ...LEASE_A,
      unitId: emptyUnit.id,
      tenantPhone: newPhone(),
      tenantName: 'ريم',
      deposit: 1,
    }),
    'GET /leases/:id': shared(`/leases/${lease.id}`),
    'PATCH /leases/:id': landlordsMove(`/leases/${spare.lease.id}`, {
      ...LEASE_A,
      deposit: 1,
      status: 'terminated',
      terminatedOn: '2025-02-01',
    }),
    'DELETE /leases/:id': landlordsMove(`/leases/${spare.lease.id}`),
    'POST /leases/:id/paid-through': landlordsMove(`/leases/${spare.lease.id}/paid-through`, {
      date: '2025-01-01',
    }),
    'POST /leases/:id/decline': tenantsMove(`/leases/${spare.lease.id}/decline`),
    'GET /installments': shared(`/installments?leaseId=${lease.id}`),
    'GET /installments/:id': shared(`/installments/${waiting.installmentId}`),
    'POST /files': own(upload),
    'GET /files/:path': shared(`/files/${waiting.receiptPath}`),
    'GET /confirmations': own(),
    // The landlord may record a payment, but not with a receipt that someone else uploaded.
    'POST /confirmations': only(tenant, 422)(
      '/confirmations',
      a.paymentOf(3, '15000', { receiptPath: waiting.receiptPath, note: 'ملاحظة' }),
    ),
    'GET /confirmations/:id': shared(`/confirmations/${waiting.id}`),
    'PATCH /confirmations/:id': landlordsMove(`/confirmations/${waiting.id}`, {
      status: 'approved',
      shortfall: 'keep',
      expectedBalance: '15000',
    }),
    'GET /documents': own(),
    'POST /documents': landlordsMove('/documents', {
      type: 'invoice',
      amount: 1,
      issueDate: '2025-01-01',
      number: '7',
      leaseId: lease.id,
    }),
    'GET /documents/:id': shared(`/documents/${paid.documentId}`),
    'GET /documents/:id/pdf': shared(`/documents/${paid.documentId}/pdf`),
    'GET /offers': own(),
    'POST /offers': landlordsRecord('/offers', { ...OFFER, unitId: unit.id }),
    'GET /offers/:id': landlordsRecord(`/offers/${offer.id}`),
    'PATCH /offers/:id': landlordsRecord(`/offers/${offer.id}`, { ...OFFER, status: 'sent' }),
    'DELETE /offers/:id': landlordsRecord(`/offers/${offer.id}`),
    'GET /requests': own(),
    'POST /requests': tenantsMove('/requests', { ...REQUEST, unitId: unit.id, photoPaths: [] }),
    'GET /requests/:id': shared(`/requests/${request.id}`),
    'PATCH /requests/:id': landlordsMove(`/requests/${request.id}`, { status: 'in_progress' }),
    'GET /requests/:id/comments': shared(`/requests/${request.id}/comments`),
    'POST /requests/:id/comments': shared(`/requests/${request.id}/comments`, { body: 'شكرًا' }),
    'GET /notifications': own(),
    'PATCH /notifications': own({ read: true }),
    'PATCH /notifications/:id': landlordsRecord(`/notifications/${notice.id}`, { read: true }),
  };
  return { a, offer, waiting, paid, calls };
}
