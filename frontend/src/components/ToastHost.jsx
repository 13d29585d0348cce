import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createStyles, useTheme } from '../styles';
import { Text } from './Text';

// About what two lines hold on a small phone. Three smaller ones still fit the header.
const TWO_LINES = 60;

function ToastNotice({ text, tone }) {
  const styles = useStyles();
  const { background: backgroundColor } = useTheme().tones[tone];
  const size = text.length > TWO_LINES && styles.small;
  return (
    <View pointerEvents="none" style={styles.slot}>
      <View role={tone === 'red' ? 'alert' : 'status'} style={[styles.toast, { backgroundColor }]}>
        <Text variant="label" color={tone} align="center" style={size}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const config = {
  notice: ({ text1, props, isVisible }) => isVisible && <ToastNotice text={text1} {...props} />,
};

/** A toast takes the place of the header's title, clear of Back, the bell and what is being read. */
export function ToastHost() {
  return <Toast config={config} type="notice" topOffset={useSafeAreaInsets().top} />;
}

const useStyles = createStyles(({ raisedShadow }) => ({
  slot: { width: '100%', minHeight: 56, paddingHorizontal: 54, justifyContent: 'center' },
  toast: {
    minHeight: 40,
    paddingVertical: 2,
    paddingHorizontal: 8,
    borderRadius: 12,
    justifyContent: 'center',
    boxShadow: raisedShadow,
  },
  small: { fontSize: 12, lineHeight: 17 },
}));
