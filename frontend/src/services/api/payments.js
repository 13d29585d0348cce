import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { decision } from 'rental-lease-management/rules/schemas/confirmation';
import { client } from './client';
import { newestRow } from './heldRows';
import { usePagedList, useRecord, useWrite } from './queries';

const PAYMENTS = '/confirmations';

export const usePayment = (id) => useRecord(id && `${PAYMENTS}/${id}`);

/** Its row in the queue stands in while it loads, so that its receipt is asked for at once. */
export function usePaymentToReview(id) {
  const cache = useQueryClient();
  const placeholderData = () => newestRow(cache, PAYMENTS, id, 'landlord')?.row;
  return useRecord(`${PAYMENTS}/${id}`, null, { placeholderData });
}

/** With `null` for `filters`, nothing is fetched. */
export const usePayments = (filters, options) =>
  usePagedList(filters !== null && PAYMENTS, filters, options);

export const paymentCreation = { url: PAYMENTS };

/** A form's options for approving, rejecting or reversing. */
export const paymentDecision = (id) => ({
  method: 'patch',
  url: `${PAYMENTS}/${id}`,
  schema: decision,
});

export const useWithdrawal = (id, options) =>
  useWrite(
    () => ({ method: 'patch', url: `${PAYMENTS}/${id}`, data: { status: 'withdrawn' } }),
    options,
  );

/** It moves no money, so nothing is refetched, and the next look makes up for a failure. */
export const markSeen = (id) => client.post(`${PAYMENTS}/${id}/seen`, {}).catch(() => {});

/**
 * Keeps the tab's badge and `queue`, the whole list of waiting payments, from disagreeing: when they
 * do, the one that was fetched earlier is fetched again.
 */
export function useAgreementWithBadge(queue) {
  const cache = useQueryClient();
  const home = useRecord('/home', null, { staleTime: Infinity });
  const counted = home.data?.pendingReviews;
  const listed = queue?.items?.length;
  const settled = counted != null && listed != null && !queue.isFetching && !home.isFetching;
  const differs = settled && (queue.hasNextPage ? counted <= listed : counted !== listed);
  const older = home.dataUpdatedAt <= queue?.dataUpdatedAt ? '/home' : PAYMENTS;
  // Once for each pair of figures, so that a lasting difference can't keep both fetching.
  const pair = differs ? `${counted}:${listed}` : null;
  const tried = useRef(null);
  useEffect(() => {
    if (!pair || tried.current === pair) return;
    tried.current = pair;
    cache.invalidateQueries({ queryKey: [older] });
  }, [pair, older, cache]);
}

/** The record changed under the user's hands: someone else's move came first. */
export const isConflict = (error) => error.response?.status === 409;
