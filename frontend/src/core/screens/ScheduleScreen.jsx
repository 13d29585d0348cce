import { Screen } from '../../components';
import { t } from '../../locales';

export default function ScheduleScreen() {
  return <Screen title={t('payments.scheduleTitle')} />;
}
