import { useRef } from 'react';
import { codeAnswer } from 'rental-lease-management/rules/schemas/account';
import { Field, FormSubmit, useField, useServerForm } from '../../components';
import { t } from '../../locales';
import { failureText } from '../../services/api/client';
import { startSession } from '../../services/api/sessions';
import { useSignInOptions } from '../../services/api/signIn';
import { useFormat } from '../../locales/format';
import { CODE_LENGTH, CodeBoxes } from '../signIn/CodeBoxes';
import { ResendButton } from '../signIn/ResendButton';
import { SignInFrame } from '../signIn/SignInFrame';

export default function CodeScreen({ navigation, route }) {
  const { phone } = route.params;
  const format = useFormat();
  const { sampleCode } = useSignInOptions();
  const boxes = useRef(null);
  const clearBoxes = () => boxes.current?.clear();

  const form = useServerForm({
    schema: codeAnswer,
    defaults: { phone, code: '' },
    url: '/auth/otp/verify',
    onDone: startSession,
    onError(error) {
      const status = error.response?.status;
      if (status === 422) clearBoxes();
      if (status !== 429) return false;
      navigation.popTo('PhoneSignIn', { notice: failureText(error) });
      return true;
    },
  });
  const { value, error } = useField(form, 'code');

  function type(code) {
    // Not validated while typing: the emptied boxes must keep the server's reason below them.
    form.setValue('code', code);
    if (code) form.clearErrors('code');
    if (code.length === CODE_LENGTH) form.submit();
  }

  return (
    <SignInFrame
      title={t('signIn.codeTitle')}
      text={t('signIn.codeHint', { phone: format.phone(phone) })}
      onBack={navigation.goBack}
    >
      <Field error={error} hint={sampleCode && t('signIn.sampleCode', { code: sampleCode })}>
        <CodeBoxes ref={boxes} onChange={type} invalid={Boolean(error)} />
      </Field>
      <FormSubmit form={form} title={t('signIn.verify')} disabled={value.length < CODE_LENGTH} />
      <ResendButton phone={phone} onSent={clearBoxes} />
    </SignInFrame>
  );
}
