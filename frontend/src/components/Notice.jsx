import { createStyles, useTheme } from '../styles';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  green: 'check-circle-outline',
  amber: 'alert-outline',
  red: 'alert-circle-outline',
};

/** A tinted box with a message. `action` is `{title, onPress}`. */
export function Notice({ tone = 'blue', icon, title, text, action, style, children }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Row
      align="flex-start"
      gap={10}
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.box, { backgroundColor: tones[tone].background }, style]}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'information-outline'} color={tone} style={styles.icon} />
      <Stack gap={2} grow>
        {title ? (
          <Text variant="heading" color={tone}>
            {title}
          </Text>
        ) : null}
        {text ? (
          <Text variant="label" color={tone}>
            {text}
          </Text>
        ) : null}
        {children}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={tone} style={styles.link}>
              {action.title}
            </Text>
          </Touchable>
        )}
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(() => ({
  box: { padding: 12, borderRadius: 12 },
  icon: { marginTop: 2 },
  action: { minHeight: 44, marginVertical: -8, alignSelf: 'flex-start', justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
}));
