import { TextInput } from 'react-native';

/**
 * The field that the keyboard may have covered. React Native lifts it only with
 * `automaticallyAdjustKeyboardInsets`, and only as far as the keyboard's edge, which is behind a
 * pinned button (RCTScrollViewComponentView.mm).
 */
export const fieldUnderKeyboard = () => TextInput.State.currentlyFocusedInput();
