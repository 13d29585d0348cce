import { Screen } from '../../components';
import { FilteredRequests, UNFINISHED, useRequestFilter } from '../../core/requests/RequestList';
import { t } from '../../locales';

export default function RequestsScreen() {
  const filter = useRequestFilter({ status: UNFINISHED });
  return (
    <Screen title={t('requests.title')} query={filter.list} scroll={false}>
      <FilteredRequests {...filter} />
    </Screen>
  );
}
