import { Screen } from '../../components';
import { t } from '../../locales';

export default function OfferScreen() {
  return <Screen title={t('offers.offerTitle')} />;
}
