import { ScrollView, View } from 'react-native';
import { EmptyState, ProgressBar, Spinner, Text } from '..';
import { t } from '../../locales';
import { useTheme } from '../../styles';
import { useViewerStyles } from './viewer.styles';

export function Loading({ progress }) {
  const styles = useViewerStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.loading}>
      <Spinner aria-hidden size="large" color={colors.accent} />
      <Text variant="label" color="secondary">
        {t('files.downloading')}
      </Text>
      <View style={styles.progress}>
        <ProgressBar value={progress} label={t('files.downloading')} />
      </View>
    </View>
  );
}

export function Failure({ text, onRetry, action }) {
  return (
    <ScrollView contentContainerStyle={useViewerStyles().failure}>
      <EmptyState
        icon="file-alert-outline"
        tone="red"
        title={t('files.openFailed')}
        text={text}
        action={action ?? { title: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </ScrollView>
  );
}
