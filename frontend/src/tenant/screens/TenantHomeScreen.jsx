import { Screen } from '../../components';
import { t } from '../../locales';

export default function TenantHomeScreen() {
  return <Screen title={t('home.title')} />;
}
