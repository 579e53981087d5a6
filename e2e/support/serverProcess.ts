import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { Client } from 'pg';

import { DATABASE_URL } from '../../dev/databaseUrl';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const LISTENING_PATTERN = /listening on (http:\S+)\s/;
const MAX_CARGO_OUTPUT_BYTES = 64 * 1024 * 1024;

/** The timeout allows for a cold `cargo build`. */
export const SERVER_FIXTURE_OPTIONS = { scope: 'worker', timeout: 900_000 } as const;

export interface TestServer {
  url: string;
  photoDirectory: string;
  runQuery<Row>(sql: string, parameters?: unknown[]): Promise<Row[]>;
  /** Moves `expiresAt` of a group into the past. */
  expireGroup(groupId: string): Promise<void>;
  /** Stalls each request that changes the group, until the returned function is called. */
  lockGroup(groupId: string): Promise<() => Promise<void>>;
  countBlockedQueries(): Promise<number>;
  /** Kills the server, runs `duringOutage`, and starts the server again on the same port. */
  runWhileStopped(duringOutage: () => Promise<void>): Promise<void>;
}

/** Returns DATABASE_URL with another database name. Like the server, it defaults to the OS user. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = databaseName;
  return url.href;
}

async function connectClient(databaseName: string): Promise<Client> {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect();
  return client;
}

async function runQuery<Row>(databaseName: string, sql: string, parameters: unknown[] = []) {
  const client = await connectClient(databaseName);
  try {
    return (await client.query(sql, parameters)).rows as Row[];
  } finally {
    await client.end();
  }
}

async function buildServer(): Promise<string> {
  const { stdout } = await promisify(execFile)(
    'cargo',
    ['build', '--bin', 'giftwink-server', '--message-format', 'json-render-diagnostics'],
    { cwd: SERVER_DIRECTORY, maxBuffer: MAX_CARGO_OUTPUT_BYTES },
  );
  const messages = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return messages.find(({ executable }) => executable).executable;
}

function waitForUrl(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    const appendOutput = (chunk: Buffer) => {
      output += chunk;
      const url = LISTENING_PATTERN.exec(output)?.[1];
      if (url) resolve(url);
    };
    child.stdout?.on('data', appendOutput);
    child.stderr?.on('data', appendOutput);
    child.on('error', reject);
    child.on('close', (code) => reject(new Error(`The server exited with ${code}: ${output}`)));
  });
}

async function killProcess(child: ChildProcess | undefined) {
  if (child?.kill('SIGKILL')) await once(child, 'exit');
}

/** A Playwright worker fixture. It builds the server unless SERVER_BINARY names an executable. */
// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
export async function provideServer({}: object, provide: (server: TestServer) => Promise<void>) {
  const executable = process.env.SERVER_BINARY ?? (await buildServer());
  const databaseName = `giftwink_e2e_${randomUUID().replaceAll('-', '')}`;
  await runQuery('postgres', `CREATE DATABASE ${databaseName}`);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'giftwink-photos-'));
  let child: ChildProcess | undefined;

  function startServer(port: string): Promise<string> {
    child = spawn(executable, {
      env: {
        ...process.env,
        DATABASE_URL: getDatabaseUrl(databaseName),
        HOST: '127.0.0.1',
        PORT: port,
        PHOTO_DIRECTORY: photoDirectory,
        CORS_ALLOWED_ORIGINS: '*',
        // All simulated phones share one address.
        GROUP_CREATIONS_PER_MINUTE: '10000',
        WRONG_JOIN_CODES_PER_MINUTE: '10000',
        WORKER_COUNT: '2',
        DATABASE_POOL_SIZE: '6',
        SWEEP_SCHEDULE: '*/2 * * * * *',
        RUST_LOG: 'warn,giftwink_server=info',
      },
    });
    return waitForUrl(child);
  }

  try {
    const url = await startServer('0');
    await provide({
      url,
      photoDirectory,
      runQuery: (sql, parameters) => runQuery(databaseName, sql, parameters),
      async expireGroup(groupId) {
        const sql = `UPDATE groups SET expires_at = now() - interval '1 minute' WHERE id = $1`;
        await runQuery(databaseName, sql, [groupId]);
      },
      async lockGroup(groupId) {
        const client = await connectClient(databaseName);
        await client.query('BEGIN');
        await client.query('SELECT 1 FROM groups WHERE id = $1 FOR UPDATE', [groupId]);
        return () => client.end();
      },
      async countBlockedQueries() {
        const sql = `SELECT 1 FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'`;
        return (await runQuery(databaseName, sql, [databaseName])).length;
      },
      async runWhileStopped(duringOutage) {
        await killProcess(child);
        await duringOutage().finally(() => startServer(new URL(url).port));
      },
    });
  } finally {
    await killProcess(child);
    await runQuery('postgres', `DROP DATABASE ${databaseName} WITH (FORCE)`);
    await rm(photoDirectory, { recursive: true });
  }
}
