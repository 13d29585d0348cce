import { useState } from 'react';
import { currentDirection } from '../locales';
import { createStyles, useTheme } from '../styles';
import { fonts } from '../styles/typography';
import { Input, InputField } from './gluestack';
import { useLocked } from './Locked';

/** The bordered text input of fields and search. `ltr` is for numbers; `start`, `end` are nodes. */
export function TextBox({ label, invalid, ltr, start, end, inputRef, onBlur, ...input }) {
  const styles = useBoxStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const locked = useLocked();
  const direction = currentDirection();
  // Unlike text, an input's alignment isn't mirrored for it.
  const flow = {
    textAlign: direction === 'rtl' ? 'right' : 'left',
    writingDirection: ltr ? 'ltr' : direction,
  };
  return (
    <Input
      isReadOnly={locked}
      isInvalid={Boolean(invalid)}
      style={[styles.box, focused && styles.focused, invalid && styles.invalid]}
    >
      {start}
      <InputField
        ref={inputRef}
        aria-label={label}
        placeholderTextColor={colors.muted}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.6}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, flow, input.multiline && styles.multiline]}
        {...input}
      />
      {end}
    </Input>
  );
}

export const useBoxStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: 12,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, paddingVertical: 12, textAlignVertical: 'top' },
  fill: { flex: 1 },
  trailingButton: { marginEnd: -10 },
}));
