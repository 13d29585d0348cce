import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components';
import { t } from '../../locales';

export function ScheduleLink({ leaseId }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="tinted"
      icon="calendar-month-outline"
      title={t('payments.scheduleTitle')}
      onPress={() => navigation.navigate('Schedule', { leaseId }, { pop: true })}
    />
  );
}
