// Runs the server's command in a clone, making the clone ready first. package.json starts this with
// `exec`, so that a signal sent to npm reaches it, and again without, for a shell that lacks `exec`.
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

execFileSync(process.execPath, [fileURLToPath(new URL('set-up.js', import.meta.url))], {
  stdio: 'inherit',
});
await import('../backend/cli.js');
