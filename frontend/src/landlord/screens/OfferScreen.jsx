import { useState } from 'react';
import { Notice, RemovalRow, Screen, SettingsGroup, SettingsRow } from '../../components';
import { t } from '../../locales';
import { useFreshUser } from '../../services/api/account';
import { offerRemoval, useOffer } from '../../services/api/offers';
import { shareFile } from '../../services/files';
import { MoveDialog } from '../components/offers/MoveDialog';
import { NextStep, isDeadEnd } from '../components/offers/NextStep';
import { OfferCard } from '../components/offers/OfferCard';
import { OfferDocument, offerFile } from '../components/offers/OfferDocument';
import { OfferFacts } from '../components/offers/OfferFacts';
import { OfferPayments } from '../components/offers/OfferPayments';

function MoreActions({ offer, onEdit, navigation }) {
  const canCopy = !isDeadEnd(offer);
  if (!canCopy && !offer.editable) return null;
  return (
    <SettingsGroup>
      {onEdit && (
        <SettingsRow icon="file-replace-outline" title={t('offers.editAll')} onPress={onEdit} />
      )}
      {canCopy && (
        <SettingsRow
          icon="content-copy"
          title={t('offers.copy')}
          onPress={() => navigation.navigate('OfferEditor', { copyOf: offer.id })}
        />
      )}
      {offer.editable && (
        <RemovalRow
          title={t('offers.delete')}
          text={t('offers.deleteText')}
          confirmTitle={t('common.delete')}
          request={offerRemoval(offer.id)}
          doneText={t('offers.deleted')}
          onDone={navigation.goBack}
        />
      )}
    </SettingsGroup>
  );
}

export default function OfferScreen({ navigation, route }) {
  const { id } = route.params;
  const query = useOffer(id);
  const offer = query.data;
  const { payTo } = useFreshUser();
  const [move, onMove] = useState(null);
  const [sharing, setSharing] = useState(false);

  async function onShare() {
    setSharing(true);
    const shared = await shareFile(offerFile(offer));
    setSharing(false);
    if (shared && offer.status === 'draft') onMove('sent');
  }

  const edit = () => navigation.navigate('OfferEditor', { id });
  const onEdit = offer?.editable && !offer.unitDeleted && edit;
  const share = { icon: 'share-variant-outline', label: t('offers.share'), disabled: sharing };
  const actions = [
    onEdit && { icon: 'pencil-outline', label: t('offers.editTitle'), onPress: onEdit },
    offer && offer.status !== 'draft' && { ...share, onPress: onShare },
  ];
  const footer = () => <NextStep {...{ offer, sharing, onShare, onMove }} />;
  const lacksContact = offer?.editable && offer.pdfSource === 'drawn' && !payTo?.contactPhone;
  const addContact = { title: t('offers.addContact'), onPress: () => navigation.navigate('PayTo') };

  return (
    <Screen title={t('offers.offerTitle')} {...{ query, actions, footer }}>
      {() => (
        <>
          {offer.unitDeleted && <Notice tone="amber" text={t('offers.unitGone')} />}
          <OfferCard offer={offer} />
          <OfferDocument offer={offer} />
          {lacksContact && <Notice text={t('offers.noContact')} action={addContact} />}
          <OfferFacts offer={offer} />
          <OfferPayments offer={offer} />
          <MoreActions {...{ offer, onEdit, navigation }} />
          {move && <MoveDialog offer={offer} status={move} onClose={() => onMove(null)} />}
        </>
      )}
    </Screen>
  );
}
