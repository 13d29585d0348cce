import { Badge, Row } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { isLive } from './leaseLines';

export function StatusBadge({ lease }) {
  return <Badge status={lease.status} label={useFormat().label('leaseStatus', lease.status)} />;
}

export function EndingBadges({ lease }) {
  const underNotice = isLive(lease) && Boolean(lease.terminatedOn);
  if (!lease.endsSoon && !underNotice) return null;
  return (
    <Row wrap>
      {lease.endsSoon && <Badge tone="amber" label={t('leases.endsSoon')} />}
      {underNotice && <Badge tone="red" label={t('leases.underNotice')} />}
    </Row>
  );
}
