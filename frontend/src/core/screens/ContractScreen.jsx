import { Screen } from '../../components';
import { t } from '../../locales';

export default function ContractScreen() {
  return <Screen title={t('leases.contractTitle')} />;
}
