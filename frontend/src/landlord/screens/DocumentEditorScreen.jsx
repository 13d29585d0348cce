import { Screen } from '../../components';
import { t } from '../../locales';

export default function DocumentEditorScreen() {
  return <Screen title={t('documents.newTitle')} />;
}
