import { View } from 'react-native';

/** Lays its children out in `direction`, whatever the app's. */
export function Direction({ direction, style, ...props }) {
  return <View style={[style, { direction }]} {...props} />;
}

// Native text mirrors `left` and `right` in a right-to-left layout.
export const textAlignment = (side) => ({ start: 'left', end: 'right', center: 'center' })[side];
