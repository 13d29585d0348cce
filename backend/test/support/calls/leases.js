import { newPhone } from '../client.js';
import { LEASE_A, UNIT } from '../tenancy.js';

export default ({
  shared,
  landlordsMove,
  tenantsMove,
  unit,
  lease,
  spare,
  emptyUnit,
  own,
  landlordsRecord,
}) => ({
  'GET /units': own(),
  'POST /units': own(UNIT),
  'GET /units/:id': landlordsRecord(`/units/${unit.id}`),
  'PATCH /units/:id': landlordsRecord(`/units/${unit.id}`, UNIT),
  'DELETE /units/:id': landlordsRecord(`/units/${emptyUnit.id}`),
  'GET /leases': own(),
  'POST /leases': landlordsMove('/leases', {
    ...LEASE_A,
    unitId: emptyUnit.id,
    tenantPhone: newPhone(),
    tenantName: 'ريم',
    deposit: 1,
    paymentNote: 'عقد إيجار 20451',
    installments: [{ dueDate: '2025-01-01', amount: '60000' }],
    paidThrough: '2025-01-01',
    renewsLeaseId: lease.id,
  }),
  'GET /leases/:id': shared(`/leases/${lease.id}`),
  'PATCH /leases/:id': landlordsMove(`/leases/${spare.lease.id}`, {
    ...LEASE_A,
    deposit: 1,
    status: 'terminated',
    terminatedOn: '2025-02-01',
  }),
  'PUT /leases/:id/installments': landlordsMove(`/leases/${spare.lease.id}/installments`, {
    items: [
      { id: spare.installments[0].id, dueDate: '2025-01-01', amount: '60000' },
      { dueDate: '2025-02-01', amount: '300', label: 'مياه' },
    ],
    tableVersion: spare.lease.tableVersion,
  }),
  'DELETE /leases/:id': landlordsMove(`/leases/${spare.lease.id}`),
  'POST /leases/:id/decline': tenantsMove(`/leases/${spare.lease.id}/decline`),
});
