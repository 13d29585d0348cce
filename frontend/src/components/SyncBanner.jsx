import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { t } from '../locales';
import { useOnline } from '../services/api/connection';
import { createStyles } from '../styles';
import { useFormat } from '../locales/format';
import { Icon } from './Icon';
import { Row } from './layout';
import { hasData } from './states';
import { Text } from './Text';

function latestSync(cache) {
  const queries = cache.getQueryCache().getAll();
  return Math.max(0, ...queries.map((query) => query.state.dataUpdatedAt));
}

/** Says that what is on screen may be old: the app is offline, or `query` failed to refresh. */
export function SyncBanner({ query }) {
  const styles = useStyles();
  const format = useFormat();
  const cache = useQueryClient();
  const online = useOnline();
  const restoring = useIsRestoring();
  // Read on every render, so that react-query keeps the screen's copy of it current.
  const fetchedAt = query?.dataUpdatedAt;
  if (online && !(query?.isRefetchError && hasData(query))) return null;
  const syncedAt = restoring ? 0 : (fetchedAt ?? latestSync(cache));
  return (
    <Row accessible role="alert" wrap style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="amber" />
      <Text variant="label" color="amber">
        {online ? t('common.notRefreshed') : t('common.offline')}
      </Text>
      {syncedAt > 0 && (
        <Text variant="caption" color="amber">
          {t('common.lastSync', { time: format.moment(syncedAt) })}
        </Text>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  banner: {
    justifyContent: 'center',
    rowGap: 0,
    paddingHorizontal: 16,
    paddingVertical: 8,
    backgroundColor: tones.amber.background,
  },
}));
