import { Screen } from '../../components';
import { t } from '../../locales';

export default function MaintenanceScreen() {
  return <Screen title={t('requests.title')} />;
}
