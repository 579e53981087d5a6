/** The PostgreSQL address for development and tests. The default connects as the OS user. */
export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost/giftwink';
