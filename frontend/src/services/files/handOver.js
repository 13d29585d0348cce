import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onSignOut } from '../session/accountData';

const outbox = () => new Directory(Paths.cache, 'outbox');

function emptyOutbox() {
  if (outbox().exists) outbox().delete();
}

onSignOut(emptyOutbox);

/** The other app sees the file's own name, and may read it late, so a named copy stays a while. */
export async function handOver({ uri, type }, name) {
  emptyOutbox();
  outbox().create();
  const named = new File(outbox(), name);
  await new File(uri).copy(named);
  await shareAsync(named.uri, { mimeType: type, dialogTitle: name });
}
