import { Screen } from '../../components';
import { t } from '../../locales';

export default function OfferEditorScreen() {
  return <Screen title={t('offers.newTitle')} />;
}
