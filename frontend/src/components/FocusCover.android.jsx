import { Pressable, StyleSheet } from 'react-native';

/**
 * Lies over a field until it is tapped. Android takes a right-aligned line for one that can scroll
 * sideways, and then keeps a swipe that starts on it from the screen (ReactEditText.onTouchEvent).
 */
export function FocusCover({ onPress }) {
  return (
    <Pressable
      testID="focus-cover"
      accessible={false}
      importantForAccessibility="no"
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    />
  );
}
