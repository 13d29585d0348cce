const rowsOf = (data) =>
  data?.pages?.flatMap((page) => page.items) ?? data?.items ?? [data?.nextDue ?? data];

/** A record's latest `{data, dataUpdatedAt}` in the cached replies, or those under `queryKey`. */
export function newestCopy(cache, id, queryKey) {
  const copies = cache
    .getQueryCache()
    .findAll({ queryKey })
    .map(({ state }) => ({
      data: rowsOf(state.data).find((row) => row?.id === id),
      dataUpdatedAt: state.dataUpdatedAt,
    }))
    .filter(({ data }) => data)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);
  return copies[0];
}
