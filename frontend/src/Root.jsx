import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Direction } from './components/Direction';
import { ErrorBoundary } from './components/ErrorBoundary';
import { Spinner } from './components/gluestack';
import { ScreenStack } from './components/ScreenStack';
import { ToastHost } from './components/ToastHost';
// Run at once, since it sets up the scheduler that the navigator uses too.
import './components/VirtualList';
import { ServerData } from './contexts/ServerData';
import { useSession } from './services/session/useSession';
import { newUserScreens, signInScreens } from './core/signInScreens';
import { currentDirection, locale, t } from './locales';
import { COLUMN_WIDTH, createStyles, useTheme } from './styles';
import { useSignedInPart } from './useSignedInPart';
import { useStore } from './utils/store';
import { hideToast } from './utils/toast';
import { stateOf } from './navigation/addresses';
import { noteArrival } from './navigation/arrival';
import { browserHistory } from './navigation/browserHistory';
import { destination, useDestination, useLinks } from './navigation/destination';
import { navigationRef } from './navigation/navigationRef';

function Routes({ signedIn }) {
  const { stage, role } = useSession();
  if (stage === 'signedIn')
    return role === 'landlord' ? <signedIn.LandlordRoutes /> : <signedIn.TenantRoutes />;
  if (stage === 'newUser') return <ScreenStack screens={newUserScreens} />;
  return <ScreenStack screens={signInScreens} />;
}

/** Remounts for a new language, so that every text is read again, and stays on the same screen. */
function Navigation({ language, role, signedIn }) {
  const { dark, colors } = useTheme();
  const [began] = useState(() =>
    role && destination.get()?.role === role ? destination.get() : null,
  );
  const place = useRef(began ? stateOf(began) : undefined);
  const [linking] = useState(() => browserHistory(role));
  const [ready, setReady] = useState(false);
  useDestination(ready, began);
  // A new theme or element would draw every screen again when `ready` changes.
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, card: colors.card } };
  }, [dark, colors]);
  const routes = useMemo(() => <Routes signedIn={signedIn} />, [signedIn]);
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
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      {routes}
    </NavigationContainer>
  );
}

function Screens({ language }) {
  const styles = useStyles();
  const { stage, user, role } = useSession();
  const signedIn = useSignedInPart(Boolean(user));
  if (user && !signedIn) return <Spinner aria-label={t('common.loading')} style={styles.waiting} />;
  return (
    <>
      <Navigation key={role ?? stage} {...{ language, role, signedIn }} />
      {user && <signedIn.NoticeWatcher user={user} />}
    </>
  );
}

export function Root() {
  const styles = useStyles();
  const language = useStore(locale);
  const userId = useSession().user?.id;
  // What was said to one account isn't for whoever holds the phone next.
  useEffect(() => (userId ? hideToast : undefined), [userId]);
  if (!useLinks()) return null;
  return (
    <Direction direction={currentDirection()} style={styles.window}>
      <View style={styles.column}>
        <ServerData key={userId} userId={userId}>
          <ErrorBoundary wholeApp>
            <Screens language={language} />
          </ErrorBoundary>
        </ServerData>
        <ToastHost />
      </View>
    </Direction>
  );
}

const useStyles = createStyles(({ colors }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.well },
  waiting: { flex: 1, backgroundColor: colors.page },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
}));
