import { useState } from 'react';
import { ConfirmDialog, IconLine, Notice, SettingsRow } from '../../components';
import { t } from '../../locales';
import { useDeleteAccount } from '../../services/api/account';
import { failureText } from '../../services/api/client';

function DeleteDialog({ user, onClose }) {
  const [refusal, setRefusal] = useState(null);
  const deletion = useDeleteAccount({
    onError: (error) => setRefusal(failureText(error)),
  });
  return (
    <ConfirmDialog
      visible
      danger
      busy={deletion.busy}
      title={t('profile.deleteQuestion')}
      confirmTitle={t('profile.deleteForGood')}
      onConfirm={() => deletion.run()}
      onClose={onClose}
    >
      {refusal && <Notice tone="red" text={refusal} />}
      <IconLine icon="receipt-text-outline" text={t('profile.deleteKeeps')} />
      <IconLine icon="account-remove-outline" text={t('profile.deleteRemoves')} />
      {user.roles.includes('landlord') && (
        <IconLine icon="office-building-outline" text={t('profile.deleteAsLandlord')} />
      )}
    </ConfirmDialog>
  );
}

export function DeleteAccountRow({ user }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <SettingsRow
        icon="trash-can-outline"
        tone="red"
        title={t('profile.deleteAccount')}
        onPress={() => setAsking(true)}
      />
      {asking && <DeleteDialog user={user} onClose={() => setAsking(false)} />}
    </>
  );
}
