import { View } from 'react-native';
import { createStyles } from '../styles';
import { useFormat } from '../locales/format';
import { IconTile } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';

/** `steps` are `{title, at, text, icon, tone, content}`, oldest first; `at` is an ISO time. */
export function Timeline({ steps }) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View role="list">
      {steps.map(({ title, at, text, icon = 'check', tone, content }, index) => {
        const last = index === steps.length - 1;
        return (
          <Row key={index} role="listitem" align="stretch" gap={12}>
            <View style={styles.rail}>
              <IconTile icon={icon} tone={tone} size={32} />
              {!last && <View style={styles.line} />}
            </View>
            <Stack gap={2} grow style={[styles.step, !last && styles.spaced]}>
              <Text variant="strong">{title}</Text>
              {text ? <Text color="secondary">{text}</Text> : null}
              {at ? (
                <Text variant="caption" color="muted">
                  {format.moment(at)}
                </Text>
              ) : null}
              {content}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 4, borderRadius: 1, backgroundColor: colors.border },
  step: { paddingTop: 4 },
  spaced: { paddingBottom: 18 },
}));
