import { useState } from 'react';
import { ConfirmDialog, SettingsGroup, SettingsRow } from '../../components';
import { t } from '../../locales';
import { signOut } from '../../services/api/sessions';
import { DeleteAccountRow } from './DeleteAccountRow';

function SignOutRow() {
  const [step, setStep] = useState('idle');

  function leave() {
    setStep('leaving');
    signOut();
  }

  return (
    <>
      <SettingsRow
        icon="logout"
        tone="red"
        title={t('profile.signOut')}
        onPress={() => setStep('asking')}
      />
      <ConfirmDialog
        local
        danger
        visible={step !== 'idle'}
        busy={step === 'leaving'}
        title={t('profile.signOutQuestion')}
        text={t('profile.signOutHint')}
        confirmTitle={t('profile.signOut')}
        onConfirm={leave}
        onClose={() => setStep('idle')}
      />
    </>
  );
}

export function SessionActions({ user }) {
  return (
    <SettingsGroup>
      <SignOutRow />
      <DeleteAccountRow user={user} />
    </SettingsGroup>
  );
}
