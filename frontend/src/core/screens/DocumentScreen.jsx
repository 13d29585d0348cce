import { Screen } from '../../components';
import { t } from '../../locales';

export default function DocumentScreen() {
  return <Screen title={t('documents.documentTitle')} />;
}
