import { newProfile } from 'rental-lease-management/rules/schemas/account';
import { ChoiceField, FormSubmit, TextField, useServerForm } from '../../components';
import { currentLocale, t } from '../../locales';
import { enter, signOut } from '../../services/api/sessions';
import { useFormat } from '../../locales/format';
import { SignInFrame } from '../signIn/SignInFrame';

export default function ProfileSetupScreen() {
  const format = useFormat();
  const form = useServerForm({
    schema: newProfile,
    defaults: { fullName: '', role: null, locale: currentLocale() },
    url: '/me',
    onDone: enter,
  });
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
