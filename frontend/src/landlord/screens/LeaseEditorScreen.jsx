import { Screen } from '../../components';
import { t } from '../../locales';

export default function LeaseEditorScreen() {
  return <Screen title={t('leases.newTitle')} />;
}
