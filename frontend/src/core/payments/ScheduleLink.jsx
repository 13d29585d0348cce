import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components';
import { t } from '../../locales';

export function ScheduleLink({ leaseId, onLeave }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="tinted"
      icon="calendar-month-outline"
      title={t('payments.scheduleTitle')}
      onPress={() => {
        onLeave?.();
        navigation.navigate('Schedule', { leaseId });
      }}
    />
  );
}
