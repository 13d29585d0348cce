import { useState } from 'react';
import { SubmitButton } from '../../components';
import { t } from '../../locales';
import { failureText } from '../../services/api/client';
import { useResend } from '../../services/api/signIn';
import { showToast } from '../../utils/toast';
import { inSeconds, useCountdown } from './useCountdown';

export function ResendButton({ flow, sent: { phone, resendAt }, onResent }) {
  const [refusedUntil, setRefusedUntil] = useState(0);
  const time = useCountdown(Math.max(resendAt, refusedUntil));

  function announce(seconds, uncertain) {
    if (!uncertain) showToast(t('signIn.resent'));
    onResent({ phone, resendAt: inSeconds(seconds), uncertain });
  }

  const resend = useResend(flow, phone, {
    onDone: ({ resendAfter, uncertain }) => announce(resendAfter, uncertain),
    onError(error) {
      const { code, retryAfter } = error.response?.data ?? {};
      // An earlier try sent it, and its reply was lost.
      if (code === 'code_too_soon') return announce(retryAfter, false);
      if (retryAfter) setRefusedUntil(inSeconds(retryAfter));
      showToast(failureText(error), 'red');
    },
  });

  return (
    <SubmitButton
      compact
      variant="plain"
      title={time ? t('signIn.resendIn', { time }) : t('signIn.resend')}
      disabled={Boolean(time)}
      busy={resend.busy}
      onPress={() => resend.run()}
    />
  );
}
