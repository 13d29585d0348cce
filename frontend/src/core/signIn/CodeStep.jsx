import { useRef } from 'react';
import { codeAnswer } from 'rental-lease-management/rules/schemas/account';
import { Field, FormSubmit, Notice, useField, useServerForm } from '../../components';
import { t } from '../../locales';
import { useSignInOptions } from '../../services/api/signIn';
import { CODE_LENGTH, CodeBoxes } from './CodeBoxes';
import { ResendButton } from './ResendButton';

/**
 * Takes the code that `sent` describes. `onRefused(error, answer)` gets a refusal that no other
 * code would mend, and `onResent` a new `sent`.
 */
export function CodeStep({ flow, sent, submitTitle, problem, onResent, onDone, onRefused }) {
  const { sampleCode } = useSignInOptions();
  const boxes = useRef(null);
  const clearBoxes = () => boxes.current?.clear();

  const form = useServerForm({
    schema: codeAnswer,
    defaults: { phone: sent.phone, code: '' },
    url: flow.answer,
    onDone,
    onError(error) {
      const status = error.response?.status;
      if (status === 422) clearBoxes();
      if (![409, 429].includes(status)) return false;
      onRefused(error, form.getValues());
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

  function resent(again) {
    clearBoxes();
    form.clearErrors('code');
    onResent(again);
  }

  const notice = problem ?? (sent.uncertain && t('signIn.mayBeLate'));
  return (
    <>
      {notice ? <Notice tone="amber" text={notice} /> : null}
      <Field error={error} hint={sampleCode && t('signIn.sampleCode', { code: sampleCode })}>
        <CodeBoxes ref={boxes} onChange={type} invalid={Boolean(error)} />
      </Field>
      <FormSubmit form={form} title={submitTitle} disabled={value.length < CODE_LENGTH} />
      <ResendButton flow={flow} sent={sent} onResent={resent} />
    </>
  );
}
