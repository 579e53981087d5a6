/** Runs Cargo in `server/` with this script's arguments and the development database. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { DATABASE_URL } from './databaseUrl';

const { status, error } = spawnSync('cargo', process.argv.slice(2), {
  cwd: path.join(__dirname, '../server'),
  env: { ...process.env, DATABASE_URL },
  stdio: ['ignore', 'inherit', 'inherit'],
});
if (error) console.error(`Cannot run cargo (${error.message}). Install Rust to use the server.`);
process.exit(status ?? 1);
