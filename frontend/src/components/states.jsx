import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { t } from '../locales';
import { failureText } from '../services/api/client';
import { useOnline } from '../services/api/connection';
import { isRefused } from '../services/api/storedCache';
import { createStyles } from '../styles';
import { Button } from './Button';
import { Card } from './Card';
import { Spinner } from './gluestack';
import { IconTile } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';

const SLOW_MS = 1000;

/** Grey cards, and a spinner on them once the wait is long enough to be noticed. */
export function Skeleton({ cards = 3 }) {
  const styles = useStyles();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <Row spread>
            <View style={[styles.bone, { width: '45%', height: 18 }]} />
            <View style={[styles.bone, { width: 64, height: 22 }]} />
          </Row>
          <View style={[styles.bone, { width: '75%' }]} />
          <View style={[styles.bone, { width: '55%' }]} />
        </Card>
      ))}
      {slow && <Spinner aria-hidden testID="slow-load" size="large" style={styles.spinner} />}
    </Stack>
  );
}

/** Says why there is nothing to show, and what to do next. `action` is a Button's props. */
export function EmptyState({ icon = 'inbox-outline', tone, title, text, action, children }) {
  const styles = useStyles();
  return (
    <Stack gap={16} style={styles.empty}>
      <IconTile icon={icon} tone={tone} size={76} />
      <Stack gap={4}>
        <Text variant="title" align="center">
          {title}
        </Text>
        {text ? (
          <Text color="secondary" align="center">
            {text}
          </Text>
        ) : null}
      </Stack>
      {children}
      {action && <Button variant="tinted" compact {...action} />}
    </Stack>
  );
}

export const hasData = (query) => query.data !== undefined && !isRefused(query.error);

/** Calls `children` with a query's data. What was never fetched is never shown as empty. */
export function QueryState({ query, children }) {
  const online = useOnline();
  if (hasData(query)) return children(query.data);
  if (!online) {
    const texts = { title: t('common.notFetched'), text: t('common.notFetchedHint') };
    return <EmptyState icon="cloud-off-outline" tone="gray" {...texts} />;
  }
  if (!query.isError || query.isFetching) return <Skeleton />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={t('common.loadFailed')}
      text={failureText(query.error)}
      action={{ title: t('common.retry'), icon: 'refresh', onPress: query.refetch }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  bone: { height: 14, borderRadius: 11, backgroundColor: colors.well },
  spinner: { position: 'absolute', top: 40, alignSelf: 'center' },
  empty: { alignItems: 'center', paddingHorizontal: 16, paddingVertical: 40 },
}));
