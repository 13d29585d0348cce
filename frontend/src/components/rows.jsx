import { View } from 'react-native';
import { useFormat } from '../locales/format';
import { createStyles } from '../styles';
import { Icon, IconTile } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { Amount } from './values';

/** A title over `text`, a `caption` that ends in a `date` in both calendars, and a `remark`. */
function Wording({ title, text, textColor = 'secondary', caption, date, remark, remarkColor }) {
  const format = useFormat();
  const small = [caption, date && format.dated(date)].filter(Boolean).join(' ');
  return (
    <Stack gap={0} grow>
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
      {text ? (
        <Text variant="caption" color={textColor} numberOfLines={2}>
          {text}
        </Text>
      ) : null}
      {small ? (
        <Text variant="note" color="muted">
          {small}
        </Text>
      ) : null}
      {remark ? (
        <Text variant="note" color={remarkColor ?? 'secondary'} numberOfLines={2}>
          {remark}
        </Text>
      ) : null}
    </Stack>
  );
}

/**
 * A row of a long `flush` list: its wording, then an `amount` over a `badge`. `end` holds controls
 * of its own, beside the part that `onPress` opens.
 */
export function CompactRow(props) {
  const { icon, tone, amount, amountColor = 'text', badge, end, label, onPress, ...words } = props;
  const styles = useStyles();
  const Box = onPress ? Touchable : View;
  return (
    <Row gap={0} style={[styles.row, Boolean(end) && styles.withControls]}>
      <Box {...(onPress && { onPress, label })} style={styles.main}>
        {icon && <IconTile icon={icon} tone={tone} size={36} square />}
        <Wording {...words} />
        {(amount != null || Boolean(badge)) && (
          <Stack gap={2} style={styles.figures}>
            {amount != null && <Amount value={amount} variant="strong" color={amountColor} />}
            {badge}
          </Stack>
        )}
      </Box>
      {end}
    </Row>
  );
}

/** The title of a run of compact rows, with an optional `text` at its end. */
export function GroupHeading({ title, text }) {
  const styles = useStyles();
  return (
    <Row spread style={styles.heading}>
      <Text role="heading" variant="label" color="secondary" style={styles.shrink}>
        {title}
      </Text>
      {text ? (
        <Text variant="caption" color="secondary">
          {text}
        </Text>
      ) : null}
    </Row>
  );
}

/** A choice to tick, worded like a `CompactRow`. `onChange` gets the new state. */
export function CheckRow({ checked, onChange, disabled, amount, label, ...words }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={Boolean(checked)}
      {...{ label, disabled }}
      onPress={() => onChange(!checked)}
      style={styles.check}
    >
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={checked && !disabled ? 'accent' : 'muted'}
      />
      <Wording {...words} />
      {amount != null && <Amount value={amount} variant="strong" color="text" />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => {
  const line = { flexDirection: 'row', alignItems: 'center', gap: 12 };
  const ruled = { borderBottomWidth: 1, borderBottomColor: colors.border };
  return {
    row: { ...ruled, backgroundColor: colors.card },
    withControls: { paddingEnd: 6 },
    main: { ...line, flex: 1, minHeight: 60, paddingHorizontal: 16, paddingVertical: 7 },
    figures: { alignItems: 'flex-end' },
    heading: { ...ruled, paddingHorizontal: 16, paddingVertical: 6, backgroundColor: colors.well },
    shrink: { flexShrink: 1 },
    check: { ...line, minHeight: 48, paddingVertical: 6 },
  };
});
