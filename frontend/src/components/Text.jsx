import { Text as NativeText } from 'react-native';
import { currentDirection } from '../locales';
import { colorOf, useTheme } from '../styles';
import { typography } from '../styles/typography';
import { textAlignment } from './Direction';

/** `variant` is from the typography, `color` a theme colour or tone; `ltr` is for numbers. */
export function Text({ variant = 'body', color = 'text', align = 'start', ltr, style, ...props }) {
  const theme = useTheme();
  const look = {
    color: colorOf(theme, color),
    textAlign: textAlignment(align),
    writingDirection: ltr ? 'ltr' : currentDirection(),
  };
  return (
    <NativeText maxFontSizeMultiplier={1.6} style={[typography[variant], look, style]} {...props} />
  );
}
