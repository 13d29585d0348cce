import { Screen } from '../../components';
import { t } from '../../locales';

export default function UnitEditorScreen() {
  return <Screen title={t('units.newTitle')} />;
}
