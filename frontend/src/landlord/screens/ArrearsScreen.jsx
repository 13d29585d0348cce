import { Screen } from '../../components';
import { t } from '../../locales';

export default function ArrearsScreen() {
  return <Screen title={t('review.arrearsTitle')} />;
}
