import { Screen } from '../../components';
import { t } from '../../locales';

export default function InstallmentScreen() {
  return <Screen title={t('payments.installmentTitle')} />;
}
