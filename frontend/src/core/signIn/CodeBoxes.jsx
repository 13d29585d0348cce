import { Children, cloneElement } from 'react';
import OtpInput from 'react-native-otp-textinput';
import { readCode } from 'rental-lease-management/rules/typing';
import { Direction } from '../../components';
import { t } from '../../locales';
import { useTheme } from '../../styles';
import { useStyles } from './signIn.styles';

export const CODE_LENGTH = 6;

/** The library keeps one digit of a paste, drops Arabic digits and can't name its boxes. */
class PastableInput extends OtpInput {
  constructor(props) {
    super(props);
    const { onTextChange, onKeyPress } = this;
    this.onTextChange = (text, index) => {
      const digits = readCode(text);
      if (digits.length >= CODE_LENGTH) this.setValue(digits.slice(0, CODE_LENGTH), true);
      else if (digits || !text) onTextChange(digits.slice(-1), index);
    };
    // Its other keys jump to the next box, and its Backspace throws after a box that was skipped.
    this.onKeyPress = (event, index) => {
      if (event.nativeEvent.key !== 'Backspace' || this.state.otpText[index]) return;
      if (this.state.otpText[index - 1]) onKeyPress(event, index);
      else this.inputs[index - 1]?.focus();
    };
  }

  render() {
    const row = super.render();
    const named = Children.map(row.props.children, (box, index) =>
      cloneElement(box, { 'aria-label': t('signIn.digit', { position: index + 1 }) }),
    );
    return cloneElement(row, null, named);
  }
}

export function CodeBoxes({ ref, onChange, invalid }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Direction direction="ltr">
      <PastableInput
        ref={ref}
        autoFocus
        inputCount={CODE_LENGTH}
        maxLength={undefined}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        selectTextOnFocus
        handleTextChange={onChange}
        tintColor={colors.accent}
        offTintColor={invalid ? colors.error : colors.outline}
        containerStyle={styles.boxes}
        textInputStyle={styles.box}
      />
    </Direction>
  );
}
