import { isolate } from 'rental-lease-management/rules/format';
import { Badge, CompactRow } from '../../../components';
import { tenantOf } from '../../../core/leases/tenantOf';
import { isPositive } from '../../../core/payments/wording';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';
import { occupancyOf, UNIT_ICONS } from './unitText';

export function UnitRow({ unit, onPress }) {
  const format = useFormat();
  const { activeLease, upcomingLease, overdueAmount } = unit;
  const lease = activeLease ?? upcomingLease;
  const occupancy = occupancyOf(unit);
  const starts = !activeLease &&
    upcomingLease && { caption: t('units.starts'), date: lease.startDate };
  const owes = isPositive(overdueAmount);
  const arrears = { tone: 'red', label: t(activeLease ? 'units.overdue' : 'units.pastOverdue') };
  return (
    <CompactRow
      icon={UNIT_ICONS[unit.type]}
      tone={occupancy.tone}
      title={isolate(unit.name)}
      text={lease ? tenantOf(lease) : owes ? occupancy.label : format.label('unitType', unit.type)}
      {...starts}
      amount={owes ? overdueAmount : null}
      amountColor="error"
      badge={<Badge {...(owes ? arrears : occupancy)} />}
      onPress={onPress}
    />
  );
}
