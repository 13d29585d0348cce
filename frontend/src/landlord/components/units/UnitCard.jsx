import { isolate } from 'rental-lease-management/rules/format';
import { Badge, ListCard } from '../../../components';
import { tenantOf } from '../../../core/leases/tenantOf';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';
import { occupancyOf, placeOf, UNIT_ICONS } from './unitText';

export function UnitCard({ unit }) {
  const format = useFormat();
  const { activeLease, upcomingLease } = unit;
  const leaseLine = (icon, key, lease, date) => ({
    icon,
    text: t(key, { tenant: tenantOf(lease), date: format.date(date) }),
    caption: format.hijri(date),
  });
  return (
    <ListCard
      title={isolate(unit.name)}
      badge={<Badge {...occupancyOf(unit)} />}
      lines={[
        { icon: UNIT_ICONS[unit.type], text: format.label('unitType', unit.type) },
        { icon: 'map-marker-outline', text: placeOf(unit) },
        activeLease &&
          leaseLine('account-outline', 'units.rentedUntil', activeLease, activeLease.lastDay),
        upcomingLease &&
          leaseLine(
            'account-clock-outline',
            'units.rentedFrom',
            upcomingLease,
            upcomingLease.startDate,
          ),
      ]}
    />
  );
}
