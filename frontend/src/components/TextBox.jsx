import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { currentDirection } from '../locales';
import { createStyles, useTheme } from '../styles';
import { fonts } from '../styles/typography';
import { FocusCover } from './FocusCover';
import { Input, InputField } from './gluestack';
import { useLocked } from './Locked';

/** The bordered text input of fields and search. `ltr` is for numbers; `start`, `end` are nodes. */
export function TextBox({ label, invalid, ltr, start, end, inputRef, onBlur, ...input }) {
  const styles = useBoxStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const field = useRef(null);
  useImperativeHandle(inputRef, () => field.current, []);
  const locked = useLocked();
  const direction = currentDirection();
  // Typed text takes its own direction, so that `12-B` doesn't turn into `B-12`.
  const textDirection = input.value ? undefined : direction;
  const flow = {
    // Unlike text, an input's alignment isn't mirrored for it.
    textAlign: direction === 'rtl' ? 'right' : 'left',
    writingDirection: ltr ? 'ltr' : textDirection,
  };
  return (
    <Input
      isReadOnly={locked}
      isInvalid={Boolean(invalid)}
      style={[styles.box, focused && styles.focused, invalid && styles.invalid]}
    >
      {start}
      <View style={styles.entry}>
        <InputField
          ref={field}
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
          // It grows with its text, so that a swipe on it moves the form.
          scrollEnabled={input.multiline ? false : undefined}
          {...input}
        />
        {direction === 'rtl' && !focused && !input.multiline && (
          <FocusCover onPress={() => field.current.focus()} />
        )}
      </View>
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
  entry: { flex: 1, minWidth: 0, flexDirection: 'row' },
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
