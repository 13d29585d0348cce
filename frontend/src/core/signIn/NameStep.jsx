import { useState } from 'react';
import { codeAnswer } from 'rental-lease-management/rules/schemas/account';
import { personName } from 'rental-lease-management/rules/schemas/fields';
import {
  Button,
  ConfirmDialog,
  Divider,
  FormSubmit,
  Notice,
  TextField,
  useServerForm,
} from '../../components';
import { t } from '../../locales';
import { failureText } from '../../services/api/client';
import { startSession } from '../../services/api/sessions';
import { SIGN_IN, useNewHolder } from '../../services/api/signIn';

const schema = codeAnswer.extend({ fullName: personName });

const isCodeGone = ({ response }) =>
  response?.status === 429 || Boolean(response?.data?.fields?.code);

function NewHolderDialog({ answer, onCodeGone, onClose }) {
  const [failure, setFailure] = useState(null);
  const claim = useNewHolder(answer, {
    onDone: startSession,
    onError: (error) => (isCodeGone(error) ? onCodeGone(error) : setFailure(failureText(error))),
  });
  return (
    <ConfirmDialog
      visible
      danger
      busy={claim.busy}
      title={t('signIn.newHolderQuestion')}
      text={t('signIn.newHolderHint')}
      confirmTitle={t('signIn.startNewAccount')}
      onConfirm={() => claim.run()}
      onClose={onClose}
    >
      {failure && <Notice tone="red" text={failure} />}
    </ConfirmDialog>
  );
}

/** Follows the right `answer` for an account that was long unused, whose number may have passed on. */
export function NameStep({ answer, onCodeGone }) {
  const [asking, setAsking] = useState(false);
  const form = useServerForm({
    schema,
    defaults: { ...answer, fullName: '' },
    url: SIGN_IN.answer,
    onDone: startSession,
    onError(error) {
      if (isCodeGone(error)) onCodeGone(error);
      return isCodeGone(error);
    },
  });
  return (
    <>
      <TextField
        form={form}
        name="fullName"
        label={t('signIn.accountName')}
        hint={t('signIn.accountNameHint')}
        autoComplete="name"
        onSubmitEditing={form.submit}
      />
      <FormSubmit form={form} title={t('signIn.openAccount')} />
      <Divider />
      <Button variant="outline" title={t('signIn.newHolder')} onPress={() => setAsking(true)} />
      {asking && (
        <NewHolderDialog answer={answer} onCodeGone={onCodeGone} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
