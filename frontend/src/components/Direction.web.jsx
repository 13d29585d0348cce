import { View } from 'react-native';
import { currentDirection } from '../locales';

export function Direction({ direction, ...props }) {
  return <View dir={direction} {...props} />;
}

export function textAlignment(side) {
  const [start, end] = currentDirection() === 'rtl' ? ['right', 'left'] : ['left', 'right'];
  return { start, end, center: 'center' }[side];
}
