import { isolate } from 'rental-lease-management/rules/format';
import { Notice, WriteDialog } from '../../../components';
import { t } from '../../../locales';
import { offerMove } from '../../../services/api/offers';

/** Asks before an offer moves to `status`, since no move can be taken back. */
export function MoveDialog({ offer, status, onClose }) {
  const name = isolate(offer.prospectName);
  const textOf = (part) => t(`offers.moves.${status}.${part}`, { name });
  return (
    <WriteDialog
      danger={status === 'declined'}
      title={textOf('question')}
      text={textOf('text')}
      confirmTitle={textOf('confirm')}
      cancelTitle={t(status === 'sent' ? 'offers.notYet' : 'common.goBack')}
      doneText={textOf('done')}
      request={offerMove(offer.id, status)}
      onClose={onClose}
    >
      {status === 'accepted' && offer.otherAccepted > 0 && (
        <Notice tone="amber" text={t('offers.otherAccepted', { count: offer.otherAccepted })} />
      )}
    </WriteDialog>
  );
}
