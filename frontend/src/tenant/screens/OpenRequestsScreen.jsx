import { PagedList, Screen } from '../../components';
import { RequestCard, OPEN_FILTER } from '../../core/requests/RequestList';
import { t } from '../../locales';
import { useRequests } from '../../services/api/requests';

/** The requests that Home counts, whatever filter the Maintenance tab was left on. */
export default function OpenRequestsScreen({ navigation }) {
  const list = useRequests({ status: OPEN_FILTER });
  const create = {
    title: t('requests.newTitle'),
    onPress: () => navigation.navigate('NewRequest'),
  };
  return (
    <Screen title={t('requests.openTitle')} query={list} create={create} scroll={false}>
      <PagedList
        list={list}
        renderItem={(request) => <RequestCard request={request} />}
        empty={{
          icon: 'wrench-outline',
          title: t('requests.noneOpen'),
          text: t('requests.emptyForTenant'),
        }}
      />
    </Screen>
  );
}
