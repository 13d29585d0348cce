import { useState } from 'react';
import { Notice, Screen, Tabs, WriteDialog } from '../../components';
import { LeaseList } from '../../core/leases/LeaseList';
import { RequestList } from '../../core/requests/RequestList';
import { t } from '../../locales';
import { useLeases } from '../../services/api/leases';
import { useOffers } from '../../services/api/offers';
import { unitRemoval, useUnit } from '../../services/api/units';
import { OfferList } from '../components/offers/OfferList';
import { UnitCard } from '../components/units/UnitCard';

function UnitLeases({ unitId, header }) {
  return <LeaseList ofUnit list={useLeases({ unitId })} header={header} />;
}

function UnitOffers({ unitId, header }) {
  const [status, onStatus] = useState(null);
  const list = useOffers({ unitId, status });
  return <OfferList ofUnit {...{ list, status, onStatus, header }} />;
}

const TABS = {
  leases: { List: UnitLeases, adds: { route: 'LeaseEditor', title: 'leases.newTitle' } },
  offers: { List: UnitOffers, adds: { route: 'OfferEditor', title: 'offers.newTitle' } },
  requests: { List: RequestList },
};

export default function UnitScreen({ navigation, route }) {
  const { id } = route.params;
  const query = useUnit(id);
  const [tab, setTab] = useState('leases');
  const [deleting, setDeleting] = useState(false);
  const { List, adds } = TABS[tab];
  const tabs = Object.keys(TABS).map((value) => ({ value, label: t(`units.tabs.${value}`) }));

  const actions = query.data && [
    {
      icon: 'pencil-outline',
      label: t('units.editTitle'),
      onPress: () => navigation.navigate('UnitEditor', { id }),
    },
    { icon: 'trash-can-outline', label: t('units.delete'), onPress: () => setDeleting(true) },
  ];
  const create = query.data &&
    adds && {
      title: t(adds.title),
      onPress: () => navigation.navigate(adds.route, { unitId: id }),
    };
  const headerOf = (unit) => (
    <>
      <UnitCard unit={unit} />
      <Tabs options={tabs} value={tab} onChange={setTab} />
    </>
  );

  return (
    <Screen title={t('units.unitTitle')} {...{ query, actions, create }} scroll={false}>
      {(unit) => (
        <>
          <List unitId={id} header={headerOf(unit)} />
          {deleting && (
            <WriteDialog
              danger
              title={t('units.delete')}
              text={t('units.deleteText')}
              confirmTitle={t('common.delete')}
              request={unitRemoval(id)}
              doneText={t('units.deleted')}
              onDone={navigation.goBack}
              onClose={() => setDeleting(false)}
            >
              {unit.liveOffers > 0 && (
                <Notice tone="amber" text={t('units.liveOffers', { count: unit.liveOffers })} />
              )}
            </WriteDialog>
          )}
        </>
      )}
    </Screen>
  );
}
