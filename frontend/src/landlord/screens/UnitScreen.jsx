import { Screen } from '../../components';
import { t } from '../../locales';

export default function UnitScreen() {
  return <Screen title={t('units.unitTitle')} />;
}
