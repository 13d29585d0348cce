import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigation for code outside any screen. */
export const navigationRef = createNavigationContainerRef();
