/** Only Android needs one. */
export const FocusCover = () => null;
