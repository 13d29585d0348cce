import { Linking } from 'react-native';
import { Button } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { showToast } from '../../utils/toast';

/** Hands a number to the dialler. `name` is whose it is, for screen readers. */
export function CallButton({ phone, name, ...button }) {
  const format = useFormat();
  if (!phone) return null;
  const call = () =>
    Linking.openURL(`tel:${phone}`).catch(() =>
      showToast(t('arrears.cannotCall', { phone: format.phone(phone) }), 'amber'),
    );
  return (
    <Button
      compact
      variant="tinted"
      icon="phone"
      title={t('arrears.call')}
      label={t('arrears.callName', { name: name ?? format.phone(phone) })}
      onPress={call}
      {...button}
    />
  );
}
