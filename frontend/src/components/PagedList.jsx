import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { t } from '../locales';
import { useOnline } from '../services/api/connection';
import { rowKey } from '../services/api/pages';
import { createStyles } from '../styles';
import { Button } from './Button';
import { Spinner } from './gluestack';
import { Stack } from './layout';
import { GroupHeading } from './rows';
import { EmptyState, hasData, QueryState } from './states';
import { Text } from './Text';
import { usePullToRefresh } from './usePullToRefresh';
import { VirtualList } from './VirtualList';

function MoreRows({ list }) {
  const online = useOnline();
  if (!list.hasNextPage) return null;
  if (!online) {
    return (
      <Text variant="caption" color="muted" align="center">
        {t('common.moreWhenOnline')}
      </Text>
    );
  }
  if (!list.isFetchNextPageError) return <Spinner aria-label={t('common.loading')} />;
  return <Button variant="plain" compact title={t('common.retry')} onPress={list.fetchNextPage} />;
}

/** Tells the list which rows are in view. FlatList wants one handler for its whole life. */
function useRowsInView({ showRows }) {
  const report = useRef(null);
  useLayoutEffect(() => void (report.current = showRows));
  useEffect(() => void report.current?.([]), []);
  const [onChange] = useState(() => ({ viewableItems }) => {
    // A covered list reports no rows, but comes back to the same ones.
    if (viewableItems.length > 0) report.current?.(viewableItems.map(({ item }) => item));
  });
  return onChange;
}

/**
 * A virtualised list over `usePagedList`. `empty` is an EmptyState's props; while `filtered`, an
 * empty list says "No results" instead. `flush` rows run from edge to edge. Where
 * `groupOf(row)` gives another title than for the row before, a heading goes between them.
 */
export function PagedList({ list, renderItem, header, empty, filtered, flush, groupOf }) {
  const styles = useStyles();
  const noResults = {
    icon: 'magnify',
    tone: 'gray',
    title: t('common.noResults'),
    text: t('common.noResultsHint'),
  };
  const loadMore = () => list.hasNextPage && list.fetchNextPage();
  function renderRow({ item, index }) {
    const title = groupOf?.(item);
    const opensGroup = Boolean(title) && (index === 0 || title !== groupOf(list.items[index - 1]));
    return (
      <>
        {opensGroup && <GroupHeading title={title} />}
        {renderItem(item, index)}
      </>
    );
  }
  return (
    <VirtualList
      tabIndex={0}
      // The default keeps 21 screens of rows drawn, which slows every tap on a long list.
      windowSize={5}
      initialNumToRender={flush ? 10 : 7}
      maxToRenderPerBatch={4}
      data={hasData(list) ? list.items : []}
      renderItem={renderRow}
      keyExtractor={(row, index) => row.key ?? rowKey(row) ?? String(index)}
      onViewableItemsChanged={useRowsInView(list)}
      contentContainerStyle={[styles.content, !flush && styles.spaced]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={usePullToRefresh()}
      onEndReachedThreshold={1}
      onEndReached={list.isFetchNextPageError ? undefined : loadMore}
      ListHeaderComponent={header ? <Stack style={flush && styles.inset}>{header}</Stack> : null}
      ListFooterComponent={<MoreRows list={list} />}
      ListEmptyComponent={
        <View style={flush && styles.inset}>
          <QueryState query={list}>
            {() => <EmptyState {...(filtered || !empty ? noResults : empty)} />}
          </QueryState>
        </View>
      }
    />
  );
}

const useStyles = createStyles(() => ({
  // The last row scrolls clear of the screen's "New" button.
  content: { paddingBottom: 88 },
  spaced: { paddingHorizontal: 16, paddingTop: 16, gap: 12 },
  inset: { padding: 16 },
}));
