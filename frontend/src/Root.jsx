import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Direction } from './components/Direction';
import { ToastHost } from './components/ToastHost';
import { ServerData } from './contexts/ServerData';
import { useSession } from './services/session/useSession';
import { NoticeWatcher } from './core/inbox/NoticeWatcher';
import { newUserScreens, signInScreens } from './core/signInScreens';
import { LandlordRoutes } from './landlord/LandlordRoutes';
import { currentDirection, locale, t } from './locales';
import { useTheme } from './styles';
import { TenantRoutes } from './tenant/TenantRoutes';
import { useStore } from './utils/store';
import { noteArrival } from './navigation/arrival';
import { useDestination } from './navigation/destination';
import { navigationRef } from './navigation/navigationRef';
import { ScreenStack } from './navigation/ScreenStack';

function Routes() {
  const { stage, role } = useSession();
  if (stage === 'signedIn') return role === 'landlord' ? <LandlordRoutes /> : <TenantRoutes />;
  if (stage === 'newUser') return <ScreenStack screens={newUserScreens} />;
  return <ScreenStack screens={signInScreens} />;
}

/** Remounts for a new language, so that every text is read again, and stays on the same screen. */
function Navigation({ language, role }) {
  const { dark, colors } = useTheme();
  const place = useRef(undefined);
  const [ready, setReady] = useState(false);
  useDestination(ready && role);
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      key={language}
      ref={navigationRef}
      initialState={place.current}
      onReady={() => setReady(true)}
      onStateChange={(state) => {
        place.current = state;
        noteArrival();
      }}
      direction={currentDirection()}
      theme={{ ...base, colors: { ...base.colors, background: colors.page, card: colors.card } }}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Routes />
    </NavigationContainer>
  );
}

export function Root() {
  const language = useStore(locale);
  const { stage, user, role } = useSession();
  return (
    <Direction direction={currentDirection()} style={{ flex: 1 }}>
      <ServerData key={user?.id} userId={user?.id}>
        <Navigation key={role ?? stage} language={language} role={role} />
        {user && <NoticeWatcher user={user} />}
      </ServerData>
      <ToastHost />
    </Direction>
  );
}
