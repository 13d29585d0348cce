import { newTenancy, REFUND, REVERSAL } from '../tenancy.js';

const refund = { ...REFUND, amount: '100', note: 'فائض' };

export default async (scene) => {
  const { server, a, landlord, tenant, lease, spare, waiting } = scene;
  const { shared, own, only, landlordsMove } = scene;
  const overpaid = await newTenancy(server, { landlord, tenant });
  await overpaid.record(1, '61000');
  const ofOverpaid = `/leases/${overpaid.lease.id}`;
  const move = {
    toLeaseId: (await newTenancy(server, { landlord, tenant })).lease.id,
    amount: '1',
  };
  const refunded = await landlord.post(`${ofOverpaid}/refunds`, refund);
  const moved = await landlord.post(`${ofOverpaid}/credit-moves`, move);

  return {
    'POST /leases/:id/paid-through': landlordsMove(`/leases/${spare.lease.id}/paid-through`, {
      date: '2025-01-01',
      expectedAmount: '15000',
    }),
    'GET /leases/:id/credit': shared(`${ofOverpaid}/credit`),
    'POST /leases/:id/refunds': landlordsMove(`${ofOverpaid}/refunds`, refund),
    'PATCH /refunds/:id': landlordsMove(`/refunds/${refunded.id}`, REVERSAL),
    'POST /leases/:id/credit-moves': landlordsMove(`${ofOverpaid}/credit-moves`, move),
    'PATCH /credit-moves/:id': landlordsMove(`/credit-moves/${moved.id}`, REVERSAL),
    'GET /leases/:id/statement': shared(`${ofOverpaid}/statement`),
    'GET /leases/:id/schedules': shared(`/leases/${lease.id}/schedules`),
    'GET /installments': shared(`/installments?leaseId=${lease.id}`),
    'GET /installments/:id': shared(`/installments/${waiting.installmentId}`),
    'GET /confirmations': own(),
    // The landlord may record a payment, but not with a receipt that someone else uploaded.
    'POST /confirmations': only(tenant, 422)(
      '/confirmations',
      a.paymentOf(3, '15000', {
        receiptPath: waiting.receiptPath,
        reference: 'FT2501',
        note: 'ملاحظة',
      }),
    ),
    'GET /confirmations/:id': shared(`/confirmations/${waiting.id}`),
    'PATCH /confirmations/:id': landlordsMove(`/confirmations/${waiting.id}`, {
      status: 'approved',
      amount: '14000',
      paidOn: '2025-01-02',
      shortfall: 'keep',
      expectedBalance: '15000',
    }),
    'POST /confirmations/:id/seen': landlordsMove(`/confirmations/${waiting.id}/seen`),
  };
};
