import Toast from 'react-native-toast-message';

/** `tone` is green for success, red for failure, or amber. */
export function showToast(text, tone = 'green') {
  const visibilityTime = tone === 'green' ? 2500 : 6000;
  Toast.show({ type: 'notice', text1: text, props: { tone }, visibilityTime });
}
