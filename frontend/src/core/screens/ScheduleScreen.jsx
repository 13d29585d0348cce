import { useMemo, useState } from 'react';
import { todayInRiyadh } from 'rental-lease-management/rules/dates';
import { PagedList, Screen, SubmitButton, Text } from '../../components';
import { t } from '../../locales';
import { useSchedule } from '../../services/api/installments';
import { ListHeading } from '../../components/ListHeading';
import { groupedRows } from '../schedule/groups';
import { PaidThroughSheet } from '../schedule/PaidThroughSheet';
import { ScheduleRow } from '../schedule/ScheduleRow';
import { ScheduleTotals } from '../schedule/ScheduleTotals';

function Summary({ schedule }) {
  const [recording, setRecording] = useState(false);
  const today = todayInRiyadh();
  const canCatchUp =
    schedule.lease.party === 'landlord' &&
    schedule.items.some(({ payable, dueDate }) => payable && dueDate <= today);
  return (
    <>
      <ScheduleTotals schedule={schedule} />
      {schedule.lease.party === 'tenant' && schedule.items.some(({ payable }) => payable) && (
        <Text variant="caption" color="secondary" align="center">
          {t('payments.tapToPay')}
        </Text>
      )}
      {canCatchUp && (
        <SubmitButton
          compact
          variant="tinted"
          icon="calendar-check-outline"
          title={t('review.paidThrough')}
          onPress={() => setRecording(true)}
        />
      )}
      {recording && <PaidThroughSheet schedule={schedule} onClose={() => setRecording(false)} />}
    </>
  );
}

export default function ScheduleScreen({ navigation, route }) {
  const query = useSchedule(route.params.leaseId);
  const items = useMemo(() => groupedRows(query.data?.items ?? []), [query.data]);

  function renderRow({ id, group, count, installment }) {
    if (!installment) {
      const title = t(`payments.groups.${group.name}`);
      return <ListHeading title={title} count={count} tone={group.tone} />;
    }
    const pays = installment.party === 'tenant' && installment.payable;
    const open = () => navigation.navigate(pays ? 'ConfirmPayment' : 'Installment', { id });
    return <ScheduleRow installment={installment} group={group} onPress={open} />;
  }

  const contract = {
    icon: 'file-document-outline',
    label: t('payments.openContract'),
    onPress: () => navigation.navigate('Contract', { id: route.params.leaseId }, { pop: true }),
  };
  return (
    <Screen title={t('payments.scheduleTitle')} actions={[contract]} query={query} scroll={false}>
      {(schedule) => (
        <PagedList
          list={{ ...query, items }}
          header={<Summary schedule={schedule} />}
          renderItem={renderRow}
        />
      )}
    </Screen>
  );
}
