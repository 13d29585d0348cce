import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Appearance } from './src/contexts/Appearance';
import { Root } from './src/Root';
import { watchConnection } from './src/services/api/connection';
import { restoreLanguage } from './src/services/device/language';
import { restoreSession } from './src/services/api/sessions';
import './src/services/atStart';
import { fontFiles } from './src/styles/fontFiles';
// Run at once, so that a browser asks for the rest of the app before it draws anything.
import './src/useSignedInPart';

SplashScreen.preventAutoHideAsync();

export default function App() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [restored, setRestored] = useState(false);
  const ready = restored && (fontsLoaded || Boolean(fontError));

  useEffect(() => {
    // Unreadable storage leads to sign-in, not to a splash screen that never ends.
    restoreLanguage()
      .then(restoreSession)
      .finally(() => setRestored(true));
    return watchConnection();
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <SafeAreaProvider>
      <Appearance>
        <StatusBar style="light" />
        <Root />
      </Appearance>
    </SafeAreaProvider>
  );
}
