import { View } from 'react-native';
import { createStyles } from '../styles';
import { Icon } from './Icon';
import { Divider, Row, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { Amount } from './values';

export function Card({ onPress, style, ...props }) {
  const styles = useStyles();
  const Box = onPress ? Touchable : View;
  return <Box {...props} {...(onPress && { onPress })} style={[styles.card, style]} />;
}

export function IconLine({ icon, text, caption, color = 'secondary' }) {
  const styles = useStyles();
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color={color} style={styles.lineIcon} />
      <View style={styles.fill}>
        <Text color={color}>{text}</Text>
        {caption ? (
          <Text variant="note" color="muted">
            {caption}
          </Text>
        ) : null}
      </View>
    </Row>
  );
}

/**
 * A row of a list: title and badge, `lines` of `{icon, text, caption, color}`, then an amount and
 * the name of what a tap does. The whole card is the one button.
 */
export function ListCard(props) {
  const {
    title,
    badge,
    lines = [],
    amount,
    amountLabel,
    amountColor,
    action,
    children,
    ...card
  } = props;
  const styles = useStyles();
  const hasFooter = amount != null || Boolean(action);
  return (
    <Card {...card}>
      <Stack gap={4}>
        <Row align="flex-start" style={styles.top}>
          <Text variant="heading" numberOfLines={2} style={styles.fill}>
            {title}
          </Text>
          {badge}
        </Row>
        {lines.filter(Boolean).map((line, index) => (
          <IconLine key={index} {...line} />
        ))}
      </Stack>
      {children}
      {hasFooter && <Divider />}
      {hasFooter && (
        <Row spread wrap>
          <View>
            {amountLabel ? (
              <Text variant="caption" color="muted">
                {amountLabel}
              </Text>
            ) : null}
            {amount != null && <Amount value={amount} variant="title" color={amountColor} />}
          </View>
          {action ? (
            <View style={styles.action}>
              <Text variant="label" color="green">
                {action}
              </Text>
            </View>
          ) : null}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, tones, shadow }) => ({
  card: {
    padding: 16,
    gap: 12,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  top: { marginBottom: 2 },
  fill: { flex: 1 },
  lineIcon: { marginTop: 3 },
  action: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 10,
    backgroundColor: tones.green.background,
  },
}));
