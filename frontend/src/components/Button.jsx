import { View } from 'react-native';
import { useJustArrived } from '../navigation/arrival';
import { useOnline } from '../services/api/connection';
import { colorOf, createStyles, useTheme } from '../styles';
import { Spinner } from './gluestack';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INK = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  tinted: 'green',
  dangerTinted: 'red',
  outline: 'text',
  plain: 'accent',
};

/** A `held` button takes no tap, and looks no different. */
export function Button({ title, icon, variant = 'primary', compact, grow, busy, held, ...props }) {
  const styles = useStyles();
  const theme = useTheme();
  const { disabled, style } = props;
  const ink = disabled ? 'muted' : INK[variant];
  const look = disabled && variant !== 'plain' ? styles.disabled : styles[variant];
  return (
    <Touchable
      label={title}
      {...props}
      aria-busy={Boolean(busy)}
      disabled={disabled || busy || held}
      style={[styles.button, compact && styles.compact, grow && styles.grow, look, style]}
    >
      {busy && <Spinner aria-hidden color={colorOf(theme, ink)} />}
      {!busy && icon && <Icon name={icon} color={ink} />}
      <Text variant={compact ? 'label' : 'heading'} color={ink} align="center" style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

/** A button whose tap can't be taken back, and so isn't taken from the tail of a double tap. */
export function CommitButton(props) {
  return <Button {...props} held={useJustArrived()} />;
}

/** A button that writes to the server, and so is disabled while offline. */
export function SubmitButton({ disabled, ...props }) {
  const online = useOnline();
  return <CommitButton {...props} disabled={disabled || !online} />;
}

export function IconButton({ icon, color = 'secondary', count, held, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      disabled={props.disabled || held}
      style={[styles.iconButton, props.disabled && styles.faded, props.style]}
    >
      <Icon name={icon} size={24} color={color} />
      <CountBubble count={count} style={styles.corner} />
    </Touchable>
  );
}

export function CountBubble({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.bubble, style]}>
      <Text
        variant="tag"
        color="onPrimary"
        align="center"
        ltr
        maxFontSizeMultiplier={1.1}
        style={styles.count}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: 44, paddingHorizontal: 14 },
  grow: { flex: 1 },
  title: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  tinted: { backgroundColor: tones.green.background },
  dangerTinted: { backgroundColor: tones.red.background },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  plain: { paddingHorizontal: 8 },
  disabled: { backgroundColor: colors.border },
  faded: { opacity: 0.4 },
  iconButton: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  corner: { position: 'absolute', top: -2, start: 22 },
  count: { fontSize: 11 },
  bubble: {
    minWidth: 21,
    paddingHorizontal: 3,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.onPrimary,
    backgroundColor: colors.danger,
  },
}));
