import { useState } from 'react';
import { ConfirmDialog, Row, SubmitButton } from '../../components';
import { t } from '../../locales';
import { failureText } from '../../services/api/client';
import { useMoveRequest } from '../../services/api/requests';
import { showToast } from '../../utils/toast';
import { absenceText } from './otherParty';

const VARIANTS = { cancelled: 'dangerTinted', open: 'outline' };

/** No move can be taken back, and the next one's button takes its place, so each asks first. */
export function RequestMoves({ request }) {
  const [asked, setAsked] = useState(null);
  const close = () => setAsked(null);
  const move = useMoveRequest(request.id, {
    doneText: t('requests.moved'),
    onDone: close,
    onError(error) {
      close();
      showToast(failureText(error), 'red');
    },
  });
  return (
    <Row gap={12} align="stretch">
      {request.moves.map((status) => (
        <SubmitButton
          grow
          key={status}
          variant={VARIANTS[status]}
          title={t(`requests.moves.${status}.title`)}
          onPress={() => setAsked(status)}
        />
      ))}
      {asked && (
        <ConfirmDialog
          visible
          danger={asked === 'cancelled'}
          busy={move.busy}
          title={t(`requests.moves.${asked}.title`)}
          text={absenceText(request) ?? t(`requests.moves.${asked}.text`)}
          confirmTitle={t(asked === 'cancelled' ? 'requests.confirmCancel' : 'requests.confirm')}
          onConfirm={() => move.run(asked)}
          onClose={close}
        />
      )}
    </Row>
  );
}
