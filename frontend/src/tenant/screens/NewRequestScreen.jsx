import { Screen } from '../../components';
import { t } from '../../locales';

export default function NewRequestScreen() {
  return <Screen title={t('requests.newTitle')} />;
}
