import { useState } from 'react';
import { readPhone } from 'rental-lease-management/rules/phone';
import { codeRequest } from 'rental-lease-management/rules/schemas/account';
import { errorText } from 'rental-lease-management/rules/text/errors';
import { FormSubmit, Notice, PhoneField, useServerForm } from '../../components';
import { currentLocale, t } from '../../locales';
import { inSeconds, useCountdown } from './useCountdown';

function couldBecomePhone(typed) {
  const endings = Array.from({ length: 14 }, (_, skip) => '00966500000000'.slice(skip));
  return endings.some((ending) => readPhone(typed + ending));
}

/** Asks for a code. `onSent` gets `{phone, resendAt, uncertain}` once there is one to enter. */
export function useNumberForm(flow, onSent) {
  const [wait, setWait] = useState(null);
  const typedPhone = () => readPhone(form.getValues('phone'));
  const goOn = (seconds, uncertain = false) =>
    onSent({ phone: typedPhone(), resendAt: inSeconds(seconds), uncertain });

  const form = useServerForm({
    schema: codeRequest,
    defaults: { phone: '' },
    url: flow.send,
    onDone: ({ resendAfter, uncertain }) => goOn(resendAfter, uncertain),
    onError(error) {
      const { code, message, retryAfter } = error.response?.data ?? {};
      // A code sent moments ago is still good.
      if (code === 'code_too_soon') goOn(retryAfter);
      else if (retryAfter) setWait({ phone: typedPhone(), until: inSeconds(retryAfter), message });
      return Boolean(retryAfter);
    },
  });
  return { ...form, wait };
}

/** The field and button of `useNumberForm`, with `children` between them. */
export function NumberStep({ form, label, notice, children }) {
  const typed = form.watch('phone');
  const phone = readPhone(typed);
  const time = useCountdown(phone && phone === form.wait?.phone ? form.wait.until : 0);
  // A number that is only unfinished is no error until the field is left.
  const wrong = typed && !phone && (form.formState.touchedFields.phone || !couldBecomePhone(typed));
  const title = form.failure ? t('common.retry') : t('signIn.send');

  return (
    <>
      {time ? <Notice tone="amber" text={form.wait.message} /> : notice && <Notice {...notice} />}
      <PhoneField
        form={form}
        name="phone"
        label={label}
        error={wrong && errorText('phone_invalid', currentLocale())}
        autoComplete="tel"
        onSubmitEditing={form.submit}
      />
      {children}
      <FormSubmit
        form={form}
        title={time ? t('signIn.sendIn', { time }) : title}
        disabled={!phone || Boolean(time)}
      />
    </>
  );
}
