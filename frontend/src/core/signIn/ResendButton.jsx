import { useEffect, useState } from 'react';
import { leftToRight } from 'rental-lease-management/rules/format';
import { limits } from 'rental-lease-management/rules/limits';
import { SubmitButton } from '../../components';
import { t } from '../../locales';
import { useWrite } from '../../services/api/queries';

const WAIT_MS = limits.resendSeconds * 1000;

export function ResendButton({ phone, onSent }) {
  // Counted by the clock, because timers stop while the user reads the text message.
  const [now, setNow] = useState(Date.now);
  const [sentAt, setSentAt] = useState(now);
  const secondsLeft = Math.ceil((WAIT_MS - Math.max(now - sentAt, 0)) / 1000);
  const waiting = secondsLeft > 0;

  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [waiting]);

  const resend = useWrite(() => ({ method: 'post', url: '/auth/otp/send', data: { phone } }), {
    doneText: t('signIn.resent'),
    onDone() {
      setNow(Date.now());
      setSentAt(Date.now());
      onSent();
    },
  });

  const seconds = String(secondsLeft % 60).padStart(2, '0');
  const time = leftToRight(`${Math.floor(secondsLeft / 60)}:${seconds}`);
  return (
    <SubmitButton
      compact
      variant="plain"
      title={waiting ? t('signIn.resendIn', { time }) : t('signIn.resend')}
      disabled={waiting}
      busy={resend.busy}
      onPress={resend.run}
    />
  );
}
