import { Screen } from '../../components';
import { t } from '../../locales';

export default function ReviewScreen() {
  return <Screen title={t('review.title')} />;
}
