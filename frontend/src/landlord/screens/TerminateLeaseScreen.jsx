import { Screen } from '../../components';
import { t } from '../../locales';

export default function TerminateLeaseScreen() {
  return <Screen title={t('leases.terminateTitle')} />;
}
