import CodeScreen from './screens/CodeScreen';
import PhoneSignInScreen from './screens/PhoneSignInScreen';
import ProfileSetupScreen from './screens/ProfileSetupScreen';

export const signInScreens = { PhoneSignIn: () => PhoneSignInScreen, Code: () => CodeScreen };

export const newUserScreens = { ProfileSetup: () => ProfileSetupScreen };
