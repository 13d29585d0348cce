import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../locales';
import { useTheme } from '../../styles';
import { useFormat } from '../../locales/format';
import { Icon } from '../Icon';
import { useLocked } from '../Locked';
import { Text } from '../Text';
import { useBoxStyles } from '../TextBox';

const cover = { position: 'absolute', inset: 0, width: '100%', height: '100%', opacity: 0 };

/** The browser's date input lies unseen over our text, which is in the app's language. */
export function DateInput({ label, value, onChange, min, max = '9999-12-31', invalid }) {
  const styles = useBoxStyles();
  const format = useFormat();
  const { dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, Boolean(invalid) && styles.invalid]}>
      <Text aria-hidden color={value ? 'text' : 'muted'} style={styles.fill}>
        {value ? format.date(value) : t('common.choose')}
      </Text>
      <Icon name="calendar-month-outline" size={22} color="muted" />
      <input
        type="date"
        aria-label={label}
        aria-invalid={Boolean(invalid)}
        disabled={useLocked()}
        {...{ min, max }}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.target.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...cover, cursor: 'pointer', colorScheme: dark ? 'dark' : 'light' }}
      />
    </View>
  );
}
