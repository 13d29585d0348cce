import { Screen } from '../../components';
import { t } from '../../locales';

export default function ContractsScreen() {
  return <Screen title={t('leases.contractsTitle')} />;
}
