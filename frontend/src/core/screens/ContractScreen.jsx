import { isolate } from 'rental-lease-management/rules/format';
import { Button, ListCard, Notice, Row, Screen } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { useLease } from '../../services/api/leases';
import { CallButton } from '../contact/CallButton';
import { InviteButton } from '../contact/InviteButton';
import { CreditActions } from '../credit/CreditActions';
import { LeaseActions, LeaseDecline, LeaseDeletion } from '../leases/LeaseActions';
import { EndingBadges, StatusBadge } from '../leases/LeaseBadges';
import { LeaseBalance } from '../leases/LeaseBalance';
import { termLine } from '../leases/leaseLines';
import { LeaseTerms } from '../leases/LeaseTerms';
import { otherPartyOf } from '../leases/tenantOf';
import { PayToCard } from '../payTo/PayToCard';

function Summary({ lease }) {
  const format = useFormat();
  const { unit } = lease;
  const canReachTenant = lease.party === 'landlord' && lease.tenantPhone && !lease.declinedAt;
  return (
    <ListCard
      title={format.unit(unit)}
      badge={<StatusBadge lease={lease} />}
      lines={[
        {
          icon: 'map-marker-outline',
          text: `${format.label('unitType', unit.type)} · ${isolate(unit.city)}`,
        },
        { icon: 'account-outline', text: otherPartyOf(lease) },
        termLine(lease, format),
      ]}
    >
      <EndingBadges lease={lease} />
      <LeaseBalance lease={lease} />
      {canReachTenant ? (
        <Row align="stretch">
          <CallButton grow phone={lease.tenantPhone} name={lease.tenantName} />
          <InviteButton grow lease={lease} />
        </Row>
      ) : null}
    </ListCard>
  );
}

export default function ContractScreen({ navigation, route }) {
  const { id } = route.params;
  const query = useLease(id);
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
          <Summary lease={lease} />
          <LeaseActions lease={lease} />
          <CreditActions withDeposit lease={lease} />
          <LeaseTerms lease={lease} />
          <PayToCard lease={lease} />
          {lease.party === 'landlord' ? (
            <LeaseDeletion lease={lease} />
          ) : (
            <LeaseDecline lease={lease} />
          )}
        </>
      )}
    </Screen>
  );
}
