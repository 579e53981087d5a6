import { test as phoneTest } from './fixtures';
import { provideServer, SERVER_FIXTURE_OPTIONS, type TestServer } from './serverProcess';

export { expect } from './fixtures';

/** Adds `server`: the Rust server on a fresh database, shared by the tests of one worker. */
export const test = phoneTest.extend<object, { server: TestServer }>({
  server: [provideServer, SERVER_FIXTURE_OPTIONS],
});
