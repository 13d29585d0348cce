import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** `tone` is green for success, red for failure, or amber. */
export function showToast(text, tone = 'green') {
  const visibilityTime = tone === 'green' ? 2500 : 6000;
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({ type: 'notice', text1: text, props: { tone }, visibilityTime });
}

export const hideToast = () => Toast.hide();
