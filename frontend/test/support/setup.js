import '../native/formData';
import 'react-native-gesture-handler/jestSetup';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { Image } from 'react-native';
import { measureImage, resetMedia } from '../native/media';
import { resetNetwork } from '../native/network';
import { resetNotifications } from '../native/notifications';
import { secureItems } from '../native/secureStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () => require('../native/network').netInfo);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-secure-store', () => require('../native/secureStore'));
jest.mock('expo-camera', () => require('../native/media').camera);
jest.mock('expo-document-picker', () => require('../native/media').documentPicker);
jest.mock('expo-image-picker', () => require('../native/media').imagePicker);
jest.mock('expo-image-manipulator', () => require('../native/media').imageManipulator);
jest.mock('expo-notifications', () => require('../native/notifications').notifications);
jest.mock('expo-background-task', () => require('../native/background').backgroundTask);
jest.mock('expo-task-manager', () => require('../native/background').taskManager);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-screens', () => require('../native/screens').screens);
jest.mock('react-native-pdf', () => require('../native/Pdf'));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => require('node:crypto').hash(algorithm, text),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('../../src/config/server', () => ({ serverUrl: process.env.TEST_SERVER_URL }));

Image.getSize = measureImage;

configure({ asyncUtilTimeout: 15_000 });

// Replies from a real server arrive when they will, outside any act().
const logError = console.error;
console.error = (message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(message)) logError(message, ...rest);
};

afterEach(async () => {
  await cleanupAsync();
  await require('../../src/services/session/session').forgetSession();
  await require('@react-native-async-storage/async-storage').clear();
  secureItems.clear();
  resetMedia();
  resetNetwork();
  resetNotifications();
  require('../../src/services/api/connection').online.set(true);
  expect(require('../native/screens').reorderings.splice(0)).toEqual([]);
});
