import { View } from 'react-native';
import { useTheme } from '../styles';
import { Text } from './Text';

export function Stack({ gap = 12, grow, style, ...props }) {
  return <View style={[{ gap }, grow && { flex: 1 }, style]} {...props} />;
}

/** `spread` pushes the children to both ends; `align` is a flexbox `alignItems`. */
export function Row({ gap = 8, align = 'center', spread, wrap, style, ...props }) {
  const row = {
    flexDirection: 'row',
    alignItems: align,
    gap,
    justifyContent: spread ? 'space-between' : 'flex-start',
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View style={[row, style]} {...props} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}

/** A titled part of a screen, with an optional control at the end of its title. */
export function Section({ title, action, children }) {
  return (
    <Stack gap={8}>
      <Row spread>
        <Text variant="heading" role="heading" style={{ flexShrink: 1 }}>
          {title}
        </Text>
        {action}
      </Row>
      <Stack>{children}</Stack>
    </Stack>
  );
}
