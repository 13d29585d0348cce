import { useQueryClient } from '@tanstack/react-query';
import { Component } from 'react';
import { t } from '../locales';
import { online } from '../services/api/connection';
import { createStyles } from '../styles';
import { Stack } from './layout';
import { Screen } from './Screen';
import { EmptyState } from './states';

function Fault({ onRetry }) {
  const cache = useQueryClient();
  function retry() {
    // A held reply may be the cause. Drafts are kept elsewhere; offline, nothing would replace it.
    if (online.get()) cache.resetQueries();
    onRetry();
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={t('common.crashed')}
      text={t('common.crashedHint')}
      action={{ title: t('common.retry'), icon: 'refresh', onPress: retry }}
    />
  );
}

function WholeApp({ children }) {
  return <Stack style={useStyles().page}>{children}</Stack>;
}

/** Shows Retry in place of what failed to draw. Around one screen, it leaves Back and the tabs. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  render() {
    if (!this.state.failed) return this.props.children;
    const Frame = this.props.wholeApp ? WholeApp : Screen;
    return (
      <Frame title={t('common.appName')}>
        <Fault onRetry={() => this.setState({ failed: false })} />
      </Frame>
    );
  }
}

/** A navigator's `screenLayout`. */
export const guardScreen = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
