/** Starts Metro and the server side by side, so that the app does not wait for a Rust build. */
import { concurrently } from 'concurrently';

// Expo reads Ctrl-C as a key and exits with status 0, which then stops the server.
// A server that fails to start leaves Expo running, because one-phone groups do not need it.
const { result } = concurrently(['npm:dev:app', 'npm:dev:server'], {
  raw: true,
  killOthersOn: ['success'],
  successCondition: 'command-0',
});
result.catch(() => (process.exitCode = 1));
