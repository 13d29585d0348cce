import { Linking } from 'react-native';
import { Button, IconButton } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { showToast } from '../../utils/toast';

/** Hands a number to the dialler. `name` is whose it is, for screen readers. */
export function CallButton({ phone, name, iconOnly, ...button }) {
  const format = useFormat();
  if (!phone) return null;
  const shared = {
    icon: 'phone',
    label: t('arrears.callName', { name: name ?? format.phone(phone) }),
    onPress: () =>
      Linking.openURL(`tel:${phone}`).catch(() =>
        showToast(t('arrears.cannotCall', { phone: format.phone(phone) }), 'amber'),
      ),
    ...button,
  };
  if (iconOnly) return <IconButton color="accent" {...shared} />;
  return <Button compact variant="tinted" title={t('arrears.call')} {...shared} />;
}
