import { useNavigation } from '@react-navigation/native';
import { Button, Row, SubmitButton } from '../../../components';
import { t } from '../../../locales';

/** Whether a new draft is all that can come of an offer, so that copying is its next step. */
export const isDeadEnd = ({ status, leaseId, unitDeleted }) =>
  status === 'accepted' ? unitDeleted && !leaseId : status !== 'draft' && status !== 'sent';

/** The buttons for what an offer's status allows next. */
export function NextStep({ offer, sharing, onShare, onMove }) {
  const navigation = useNavigation();
  const { id, status, leaseId } = offer;
  const move = (to, variant) => (
    <SubmitButton
      grow
      variant={variant}
      title={t(`offers.moves.${to}.button`)}
      onPress={() => onMove(to)}
    />
  );
  const link = (icon, title, route, params) => (
    <Button {...{ icon, title }} onPress={() => navigation.navigate(route, params)} />
  );

  if (isDeadEnd(offer))
    return link('content-copy', t('offers.copy'), 'OfferEditor', { copyOf: id });
  if (status === 'draft') {
    return (
      <Row align="stretch">
        <Button
          grow
          icon="share-variant-outline"
          title={t('offers.share')}
          busy={sharing}
          onPress={onShare}
        />
        {move('sent', 'outline')}
      </Row>
    );
  }
  if (status === 'sent') {
    return (
      <Row align="stretch">
        {move('accepted', 'primary')}
        {move('declined', 'dangerTinted')}
      </Row>
    );
  }
  if (leaseId) return link('file-sign', t('offers.openLease'), 'Contract', { id: leaseId });
  return link('file-sign', t('offers.makeLease'), 'LeaseEditor', { offerId: id });
}
