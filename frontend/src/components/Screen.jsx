import { useNavigationState } from '@react-navigation/native';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../styles';
import { Button } from './Button';
import { FieldScroller } from './FieldScroller';
import { Header } from './Header';
import { hasData, QueryState } from './states';
import { SyncBanner } from './SyncBanner';
import { usePullToRefresh } from './usePullToRefresh';

/**
 * The frame of every screen. With a `query`, `children` and `footer` may be functions of its data,
 * and the frame shows the loading, error and offline states. The footer stays above the keyboard.
 * `create` is a list's "New" button, `{title, onPress}`, which floats in the same corner on all.
 */
export function Screen(props) {
  const { title, actions, query, footer, create, scroll = true, children } = props;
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
      <View style={styles.fill}>
        {scroll || (waits && !hasData(query)) ? (
          <FieldScroller
            tabIndex={0}
            contentContainerStyle={[styles.content, Boolean(create) && styles.aboveCreate]}
            keyboardShouldPersistTaps="handled"
            refreshControl={query && refreshControl}
          >
            {content}
          </FieldScroller>
        ) : (
          content
        )}
        {create ? <Button icon="plus" {...create} style={styles.create} /> : null}
      </View>
      {pinned ? <View style={[styles.footer, isTab && styles.aboveTabs]}>{pinned}</View> : null}
      <View style={[bottomInset, Boolean(pinned) && styles.underFooter]} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, raisedShadow }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { padding: 16, paddingBottom: 40, gap: 16 },
  aboveCreate: { paddingBottom: 88 },
  create: { position: 'absolute', bottom: 16, end: 16, borderRadius: 16, boxShadow: raisedShadow },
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
