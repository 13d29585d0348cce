import { screen, waitFor } from '@testing-library/react-native';
import { measureImage } from '../native/media';
import { launch, storedText } from './app';

// The phone outlasts the app, and so does the renderer that the test looks through.
const LASTING = [
  '@react-native-async-storage/async-storage',
  '@testing-library/react-native',
  'axios',
  'expo-file-system',
  'react',
  ...['background', 'media', 'network', 'notifications', 'secureStore'].map(
    (name) => `../native/${name}`,
  ),
];

/**
 * Like `restartApp`, but nothing that the app held in memory survives. Modules of the app that the
 * test file imported belong to the dead one from here on.
 */
export async function killAndStart({ stored = '' } = {}) {
  await waitFor(async () => expect(await storedText()).toContain(stored));
  screen.unmount();
  for (const name of LASTING) {
    const kept = require(name);
    jest.doMock(name, () => kept);
  }
  jest.resetModules();
  require('react-native').Image.getSize = measureImage;
  await launch();
}
