import { fonts } from './typography';

export const ICON_FONT = 'RentalIcons';

// By file: the package's index would bundle all seven weights.
export const fontFiles = {
  [fonts.regular]: require('@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf'),
  [fonts.medium]: require('@expo-google-fonts/ibm-plex-sans-arabic/500Medium/IBMPlexSansArabic_500Medium.ttf'),
  [fonts.bold]: require('@expo-google-fonts/ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf'),
  [ICON_FONT]: require('../../assets/icons.ttf'),
};
