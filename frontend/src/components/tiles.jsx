import { View } from 'react-native';
import { createStyles, useTheme } from '../styles';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Wraps stat tiles in two columns, or quick actions in three. */
export function TileGrid({ children }) {
  return <View style={useStyles().grid}>{children}</View>;
}

/** A figure that opens its list. A `wide` one takes a whole row, as an amount needs. */
export function StatTile({ icon, tone = 'green', value, label, caption, wide, ...props }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Touchable
      label={[`${label}: ${value}`, caption].filter(Boolean).join('. ')}
      style={[styles.stat, wide && styles.wide, { backgroundColor: tones[tone].background }]}
      {...props}
    >
      <View style={styles.statIcon}>
        <Icon name={icon} size={24} color={tone} />
      </View>
      <View style={wide && styles.fill}>
        <Text variant={wide ? 'figure' : 'display'}>{value}</Text>
        <Text variant="label" color={tone}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        ) : null}
      </View>
      {wide && <Icon name="chevron-right" size={24} color={tone} />}
    </Touchable>
  );
}

export function QuickAction({ icon, tone, label, onPress }) {
  const styles = useStyles();
  return (
    <Card label={label} onPress={onPress} style={styles.quick}>
      <IconTile icon={icon} tone={tone} size={44} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  stat: { flexGrow: 1, flexBasis: '40%', padding: 16, gap: 8, borderRadius: 16 },
  wide: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: 14 },
  fill: { flex: 1 },
  statIcon: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  quick: {
    flexGrow: 1,
    flexBasis: '28%',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 6,
    paddingVertical: 14,
    borderRadius: 16,
  },
}));
