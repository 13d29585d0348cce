import { Linking } from 'react-native';
import { Button, SettingsGroup, SettingsRow } from '../../components';
import { t } from '../../locales';
import { usePrivacyUrl } from '../../services/api/signIn';
import { showToast } from '../../utils/toast';

/** The props of a control that opens the operator's page. Null when the server names none. */
function usePrivacyControl() {
  const url = usePrivacyUrl();
  const onPress = () => Linking.openURL(url).catch(() => showToast(t('common.failed'), 'red'));
  return url ? { title: t('signIn.privacy'), onPress } : null;
}

export function PrivacyLink() {
  const control = usePrivacyControl();
  return control && <Button compact role="link" variant="plain" {...control} />;
}

export function PrivacyRow() {
  const control = usePrivacyControl();
  return (
    control && (
      <SettingsGroup>
        <SettingsRow icon="shield-lock-outline" {...control} />
      </SettingsGroup>
    )
  );
}
