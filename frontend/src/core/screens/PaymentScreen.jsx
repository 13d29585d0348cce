import { Screen } from '../../components';
import { t } from '../../locales';

export default function PaymentScreen() {
  return <Screen title={t('payments.paymentTitle')} />;
}
