import { Screen } from '../../components';
import { t } from '../../locales';

export default function OffersScreen() {
  return <Screen title={t('offers.title')} />;
}
