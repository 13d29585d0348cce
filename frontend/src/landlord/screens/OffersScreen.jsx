import { useState } from 'react';
import { Screen } from '../../components';
import { t } from '../../locales';
import { useOffers } from '../../services/api/offers';
import { OfferList } from '../components/offers/OfferList';

export default function OffersScreen({ navigation }) {
  const [status, onStatus] = useState(null);
  const list = useOffers({ status });
  const create = { title: t('offers.newTitle'), onPress: () => navigation.navigate('OfferEditor') };
  return (
    <Screen title={t('offers.title')} query={list} create={create} scroll={false}>
      <OfferList {...{ list, status, onStatus }} />
    </Screen>
  );
}
