import { usePagedList } from './queries';

/** One row a lease. `total` covers all that match, not only the pages fetched. */
export function useArrears(q) {
  const list = usePagedList('/arrears', { q });
  return { ...list, total: list.data?.pages[0].total };
}

/** Unpaid installments: the overdue ones, or those due from one day to another. */
export const useUnpaid = ({ from, to }) =>
  usePagedList('/installments', from ? { status: 'unpaid', from, to } : { overdue: true });
