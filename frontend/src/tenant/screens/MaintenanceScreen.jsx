import { Screen } from '../../components';
import { FilteredRequests, useRequestFilter } from '../../core/requests/RequestList';
import { t } from '../../locales';

export default function MaintenanceScreen({ navigation }) {
  const filter = useRequestFilter({});
  const create = {
    title: t('requests.newTitle'),
    onPress: () => navigation.navigate('NewRequest'),
  };
  return (
    <Screen title={t('requests.title')} query={filter.list} create={create} scroll={false}>
      <FilteredRequests {...filter} />
    </Screen>
  );
}
