import { useNavigation } from '@react-navigation/native';
import { sumOf, toDecimal, toHalalas } from 'rental-lease-management/rules/money';
import { Button, Card, IconLine, PagedList, Row, Screen, Stack, Text } from '../../components';
import { Figures } from '../../components/Figures';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { useSchedule } from '../../services/api/installments';
import { CallButton } from '../contact/CallButton';
import { InviteButton } from '../contact/InviteButton';
import { RemindButton } from '../contact/RemindButton';
import { tenantOf } from '../leases/tenantOf';
import { InstallmentRow } from '../payments/InstallmentRow';

const share = { flexGrow: 1 };

function Summary({ lease, overdue }) {
  const format = useFormat();
  const navigation = useNavigation();
  const amount = toDecimal(sumOf(overdue, ({ balance }) => toHalalas(balance)));
  const arrears = { ...lease, amount, count: overdue.length, oldestDueDate: overdue[0]?.dueDate };
  const reachable = lease.party === 'landlord' && Boolean(lease.tenantPhone) && !lease.declinedAt;
  return (
    <Card>
      <Stack gap={4}>
        <Text variant="heading">{tenantOf(lease)}</Text>
        <IconLine icon="office-building-outline" text={format.unit(lease.unit)} />
      </Stack>
      <Figures
        figures={[{ label: t('arrears.total'), amount, color: overdue.length ? 'red' : 'text' }]}
      />
      <Row wrap>
        {reachable && overdue.length > 0 && <RemindButton arrears={arrears} style={share} />}
        {reachable && <CallButton phone={lease.tenantPhone} name={tenantOf(lease)} style={share} />}
        <InviteButton lease={lease} style={share} />
        <Button
          compact
          variant="outline"
          icon="calendar-month-outline"
          title={t('home.schedule')}
          style={share}
          onPress={() => navigation.navigate('Schedule', { leaseId: lease.id })}
        />
      </Row>
    </Card>
  );
}

/** One lease's overdue installments, with the ways to chase them. */
export function LeaseArrears({ leaseId }) {
  const query = useSchedule(leaseId);
  const overdue = query.data?.items.filter((installment) => installment.overdue);
  return (
    <Screen title={t('arrears.overdueTitle')} query={query} scroll={false}>
      {({ lease }) => (
        <PagedList
          flush
          list={{ ...query, items: overdue }}
          header={<Summary lease={lease} overdue={overdue} />}
          empty={{ icon: 'check-all', title: t('arrears.noneOverdue') }}
          renderItem={(installment) => <InstallmentRow inSchedule installment={installment} />}
        />
      )}
    </Screen>
  );
}
