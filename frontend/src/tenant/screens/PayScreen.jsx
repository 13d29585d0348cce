import { Screen } from '../../components';
import { t } from '../../locales';

export default function PayScreen() {
  return <Screen title={t('payments.payTitle')} />;
}
