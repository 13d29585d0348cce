import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useOnline } from './connection';
import { newestCopy } from './newestCopy';
import { usePagedList, useRecord } from './queries';

/** A lease's installments, with the `lease` and the `payments` that previews need. */
export const useSchedule = (leaseId) => useRecord(leaseId && '/installments', { leaseId });

export const usePayable = () => usePagedList('/installments', { payable: true });

export const useArrears = (q) => usePagedList('/installments', { overdue: true, q });

export const useInstallment = (id) => useRecord(`/installments/${id}`);

/**
 * An installment for a form to start from. Online, that waits for the server's present word.
 * Offline it is the newest copy in any cached list, without `attempts`, which may be out of date.
 */
export function useInstallmentToPay(id) {
  const query = useInstallment(id);
  const cache = useQueryClient();
  const online = useOnline();
  const [openedAt] = useState(Date.now);
  if (query.dataUpdatedAt >= openedAt) return query;
  const copy = online ? null : newestCopy(cache, id);
  return { ...query, ...copy, data: copy ? { ...copy.data, attempts: null } : undefined };
}
