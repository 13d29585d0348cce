import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Direction } from './components/Direction';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ScreenStack } from './components/ScreenStack';
import { ToastHost } from './components/ToastHost';
// Run at once, since it sets up the scheduler that the navigator uses too.
import './components/VirtualList';
import { ServerData } from './contexts/ServerData';
import { useSession } from './services/session/useSession';
import { NoticeWatcher } from './core/inbox/NoticeWatcher';
import { newUserScreens, signInScreens } from './core/signInScreens';
import { LandlordRoutes } from './landlord/LandlordRoutes';
import { currentDirection, locale, t } from './locales';
import { COLUMN_WIDTH, createStyles, useTheme } from './styles';
import { TenantRoutes } from './tenant/TenantRoutes';
import { useStore } from './utils/store';
import { hideToast } from './utils/toast';
import { stateOf } from './navigation/addresses';
import { noteArrival } from './navigation/arrival';
import { browserHistory } from './navigation/browserHistory';
import { destination, useDestination, useLinks } from './navigation/destination';
import { navigationRef } from './navigation/navigationRef';

function Routes() {
  const { stage, role } = useSession();
  if (stage === 'signedIn') return role === 'landlord' ? <LandlordRoutes /> : <TenantRoutes />;
  if (stage === 'newUser') return <ScreenStack screens={newUserScreens} />;
  return <ScreenStack screens={signInScreens} />;
}

/** Remounts for a new language, so that every text is read again, and stays on the same screen. */
function Navigation({ language, role }) {
  const { dark, colors } = useTheme();
  const [began] = useState(() =>
    role && destination.get()?.role === role ? destination.get() : null,
  );
  const place = useRef(began ? stateOf(began) : undefined);
  const [linking] = useState(() => browserHistory(role));
  const [ready, setReady] = useState(false);
  useDestination(ready, began);
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      key={language}
      ref={navigationRef}
      linking={linking}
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
  const styles = useStyles();
  const language = useStore(locale);
  const { stage, user, role } = useSession();
  const userId = user?.id;
  // What was said to one account isn't for whoever holds the phone next.
  useEffect(() => (userId ? hideToast : undefined), [userId]);
  if (!useLinks()) return null;
  return (
    <Direction direction={currentDirection()} style={styles.window}>
      <View style={styles.column}>
        <ServerData key={userId} userId={userId}>
          <ErrorBoundary wholeApp>
            <Navigation key={role ?? stage} language={language} role={role} />
            {user && <NoticeWatcher user={user} />}
          </ErrorBoundary>
        </ServerData>
        <ToastHost />
      </View>
    </Direction>
  );
}

const useStyles = createStyles(({ colors }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.well },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
}));
