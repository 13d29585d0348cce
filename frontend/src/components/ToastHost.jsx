import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createStyles } from '../styles';
import { Notice } from './Notice';

function ToastNotice({ text, tone }) {
  const styles = useStyles();
  return (
    <View pointerEvents="none" style={styles.slot}>
      <Notice text={text} tone={tone} style={styles.toast} />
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
  slot: { width: '100%', minHeight: 56, paddingHorizontal: 56, justifyContent: 'center' },
  toast: { paddingVertical: 5, paddingHorizontal: 10, boxShadow: raisedShadow },
}));
