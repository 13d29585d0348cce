import { useState } from 'react';
import { Screen, SearchField } from '../../components';
import { useSession } from '../../services/session/useSession';
import { t } from '../../locales';
import { useLeases } from '../../services/api/leases';
import { LeaseList } from '../leases/LeaseList';

export default function ContractsScreen({ navigation }) {
  const isLandlord = useSession().role === 'landlord';
  const [q, setQ] = useState('');
  const list = useLeases({ q });
  const create = isLandlord && {
    title: t('leases.newTitle'),
    onPress: () => navigation.navigate('LeaseEditor'),
  };
  const search = isLandlord && <SearchField placeholder={t('leases.search')} onSearch={setQ} />;
  return (
    <Screen title={t('leases.contractsTitle')} query={list} create={create} scroll={false}>
      <LeaseList list={list} header={search} filtered={Boolean(q)} />
    </Screen>
  );
}
