import { t } from '../../locales';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useBoxStyles } from '../TextBox';
import { Touchable } from '../Touchable';

/** Looks like a text input, and opens a picker. */
export function PickerBox({ label, text, icon, invalid, onPress, ...props }) {
  const styles = useBoxStyles();
  const shown = text || t('common.choose');
  return (
    <Touchable
      label={`${label}: ${shown}`}
      onPress={onPress}
      style={[styles.box, Boolean(invalid) && styles.invalid]}
      {...props}
    >
      <Text color={text ? 'text' : 'muted'} numberOfLines={2} style={styles.fill}>
        {shown}
      </Text>
      <Icon name={icon} size={22} color="muted" />
    </Touchable>
  );
}
