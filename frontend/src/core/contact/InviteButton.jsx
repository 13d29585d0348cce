import { Button } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { shareText } from '../../services/device/shareText';
import { invitation } from './messages';

/** A landlord sees a `tenantId` only once the tenant has sent something. */
const canInvite = ({ party, tenantId, tenantPhone, declinedAt }) =>
  party === 'landlord' && Boolean(tenantPhone) && !tenantId && !declinedAt;

export function InviteButton({ lease, ...button }) {
  const format = useFormat();
  if (!canInvite(lease)) return null;
  return (
    <Button
      compact
      variant="tinted"
      icon="account-plus-outline"
      title={t('arrears.invite')}
      onPress={() => shareText(invitation(lease, format))}
      {...button}
    />
  );
}
