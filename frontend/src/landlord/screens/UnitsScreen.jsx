import { Screen } from '../../components';
import { t } from '../../locales';

export default function UnitsScreen() {
  return <Screen title={t('units.title')} />;
}
