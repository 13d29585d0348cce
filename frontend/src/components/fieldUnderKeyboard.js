/** Android and browsers keep the focused field in view by themselves. */
export const fieldUnderKeyboard = () => null;
