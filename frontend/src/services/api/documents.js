import { usePagedList, useRecord } from './queries';

export const useDocuments = (filters) => usePagedList('/documents', filters);

export const useDocument = (id) => useRecord(`/documents/${id}`);

export const documentIssuing = { url: '/documents' };

export const documentVoiding = (id) => ({ method: 'patch', url: `/documents/${id}` });

/** Where a `RecordField` finds the leases that a document can belong to. */
export const leaseChoices = { path: '/leases' };

export const documentFile = ({ id, number, voidedAt }) => ({
  url: `/documents/${id}/pdf`,
  version: voidedAt,
  fileName: number,
});

/** Each has a version of its own, so that an earlier export never stands in for a failed one. */
export const paymentsSheet = ({ from, to }) => ({
  url: `/exports/payments?from=${from}&to=${to}`,
  version: Date.now(),
});
