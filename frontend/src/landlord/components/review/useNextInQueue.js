import { useEffect } from 'react';
import { useConfirmation, useConfirmations } from '../../../services/api/confirmations';
import { fileUrl, prefetchFile } from '../../../services/files';

/**
 * The receipt to show after `id`, with its record and its file fetched ahead. After the last comes
 * the first again. `decided` holds ids that a list not yet refetched may still have.
 */
export function useNextInQueue({ id, q, decided }) {
  const queue = useConfirmations({ status: 'under_review', q });
  const waiting = (queue.items ?? []).filter(
    (each) => each.id === id || !decided.includes(each.id),
  );
  const following = waiting[waiting.findIndex((each) => each.id === id) + 1];
  const next = following ?? (queue.hasNextPage ? null : waiting.find((each) => each.id !== id));

  const { fetchNextPage } = queue;
  const needsMore = !following && queue.hasNextPage && !queue.isFetching && !queue.isError;
  useEffect(() => void (needsMore && fetchNextPage()), [needsMore, fetchNextPage]);

  useConfirmation(next?.id);
  const receiptPath = next?.receiptPath;
  useEffect(() => void (receiptPath && prefetchFile(fileUrl(receiptPath))), [receiptPath]);

  return next;
}
