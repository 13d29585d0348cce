// gluestack is imported here only, and by component: its index adds 850 KB to the bundle.
import { createComponents, createConfig, StyledProvider } from '@gluestack-style/react';
import { Pressable as pressableTheme } from '@gluestack-ui/config/build/theme/Pressable';
import { Spinner as spinnerTheme } from '@gluestack-ui/config/build/theme/Spinner';
import { darkTheme, lightTheme } from '../styles/themes';

export { Input, InputField } from '@gluestack-ui/themed/build/components/Input';
export { Pressable } from '@gluestack-ui/themed/build/components/Pressable';
export { Progress, ProgressFilledTrack } from '@gluestack-ui/themed/build/components/Progress';
export { Spinner } from '@gluestack-ui/themed/build/components/Spinner';

const config = {
  ...createConfig({
    aliases: { w: 'width' },
    tokens: {
      colors: {
        primary300: darkTheme.colors.accent,
        primary400: darkTheme.colors.accent,
        primary500: lightTheme.colors.accent,
        primary700: lightTheme.colors.accent,
      },
    },
  }),
  components: createComponents({ Pressable: pressableTheme, Spinner: spinnerTheme }),
};

export function ControlsProvider(props) {
  return <StyledProvider config={config} {...props} />;
}
