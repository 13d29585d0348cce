export default ({ a, tenant, shared, own, only, lease, spare, waiting, landlordsMove }) => ({
  'POST /leases/:id/paid-through': landlordsMove(`/leases/${spare.lease.id}/paid-through`, {
    date: '2025-01-01',
  }),
  'GET /installments': shared(`/installments?leaseId=${lease.id}`),
  'GET /installments/:id': shared(`/installments/${waiting.installmentId}`),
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
});
