import { Screen } from '../../components';
import { FilteredRequests, OPEN_FILTER, useRequestFilter } from '../../core/requests/RequestList';
import { t } from '../../locales';

export default function RequestsScreen() {
  const filter = useRequestFilter({ status: OPEN_FILTER });
  return (
    <Screen title={t('requests.title')} query={filter.list} scroll={false}>
      <FilteredRequests {...filter} />
    </Screen>
  );
}
