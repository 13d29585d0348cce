import { useEffect, useLayoutEffect } from 'react';
import { usePayments } from '../../../services/api/payments';

/**
 * The payment to show after `id`; after the last comes the first again. `decided` holds ids that a
 * list not yet refetched may still have. Outside the queue there is none.
 */
export function useNextInQueue({ id, q, decided, inQueue }) {
  const queue = usePayments(inQueue ? { status: 'under_review', q } : null);
  const waiting = (queue.items ?? []).filter(
    (each) => each.id === id || (each.status === 'under_review' && !decided.includes(each.id)),
  );
  const following = waiting[waiting.findIndex((each) => each.id === id) + 1];

  // Only its page is fetched again after a decision, however much of the queue is held.
  useLayoutEffect(() => queue.showRows([following ?? { id }]));

  const { fetchNextPage } = queue;
  const needsMore = !following && queue.hasNextPage && !queue.isFetching && !queue.isError;
  useEffect(() => void (needsMore && fetchNextPage()), [needsMore, fetchNextPage]);

  return following ?? (queue.hasNextPage ? null : waiting.find((each) => each.id !== id));
}
