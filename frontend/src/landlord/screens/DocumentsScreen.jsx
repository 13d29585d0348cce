import { Screen } from '../../components';
import { t } from '../../locales';

export default function DocumentsScreen() {
  return <Screen title={t('documents.title')} />;
}
