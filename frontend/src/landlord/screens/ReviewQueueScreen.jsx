import { Screen } from '../../components';
import { t } from '../../locales';

export default function ReviewQueueScreen() {
  return <Screen title={t('review.queueTitle')} />;
}
