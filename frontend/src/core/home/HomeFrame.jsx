import { isolate } from 'rental-lease-management/rules/format';
import { Screen, Stack, Text } from '../../components';
import { useSession } from '../../services/session/useSession';
import { t } from '../../locales';
import { useHome } from '../../services/api/home';
import { useFormat } from '../../locales/format';
import { PermissionBanner } from '../inbox/PermissionBanner';

/** What both Homes share. `children` is a function of the server's figures. */
export function HomeFrame({ children }) {
  const format = useFormat();
  const { user } = useSession();
  return (
    <Screen title={t('home.title')} query={useHome()}>
      {(home) => (
        <>
          <Stack gap={0}>
            <Text variant="title">{t('home.greeting', { name: isolate(user.fullName) })}</Text>
            <Text variant="caption" color="secondary">
              {format.dated(home.today)}
            </Text>
          </Stack>
          <PermissionBanner />
          {children(home)}
        </>
      )}
    </Screen>
  );
}
