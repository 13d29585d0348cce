import { Screen } from '../../components';
import { t } from '../../locales';

export default function RequestsScreen() {
  return <Screen title={t('requests.title')} />;
}
