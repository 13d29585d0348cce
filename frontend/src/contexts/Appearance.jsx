import { useColorScheme } from 'react-native';
import { ControlsProvider } from '../components/gluestack';
import { ActiveTheme } from '../styles';
import { darkTheme, lightTheme } from '../styles/themes';

/** Gives the tree the theme that matches the system's. */
export function Appearance({ children }) {
  const dark = useColorScheme() === 'dark';
  return (
    <ActiveTheme value={dark ? darkTheme : lightTheme}>
      <ControlsProvider colorMode={dark ? 'dark' : 'light'}>{children}</ControlsProvider>
    </ActiveTheme>
  );
}
