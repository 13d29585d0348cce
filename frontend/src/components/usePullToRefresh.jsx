import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { probeServer, useOnline } from '../services/api/connection';
import { useTheme } from '../styles';

/** A `refreshControl` that refetches all that is on screen. */
export function usePullToRefresh() {
  const cache = useQueryClient();
  const online = useOnline();
  const { colors } = useTheme();
  const [pulled, setPulled] = useState(false);

  async function refresh() {
    setPulled(true);
    await (online ? cache.refetchQueries({ type: 'active' }) : probeServer());
    setPulled(false);
  }

  return (
    <RefreshControl
      refreshing={pulled && online}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.primary]}
    />
  );
}
