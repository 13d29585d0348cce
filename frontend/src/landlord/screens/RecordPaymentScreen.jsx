import { Screen } from '../../components';
import { t } from '../../locales';

export default function RecordPaymentScreen() {
  return <Screen title={t('review.recordTitle')} />;
}
