import { Screen } from '../../components';
import { t } from '../../locales';

export default function InboxScreen() {
  return <Screen title={t('inbox.title')} />;
}
