import { useNavigationState } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../styles';
import { Header } from './Header';
import { hasData, QueryState } from './states';
import { SyncBanner } from './SyncBanner';
import { usePullToRefresh } from './usePullToRefresh';

/**
 * The frame of every screen. With a `query`, `children` and `footer` may be functions of its data,
 * and the frame shows the loading, error and offline states. The footer stays above the keyboard.
 */
export function Screen({ title, actions, query, footer, scroll = true, scrollRef, children }) {
  const styles = useStyles();
  const refreshControl = usePullToRefresh();
  const isTab = useNavigationState((state) => state.type === 'tab');
  const { bottom } = useSafeAreaInsets();

  const waits = typeof children === 'function';
  const content = waits ? <QueryState query={query}>{children}</QueryState> : children;
  const pinned = typeof footer === 'function' ? hasData(query) && footer(query.data) : footer;
  const bottomInset = { height: isTab ? 0 : bottom };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header title={title} actions={actions} />
      <SyncBanner query={query} />
      {scroll || (waits && !hasData(query)) ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          refreshControl={query && refreshControl}
        >
          {content}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{content}</View>
      )}
      {pinned ? <View style={[styles.footer, isTab && styles.aboveTabs]}>{pinned}</View> : null}
      <View style={[bottomInset, Boolean(pinned) && styles.underFooter]} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { padding: 16, paddingBottom: 40, gap: 16 },
  footer: {
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  aboveTabs: { paddingBottom: 32 },
  underFooter: { backgroundColor: colors.card },
}));
