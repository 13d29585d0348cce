import { Badge, Row } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';

export function StatusBadge({ lease }) {
  return <Badge status={lease.status} label={useFormat().label('leaseStatus', lease.status)} />;
}

export function EndsSoonBadge({ lease }) {
  if (!lease.endsSoon) return null;
  return (
    <Row>
      <Badge tone="amber" label={t('leases.endsSoon')} />
    </Row>
  );
}
