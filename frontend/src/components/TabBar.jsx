import { View } from 'react-native';
import { CountBubble } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createStyles } from '../styles';

const CENTRE = 2;

function Slot({ label, icon, count, active, raised, onPress }) {
  const styles = useStyles();
  const color = active ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      label={count ? `${label} (${count})` : label}
      aria-selected={active}
      onPress={onPress}
      style={styles.slot}
    >
      <View style={raised && styles.circle}>
        <Icon
          name={active ? icon : `${icon}-outline`}
          size={raised ? 28 : 25}
          color={raised ? 'onPrimary' : color}
        />
        <CountBubble count={count} style={styles.count} />
      </View>
      <Text
        variant="tag"
        color={color}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ tabs, state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab, index) => (
        <Slot
          key={tab.name}
          {...tab}
          raised={index === CENTRE}
          active={index === state.index}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, raisedShadow }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  slot: {
    flex: 1,
    height: 64,
    paddingBottom: 8,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  circle: {
    marginTop: -22,
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: raisedShadow,
  },
  count: { position: 'absolute', top: -3, end: -5 },
}));
