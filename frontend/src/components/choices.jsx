import { ScrollView, View } from 'react-native';
import { createStyles } from '../styles';
import { Icon, IconTile } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

// All of these take `options` of `{value, label}`, the chosen `value` and `onChange`.

function radioProps(option, { value, onChange }) {
  return {
    role: 'radio',
    label: option.label,
    'aria-checked': option.value === value,
    onPress: () => onChange(option.value),
  };
}

function Pills({ look, ...choice }) {
  const styles = useStyles();
  return choice.options.map((option) => {
    const chosen = option.value === choice.value;
    return (
      <Touchable
        key={String(option.value)}
        {...radioProps(option, choice)}
        style={[styles.pill, look, chosen && styles.chosen]}
      >
        <Text variant="label" align="center" color={chosen ? 'onPrimary' : 'secondary'}>
          {option.label}
        </Text>
      </Touchable>
    );
  });
}

/** A sideways-scrolling row that runs under the screen's gutters. */
export function FilterChips({ label, ...choice }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      <Pills look={styles.chip} {...choice} />
    </ScrollView>
  );
}

export function Segmented({ label, ...choice }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      <Pills look={styles.segment} {...choice} />
    </View>
  );
}

/** For choices that need explaining: options may also have `text` and `icon`. */
export function ChoiceCards({ label, ...choice }) {
  const styles = useStyles();
  return (
    <Stack gap={8} role="radiogroup" aria-label={label}>
      {choice.options.map((option) => {
        const chosen = option.value === choice.value;
        return (
          <Touchable
            key={option.value}
            {...radioProps(option, choice)}
            accessibilityHint={option.text}
            style={[styles.card, chosen && styles.chosenCard]}
          >
            {option.icon && <IconTile icon={option.icon} size={44} square />}
            <Stack gap={0} grow>
              <Text variant="heading">{option.label}</Text>
              {option.text ? (
                <Text variant="caption" color="secondary">
                  {option.text}
                </Text>
              ) : null}
            </Stack>
            <Icon
              name={chosen ? 'check-circle' : 'circle-outline'}
              size={24}
              color={chosen ? 'accent' : 'outline'}
            />
          </Touchable>
        );
      })}
    </Stack>
  );
}

export function Tabs({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.tab, chosen && styles.chosenTab]}
          >
            <Text variant="label" align="center" color={chosen ? 'accent' : 'secondary'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => {
  const bordered = { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card };
  return {
    pill: { ...bordered, minHeight: 44, minWidth: 56, justifyContent: 'center' },
    chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
    chipScroller: { flexGrow: 0, marginHorizontal: -16 },
    chips: { gap: 8, paddingHorizontal: 16 },
    chip: { paddingHorizontal: 16, borderRadius: 22 },
    segments: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    segment: { flexGrow: 1, minHeight: 48, paddingHorizontal: 10, borderRadius: 12 },
    card: {
      ...bordered,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      padding: 14,
      borderRadius: 12,
    },
    chosenCard: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
    tabs: { flexDirection: 'row', padding: 3, borderRadius: 12, backgroundColor: colors.border },
    tab: { flex: 1, minHeight: 44, justifyContent: 'center', borderRadius: 10 },
    chosenTab: { backgroundColor: colors.card, boxShadow: shadow },
  };
});
