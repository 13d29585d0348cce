import { Screen } from '../../components';
import { t } from '../../locales';

export default function RequestScreen() {
  return <Screen title={t('requests.requestTitle')} />;
}
