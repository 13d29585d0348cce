import { useNavigation } from '@react-navigation/native';
import { OFFER_STATUSES } from 'rental-lease-management/rules/enums';
import { FilterChips, PagedList } from '../../../components';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';
import { OfferCard } from './OfferCard';

export function OfferList({ list, status, onStatus, header, ofUnit }) {
  const navigation = useNavigation();
  const statuses = useFormat().options('offerStatus', OFFER_STATUSES);
  const top = (
    <>
      {header}
      <FilterChips
        label={t('offers.status')}
        options={[{ value: null, label: t('common.all') }, ...statuses]}
        value={status}
        onChange={onStatus}
      />
    </>
  );
  const open = ({ id }) => navigation.navigate('Offer', { id });
  return (
    <PagedList
      list={list}
      header={top}
      filtered={Boolean(status)}
      empty={{ icon: 'tag-outline', title: t('offers.empty'), text: t('offers.emptyHint') }}
      renderItem={(offer) => <OfferCard {...{ offer, ofUnit }} onPress={() => open(offer)} />}
    />
  );
}
