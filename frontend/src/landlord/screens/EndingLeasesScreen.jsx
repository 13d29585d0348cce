import { Screen } from '../../components';
import { LeaseList } from '../../core/leases/LeaseList';
import { t } from '../../locales';
import { useLeases } from '../../services/api/leases';

export default function EndingLeasesScreen() {
  const list = useLeases({ endsSoon: true });
  const empty = {
    icon: 'calendar-check-outline',
    title: t('leases.noneEnding'),
    text: t('leases.noneEndingHint'),
  };
  return (
    <Screen title={t('leases.endingTitle')} query={list} scroll={false}>
      <LeaseList {...{ list, empty }} />
    </Screen>
  );
}
