import { View } from 'react-native';
import { createStyles, useTheme } from '../styles';
import { useFormat } from '../locales/format';
import { Progress, ProgressFilledTrack } from './gluestack';
import { Row } from './layout';
import { Text } from './Text';

/** `value` is an amount as the API sends it, such as "15000.00". */
export function Amount({ value, variant = 'heading', color = 'accent', ...props }) {
  return (
    <Text variant={variant} color={color} {...props}>
      {useFormat().money(value)}
    </Text>
  );
}

/** A Gregorian date over its Hijri caption. */
export function DateText({ value, variant = 'strong', color, align }) {
  const format = useFormat();
  return (
    <View>
      <Text variant={variant} color={color} align={align}>
        {format.date(value)}
      </Text>
      <Text variant="caption" color="muted" align={align}>
        {format.hijri(value)}
      </Text>
    </View>
  );
}

function DetailValue({ value, amount, date, color = 'text', ltr }) {
  if (date) return <DateText value={date} color={color} align="end" />;
  if (amount != null) return <Amount value={amount} color={color} variant="strong" align="end" />;
  if (typeof value === 'object') return value;
  return (
    <Text variant="strong" color={color} align="end" ltr={ltr}>
      {value}
    </Text>
  );
}

const hasValue = (row) => row && (row.value ?? row.amount ?? row.date ?? '') !== '';

/** `rows` are `{label}` with one of `value`, `amount` or `date`. Empty rows are left out. */
export function DetailRows({ rows }) {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {rows.filter(hasValue).map(({ label, ...row }, index) => (
        <Row key={label} align="flex-start" gap={16} style={[styles.row, index > 0 && styles.rule]}>
          <Text color="secondary" style={styles.label}>
            {label}
          </Text>
          <View style={styles.value}>
            <DetailValue {...row} />
          </View>
        </Row>
      ))}
    </View>
  );
}

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  // gluestack would add an orientation, which a progress bar may not have, and a first tab stop.
  const plain = { 'aria-orientation': undefined, tabIndex: -1 };
  return (
    <Progress value={percent} aria-label={label} {...plain} style={styles.track}>
      <ProgressFilledTrack style={[styles.filled, { backgroundColor: colors.accent }]} />
    </Progress>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rows: { marginVertical: -8 },
  row: { paddingVertical: 10 },
  rule: { borderTopWidth: 1, borderTopColor: colors.border },
  label: { maxWidth: '50%' },
  value: { flex: 1, alignItems: 'flex-end' },
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.border },
  filled: { height: 8, borderRadius: 4 },
}));
