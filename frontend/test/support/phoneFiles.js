import { screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { t } from '../../src/locales';
import { user } from '../native/media';
import { requireInNode } from '../native/nodeModules';
import { press } from './app';

export const { isUpright, makeHeic, makePdf, makePhoto } = requireInNode(
  './backend/test/support/sample-files.js',
);

/** Picks one file, or an array of them, in the attachment field: `from` a file or the library. */
export async function attachFile(bytes, { name, from = 'file' } = {}) {
  user.picks = [bytes].flat().map((each) => ({ bytes: each, name }));
  const titles = from === 'file' ? ['file', 'choosePdf', 'replacePdf'] : [from];
  const button = new RegExp(`^(${titles.map((key) => t(`files.${key}`)).join('|')})$`);
  await press(button);
  if (from === 'camera') await press(t('files.takePhoto'));
  await waitFor(() => expect(user.picks).toEqual([]));
  await waitFor(() => screen.getByRole('button', { name: button }));
}

const filesUnder = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesUnder(entry) : entry.uri));

/** Every file that the app holds on the phone. */
export const filesOnPhone = () => [Paths.document, Paths.cache].flatMap(filesUnder);
