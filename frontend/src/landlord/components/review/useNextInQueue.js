import { useEffect, useLayoutEffect } from 'react';
import { rowsOfPages } from '../../../services/api/pages';
import { usePayments } from '../../../services/api/payments';

/**
 * The payment to show after `id`; after the last comes the first again. `decided` holds ids that a
 * list not yet refetched may still have. Outside the queue there is none.
 */
export function useNextInQueue({ id, q, decided, inQueue }) {
  const waits = (each) =>
    each.id !== id && each.status === 'under_review' && !decided.includes(each.id);
  const followingIn = (rows) =>
    rows.slice(rows.findIndex((each) => each.id === id) + 1).find(waits);

  // The queue isn't in view, and each receipt is read afresh. So it is fetched only when it runs out.
  const enabled = ({ state }) => inQueue && !followingIn(rowsOfPages(state.data?.pages ?? []));
  const queue = usePayments(inQueue ? { status: 'under_review', q } : null, { enabled });
  const following = followingIn(queue.items ?? []);
  useLayoutEffect(() => void (following || queue.showRows([{ id }])));

  const { fetchNextPage } = queue;
  const needsMore = !following && queue.hasNextPage && !queue.isFetching && !queue.isError;
  useEffect(() => void (needsMore && fetchNextPage()), [needsMore, fetchNextPage]);

  return following ?? (queue.hasNextPage ? null : queue.items?.find(waits));
}
