import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { UNFINISHED } from 'rental-lease-management/rules/transitions';
import { Badge, FilterChips, ListCard, PagedList } from '../../components';
import { useSession } from '../../services/session/useSession';
import { t } from '../../locales';
import { useRequests } from '../../services/api/requests';
import { useFormat } from '../../locales/format';
import { Prose } from '../../components/Prose';
import { otherPartyName } from './otherParty';

export const OPEN_FILTER = UNFINISHED.join();

export function RequestCard({ request }) {
  const format = useFormat();
  const navigation = useNavigation();
  const { id, status, party } = request;
  return (
    <ListCard
      title={format.label('category', request.category)}
      badge={<Badge status={status} label={format.label('requestStatus', status)} />}
      lines={[
        request.priority === 'urgent' && {
          icon: 'alert-outline',
          color: 'red',
          text: t('requests.urgent'),
        },
        { icon: 'office-building-outline', text: format.unit(request.unit) },
        party === 'landlord' && { icon: 'account-outline', text: otherPartyName(request) },
        { icon: 'clock-outline', text: format.moment(request.createdAt) },
      ]}
      onPress={() => navigation.navigate('Request', { id })}
    >
      <Prose numberOfLines={2} text={request.description} />
    </ListCard>
  );
}

/** The requests of a unit or of all units, and the status filter that shapes them. */
export function useRequestFilter({ unitId, status: initialStatus = '' }) {
  const [status, setStatus] = useState(initialStatus);
  return { list: useRequests({ unitId, status }), status, setStatus };
}

export function FilteredRequests({ list, status, setStatus, header }) {
  const format = useFormat();
  const { role } = useSession();
  const options = [
    { value: '', label: t('common.all') },
    { value: OPEN_FILTER, label: t('requests.unfinished') },
    ...format.options('requestStatus', ['resolved', 'closed', 'cancelled']),
  ];
  return (
    <PagedList
      list={list}
      renderItem={(request) => <RequestCard request={request} />}
      header={
        <>
          {header}
          <FilterChips
            label={t('requests.status')}
            options={options}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      empty={{
        icon: 'wrench-outline',
        title: status ? t('requests.noneInStatus') : t('requests.empty'),
        text: role === 'tenant' ? t('requests.emptyForTenant') : t('requests.emptyForLandlord'),
      }}
    />
  );
}

/** A full-height list of one unit's requests, for a screen that has a query of its own. */
export function RequestList({ unitId, header }) {
  return <FilteredRequests {...useRequestFilter({ unitId })} header={header} />;
}
