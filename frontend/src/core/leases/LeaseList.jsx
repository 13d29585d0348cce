import { useNavigation } from '@react-navigation/native';
import { ListCard, PagedList } from '../../components';
import { useSession } from '../../services/session/useSession';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { isPositive } from '../payments/wording';
import { EndingBadges, StatusBadge } from './LeaseBadges';
import { daysLeftLine, termLine } from './leaseLines';
import { otherPartyOf } from './tenantOf';

function LeaseCard({ lease, ofUnit }) {
  const navigation = useNavigation();
  const format = useFormat();
  const person = otherPartyOf(lease);
  return (
    <ListCard
      title={ofUnit ? person : format.unit(lease.unit)}
      badge={<StatusBadge lease={lease} />}
      lines={[
        !ofUnit && { icon: 'account-outline', text: person },
        termLine(lease, format),
        { icon: 'repeat', text: format.label('frequency', lease.frequency) },
        daysLeftLine(lease),
        isPositive(lease.overdueAmount) && {
          icon: 'alert-circle-outline',
          color: 'error',
          text: t('leases.overdueSum', { amount: format.money(lease.overdueAmount) }),
        },
        lease.declinedAt && { icon: 'alert-outline', color: 'error', text: t('leases.declined') },
      ]}
      amount={lease.rentAmount}
      amountLabel={t('leases.rent')}
      action={t('common.details')}
      onPress={() => navigation.navigate('Contract', { id: lease.id })}
    >
      <EndingBadges lease={lease} />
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
      empty={{ icon: 'file-document-outline', ...empty }}
      {...list}
      renderItem={(lease) => <LeaseCard {...{ lease, ofUnit }} />}
    />
  );
}
