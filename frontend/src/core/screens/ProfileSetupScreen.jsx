import { useEffect } from 'react';
import { newProfile } from 'rental-lease-management/rules/schemas/account';
import { ChoiceField, FormSubmit, TextField, useServerForm } from '../../components';
import { currentLocale, t } from '../../locales';
import { profileSetup } from '../../services/api/account';
import { enterIfSetUp, signOut } from '../../services/api/sessions';
import { useFormat } from '../../locales/format';
import { SignInFrame } from '../signIn/SignInFrame';

export default function ProfileSetupScreen() {
  const format = useFormat();
  const form = useServerForm({
    ...profileSetup,
    schema: newProfile,
    defaults: { fullName: '', role: null },
    toInput: (values) => ({ ...values, locale: currentLocale() }),
    draft: 'profileSetup',
  });
  // The app may have closed between making the profile and hearing of it.
  useEffect(() => void enterIfSetUp(), []);
  const roles = [
    { value: 'tenant', icon: 'key-outline', text: t('signIn.tenantHint') },
    { value: 'landlord', icon: 'office-building-outline', text: t('signIn.landlordHint') },
  ].map((role) => ({ ...role, label: format.label('role', role.value) }));

  return (
    <SignInFrame title={t('signIn.setupTitle')} text={t('signIn.setupHint')} onBack={signOut}>
      <TextField form={form} name="fullName" label={t('signIn.fullName')} autoComplete="name" />
      <ChoiceField cards form={form} name="role" label={t('signIn.role')} options={roles} />
      <FormSubmit form={form} title={t('signIn.start')} />
    </SignInFrame>
  );
}
