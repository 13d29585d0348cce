import { useState } from 'react';
import { riyadhClock } from 'rental-lease-management/rules/dates';
import {
  Card,
  DetailRows,
  Notice,
  RemovalRow,
  Screen,
  SettingsGroup,
  SettingsRow,
} from '../../components';
import { t } from '../../locales';
import { shareFile } from '../../services/files';
import { offerRemoval, useOffer } from '../../services/api/offers';
import { isRefused } from '../../services/api/storedCache';
import { useUnit } from '../../services/api/units';
import { MoveDialog } from '../components/offers/MoveDialog';
import { NextStep } from '../components/offers/NextStep';
import { OfferCard } from '../components/offers/OfferCard';
import { OfferDocument, offerFile } from '../components/offers/OfferDocument';
import { OfferPayments } from '../components/offers/OfferPayments';

function Dates({ offer }) {
  const rows = [
    { label: t('offers.validUntil'), date: offer.validUntil },
    { label: t('offers.createdOn'), date: riyadhClock(offer.createdAt).date },
  ];
  return (
    <Card>
      <DetailRows rows={rows} />
    </Card>
  );
}

function DraftActions({ offer, onEdit, onDeleted }) {
  return (
    <SettingsGroup>
      {onEdit && (
        <SettingsRow icon="file-replace-outline" title={t('offers.editAll')} onPress={onEdit} />
      )}
      <RemovalRow
        title={t('offers.delete')}
        text={t('offers.deleteText')}
        confirmTitle={t('common.delete')}
        request={offerRemoval(offer.id)}
        doneText={t('offers.deleted')}
        onDone={onDeleted}
      />
    </SettingsGroup>
  );
}

export default function OfferScreen({ navigation, route }) {
  const { id } = route.params;
  const query = useOffer(id);
  const offer = query.data;
  const unitGone = isRefused(useUnit(offer?.unitId).error);
  const [move, onMove] = useState(null);
  const [sharing, setSharing] = useState(false);

  async function onShare() {
    setSharing(true);
    const shared = await shareFile(offerFile(offer));
    setSharing(false);
    if (shared && offer.status === 'draft') onMove('sent');
  }

  const onEdit = offer?.editable && !unitGone && (() => navigation.navigate('OfferEditor', { id }));
  const share = { icon: 'share-variant-outline', label: t('offers.share'), disabled: sharing };
  const actions = [
    onEdit && { icon: 'pencil-outline', label: t('offers.editTitle'), onPress: onEdit },
    offer && offer.status !== 'draft' && { ...share, onPress: onShare },
  ];
  const footer = () => <NextStep {...{ offer, unitGone, sharing, onShare, onMove }} />;

  return (
    <Screen title={t('offers.offerTitle')} {...{ query, actions, footer }}>
      {() => (
        <>
          {unitGone && <Notice tone="amber" text={t('offers.unitGone')} />}
          <OfferCard offer={offer} />
          <OfferDocument offer={offer} />
          <Dates offer={offer} />
          <OfferPayments terms={offer} />
          {offer.editable && <DraftActions {...{ offer, onEdit }} onDeleted={navigation.goBack} />}
          {move && <MoveDialog offer={offer} status={move} onClose={() => onMove(null)} />}
        </>
      )}
    </Screen>
  );
}
