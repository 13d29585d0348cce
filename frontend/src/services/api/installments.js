import { useMemo, useState } from 'react';
import { useOnline } from './connection';
import { usePagedList, useRecord } from './queries';

/** A lease's installments, with the `lease` and the `payments` that previews need. */
export const useSchedule = (leaseId) => useRecord(leaseId && '/installments', { leaseId });

export const usePayable = () => usePagedList('/installments', { payable: true });

export const useInstallment = (id) => useRecord(`/installments/${id}`);

/**
 * The schedules that one payment can reach: this lease's first, then those of the same two
 * people's other leases. Until they are fetched, the lease's own stands in if it is held.
 */
export function useSchedulesToPay(leaseId) {
  const query = useRecord(leaseId && `/leases/${leaseId}/schedules`);
  const own = useRecord('/installments', { leaseId }, { enabled: false }).data;
  const schedules = useMemo(() => query.data?.items ?? (own ? [own] : []), [query.data, own]);
  return { query, schedules };
}

export const paidThroughRecording = (leaseId) => ({ url: `/leases/${leaseId}/paid-through` });

/**
 * An installment for a form to start from. Online, that waits for the server's present word.
 * Offline it is the newest copy held, without `attempts`, which may be out of date. That copy stays
 * through a reconnection, so that the form isn't taken from under its user.
 */
export function useInstallmentToPay(id) {
  const query = useRecord(`/installments/${id}`, null, { staleTime: 0 });
  const online = useOnline();
  const [fetched, setFetched] = useState(false);
  const [copy, setCopy] = useState();
  if (query.isFetchedAfterMount && query.isSuccess && !fetched) setFetched(true);
  if (fetched) return query;
  if (!online && !copy && query.data) setCopy({ ...query.data, attempts: null });
  return { ...query, data: copy };
}
