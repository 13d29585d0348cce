import { Screen } from '../../components';
import { t } from '../../locales';

export default function LandlordHomeScreen() {
  return <Screen title={t('home.title')} />;
}
