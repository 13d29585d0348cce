import { useNavigation } from '@react-navigation/native';
import { ListCard, PagedList } from '../../components';
import { useSession } from '../../services/session/useSession';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { EndsSoonBadge, StatusBadge } from './LeaseBadges';
import { tenantOf } from './tenantOf';

function LeaseCard({ lease, ofUnit }) {
  const navigation = useNavigation();
  const format = useFormat();
  const isLandlord = lease.party === 'landlord';
  const person = isLandlord ? tenantOf(lease) : lease.landlordName || t('leases.deletedAccount');
  const term = { start: format.date(lease.startDate), end: format.date(lease.endDate) };
  const days = t('common.days', { count: lease.daysLeft });
  return (
    <ListCard
      title={ofUnit ? person : format.unit(lease.unit)}
      badge={<StatusBadge lease={lease} />}
      lines={[
        !ofUnit && { icon: 'account-outline', text: person },
        { icon: 'calendar-range', text: t('leases.term', term) },
        { icon: 'repeat', text: format.label('frequency', lease.frequency) },
        lease.status === 'active' && { icon: 'timer-sand', text: t('leases.left', { days }) },
        lease.declinedAt && { icon: 'alert-outline', color: 'error', text: t('leases.declined') },
      ]}
      amount={lease.rentAmount}
      amountLabel={t('leases.rent')}
      action={t('common.details')}
      onPress={() => navigation.navigate('Contract', { id: lease.id })}
    >
      <EndsSoonBadge lease={lease} />
    </ListCard>
  );
}

/** `ofUnit` lists one unit's leases, which go by their tenants. */
export function LeaseList({ ofUnit, ...list }) {
  const { role, user } = useSession();
  const phone = useFormat().phone(user.phone);
  const empty =
    role === 'tenant'
      ? { title: t('leases.noneLinked'), text: t('leases.noneLinkedHint', { phone }) }
      : { title: t('leases.empty'), text: t('leases.emptyHint') };
  return (
    <PagedList
      {...list}
      empty={{ icon: 'file-document-outline', ...empty }}
      renderItem={(lease) => <LeaseCard {...{ lease, ofUnit }} />}
    />
  );
}
