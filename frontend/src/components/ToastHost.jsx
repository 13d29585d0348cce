import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createStyles } from '../styles';
import { Notice } from './Notice';

function ToastNotice({ text, tone }) {
  return <Notice text={text} tone={tone} style={useStyles().toast} />;
}

const config = {
  notice: ({ text1, props, isVisible }) => isVisible && <ToastNotice text={text1} {...props} />,
};

export function ToastHost() {
  // Below the header, so that it never covers Back.
  return <Toast config={config} type="notice" topOffset={useSafeAreaInsets().top + 64} />;
}

const useStyles = createStyles(({ raisedShadow }) => ({
  toast: { width: '92%', maxWidth: 480, boxShadow: raisedShadow },
}));
