import { Button, IconButton } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { shareText } from '../../services/device/shareText';
import { tenantOf } from '../leases/tenantOf';
import { reminder } from './messages';

/** Hands a message about a lease's `arrears` to the share sheet. */
export function RemindButton({ arrears, iconOnly, ...button }) {
  const format = useFormat();
  const shared = {
    icon: 'bell-ring-outline',
    label: t('arrears.remindName', { name: tenantOf(arrears) }),
    onPress: () => shareText(reminder(arrears, format)),
    ...button,
  };
  if (iconOnly) return <IconButton color="accent" {...shared} />;
  return <Button compact variant="tinted" title={t('arrears.remind')} {...shared} />;
}
