import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Row, Stack, SubmitButton } from '../../components';
import { t } from '../../locales';
import { useToday } from '../../services/device/today';
import { PaidThroughSheet } from './PaidThroughSheet';

export function ScheduleActions({ schedule }) {
  const navigation = useNavigation();
  const today = useToday();
  const [recording, setRecording] = useState(false);
  const { id: leaseId, party } = schedule.lease;
  const isLandlord = party === 'landlord';
  const canCatchUp =
    isLandlord && schedule.items.some(({ payable, dueDate }) => payable && dueDate <= today);
  const look = { compact: true, variant: 'tinted' };
  return (
    <Stack gap={8}>
      <Row align="stretch">
        <Button
          {...look}
          grow
          icon="file-table-outline"
          title={t('statement.title')}
          onPress={() => navigation.navigate('Statement', { leaseId })}
        />
        {isLandlord && (
          <Button
            {...look}
            grow
            icon="table-edit"
            title={t('payments.editTable')}
            onPress={() => navigation.navigate('TableEditor', { leaseId })}
          />
        )}
      </Row>
      {canCatchUp && (
        <SubmitButton
          compact
          variant="outline"
          icon="calendar-check-outline"
          title={t('review.paidThrough')}
          onPress={() => setRecording(true)}
        />
      )}
      {recording && <PaidThroughSheet schedule={schedule} onClose={() => setRecording(false)} />}
    </Stack>
  );
}
