import { createIconSet } from '@react-native-vector-icons/common';
import { View } from 'react-native';
import glyphs from '../../assets/icons.json';
import { currentDirection } from '../locales';
import { colorOf, useTheme } from '../styles';
import { ICON_FONT } from '../styles/fontFiles';

const Glyph = createIconSet(glyphs, {
  postScriptName: ICON_FONT,
  fontFileName: `${ICON_FONT}.ttf`,
});

const POINTS_SIDEWAYS = /^(arrow|chevron)-(left|right)$|^(logout|send|send-outline|undo)$/;
const mirrored = { transform: [{ scaleX: -1 }] };

/** Name arrows as in English; they mirror in Arabic. Icons are hidden from screen readers. */
export function Icon({ name, size = 20, color = 'secondary', style }) {
  const theme = useTheme();
  const mirror = currentDirection() === 'rtl' && POINTS_SIDEWAYS.test(name);
  return (
    <Glyph
      aria-hidden
      name={name}
      size={size}
      color={colorOf(theme, color)}
      style={[mirror && mirrored, style]}
    />
  );
}

/** An icon on a tinted circle, or on a rounded square. */
export function IconTile({ icon, tone = 'green', size = 40, square }) {
  const { tones } = useTheme();
  const tile = {
    width: size,
    height: size,
    borderRadius: square ? size * 0.3 : size / 2,
    backgroundColor: tones[tone].background,
    alignItems: 'center',
    justifyContent: 'center',
  };
  return (
    <View style={tile}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}
