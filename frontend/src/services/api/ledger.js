import { useRecord } from './queries';

/** A lease's credit and deposit, with its refunds and moves. */
export const useCredit = (leaseId) => useRecord(`/leases/${leaseId}/credit`);

export const useStatement = (leaseId) => useRecord(`/leases/${leaseId}/statement`);

export const statementUrl = (leaseId) => `/leases/${leaseId}/statement/pdf`;

export const newRefund = (leaseId) => ({ url: `/leases/${leaseId}/refunds` });

export const newCreditMove = (leaseId) => ({ url: `/leases/${leaseId}/credit-moves` });

export const outflowChange = ({ id, kind }) => ({
  url: kind === 'move' ? `/credit-moves/${id}` : `/refunds/${id}`,
  method: 'patch',
});
