import { toHalalas } from 'rental-lease-management/rules/money';
import { Button, Card, DetailRows, ListCard, Notice, Screen } from '../../components';
import { t } from '../../locales';
import { useContract } from '../../services/api/leases';
import { useFormat } from '../../locales/format';
import { LandlordActions, TenantActions } from '../leases/LeaseActions';
import { EndsSoonBadge, StatusBadge } from '../leases/LeaseBadges';

function Terms({ lease }) {
  const format = useFormat();
  const hasDeposit = toHalalas(lease.deposit) > 0;
  const rows = [
    {
      label: format.label('role', 'landlord'),
      value: lease.landlordName || t('leases.deletedAccount'),
    },
    {
      label: format.label('role', 'tenant'),
      value: lease.tenantPhone ? lease.tenantName : t('leases.deletedAccount'),
    },
    { label: t('leases.tenantPhone'), value: lease.tenantPhone && format.phone(lease.tenantPhone) },
    { label: t('leases.startDate'), date: lease.startDate },
    { label: t('leases.endDate'), date: lease.endDate },
    { label: t('leases.terminatedOn'), date: lease.terminatedOn, color: 'error' },
    { label: t('leases.daysLeft'), value: t('common.days', { count: lease.daysLeft }) },
    { label: t('leases.rent'), amount: lease.rentAmount, color: 'accent' },
    { label: t('leases.frequency'), value: format.label('frequency', lease.frequency) },
    {
      label: t('leases.lastPeriod'),
      value: lease.lastPeriod && t(`leases.lastPeriods.${lease.lastPeriod}`),
    },
    {
      label: t('leases.deposit'),
      value: hasDeposit ? format.money(lease.deposit) : t('leases.noDeposit'),
    },
  ];
  return (
    <Card>
      <DetailRows rows={rows} />
    </Card>
  );
}

export default function ContractScreen({ navigation, route }) {
  const { id } = route.params;
  const query = useContract(id);
  const format = useFormat();
  const footer = () => (
    <Button
      icon="calendar-month-outline"
      title={t('leases.openSchedule')}
      onPress={() => navigation.navigate('Schedule', { leaseId: id })}
    />
  );
  const correction = {
    title: t('leases.correctNumber'),
    onPress: () => navigation.navigate('LeaseEditor', { id }),
  };
  return (
    <Screen title={t('leases.contractTitle')} query={query} footer={footer}>
      {(lease) => (
        <>
          {lease.declinedAt && lease.party === 'landlord' && (
            <Notice
              tone="amber"
              title={t('leases.declined')}
              text={t('leases.declinedText', { time: format.moment(lease.declinedAt) })}
              action={correction}
            />
          )}
          {lease.landlordGone && <Notice tone="amber" text={t('leases.landlordGone')} />}
          <ListCard
            title={format.unit(lease.unit)}
            badge={<StatusBadge lease={lease} />}
            lines={[
              {
                icon: 'map-marker-outline',
                text: `${format.label('unitType', lease.unit.type)} · ${lease.unit.city}`,
              },
            ]}
          >
            <EndsSoonBadge lease={lease} />
          </ListCard>
          <Terms lease={lease} />
          {lease.party === 'landlord' ? (
            <LandlordActions lease={lease} />
          ) : (
            <TenantActions lease={lease} />
          )}
        </>
      )}
    </Screen>
  );
}
