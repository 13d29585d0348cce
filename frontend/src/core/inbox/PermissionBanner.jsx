import { Notice } from '../../components';
import { t } from '../../locales';
import { openSettings } from '../../services/push/device';
import { usePermission } from '../../services/push/permission';

export function PermissionBanner() {
  if (usePermission() !== 'denied') return null;
  return (
    <Notice
      tone="amber"
      icon="bell-off-outline"
      title={t('inbox.denied')}
      text={t('inbox.deniedHint')}
      action={{ title: t('inbox.openSettings'), onPress: openSettings }}
    />
  );
}
