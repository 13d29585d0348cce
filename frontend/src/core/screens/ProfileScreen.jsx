import { Screen } from '../../components';
import { t } from '../../locales';
import { useFreshUser } from '../../services/api/account';
import { NotificationSettings } from '../profile/NotificationSettings';
import { PersonCard } from '../profile/PersonCard';
import { Preferences } from '../profile/Preferences';
import { SessionActions } from '../profile/SessionActions';
import { PrivacyRow } from '../signIn/PrivacyLink';

export default function ProfileScreen() {
  const user = useFreshUser();
  return (
    <Screen title={t('profile.title')}>
      <PersonCard user={user} />
      <Preferences user={user} />
      <NotificationSettings user={user} />
      <PrivacyRow />
      <SessionActions user={user} />
    </Screen>
  );
}
