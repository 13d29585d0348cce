import { Badge, ListCard } from '../../../components';
import { tenantOf } from '../../../core/leases/tenantOf';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';
import { placeOf, UNIT_ICONS } from './unitText';

export function UnitCard({ unit, onPress }) {
  const format = useFormat();
  const lease = unit.activeLease;
  const occupancy = t(lease ? 'units.let' : 'units.vacant');
  return (
    <ListCard
      title={unit.name}
      badge={<Badge tone={lease ? 'green' : 'gray'} label={occupancy} />}
      lines={[
        { icon: UNIT_ICONS[unit.type], text: format.label('unitType', unit.type) },
        { icon: 'map-marker-outline', text: placeOf(unit) },
        lease && {
          icon: 'account-outline',
          text: t('units.letUntil', { tenant: tenantOf(lease), date: format.date(lease.endDate) }),
        },
      ]}
      onPress={onPress}
    />
  );
}
