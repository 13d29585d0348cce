import { Screen } from '../../components';
import { t } from '../../locales';

export default function ConfirmPaymentScreen() {
  return <Screen title={t('payments.confirmTitle')} />;
}
