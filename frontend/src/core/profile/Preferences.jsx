import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { leftToRight } from 'rental-lease-management/rules/format';
import { groupIban } from 'rental-lease-management/rules/iban';
import { ConfirmDialog, SettingsGroup, SettingsRow } from '../../components';
import { t } from '../../locales';
import { failureText } from '../../services/api/client';
import { toggleLanguage, switchRole } from '../../services/api/sessions';
import { useFormat } from '../../locales/format';
import { showToast } from '../../utils/toast';

function RoleRow({ user }) {
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const other = user.activeRole === 'tenant' ? 'landlord' : 'tenant';
  const role = format.label('role', other);
  const held = user.roles.includes(other);

  function change() {
    setAsking(false);
    switchRole(other).catch((error) => showToast(failureText(error), 'red'));
  }

  return (
    <>
      <SettingsRow
        icon="swap-horizontal"
        title={held ? t('profile.switchTo', { role }) : t('profile.addRole', { role })}
        text={t('profile.currentRole', { role: format.label('role', user.activeRole) })}
        onPress={held ? change : () => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title={t('profile.addRole', { role })}
        text={t('profile.addRoleHint')}
        confirmTitle={t('profile.add')}
        onConfirm={change}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function Preferences({ user }) {
  const navigation = useNavigation();
  const iban = user.payTo?.iban;
  return (
    <SettingsGroup title={t('profile.account')}>
      {user.activeRole === 'landlord' && (
        <SettingsRow
          icon="bank-outline"
          title={t('payTo.title')}
          text={iban ? leftToRight(groupIban(iban)) : t('payTo.prompt')}
          onPress={() => navigation.navigate('PayTo')}
        />
      )}
      <RoleRow user={user} />
      <SettingsRow
        icon="translate"
        title={t('profile.language')}
        text={t('profile.currentLanguage')}
        value={t('signIn.otherLanguage')}
        onPress={toggleLanguage}
      />
      <SettingsRow
        icon="sim-outline"
        title={t('profile.changeNumber')}
        onPress={() => navigation.navigate('ChangeNumber')}
      />
    </SettingsGroup>
  );
}
