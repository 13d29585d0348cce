import { usePagedList, useRecord } from './queries';

export const useLeases = (params) => usePagedList('/leases', params);

export const useLease = (id) => useRecord(id && `/leases/${id}`);

export const leaseSaving = (id) =>
  id ? { method: 'patch', url: `/leases/${id}` } : { url: '/leases' };

export const terminationWithdrawal = (id, expectedEffect) => ({
  ...leaseSaving(id),
  data: { terminatedOn: null, expectedEffect },
});

export const tableSaving = (id) => ({ method: 'put', url: `/leases/${id}/installments` });

export const leaseRemoval = (id) => ({ method: 'delete', url: `/leases/${id}` });

export const leaseDecline = (id) => ({ method: 'post', url: `/leases/${id}/decline` });
