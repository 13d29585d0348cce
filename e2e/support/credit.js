import { todayInRiyadh } from '../../rules/dates.js';

/** A tenancy whose year is paid with 10,000 over, and a flat at 36,000 between the same two people. */
export async function overpaidTenancy(seed, fields) {
  const tenancy = await seed.tenancy(fields);
  const { landlord, tenant, lease, installments } = tenancy;
  const payment = await landlord.api.post('/confirmations', {
    installmentId: installments[0].id,
    amount: '70000',
    paidOn: todayInRiyadh(),
    method: 'bank_transfer',
    reference: 'FT25-0042',
  });
  const flat = await landlord.api.post('/leases', {
    unitId: (await seed.unit(landlord, { name: '12-B' })).id,
    tenantPhone: tenant.phone,
    startDate: lease.startDate,
    endDate: lease.endDate,
    rentAmount: '36000',
    frequency: 'quarterly',
  });
  const totalsOf = async ({ id }) => (await landlord.api.get(`/leases/${id}`)).totals;
  return { ...tenancy, payment, flat, totalsOf };
}
