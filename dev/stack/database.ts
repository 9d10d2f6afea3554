import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { SetupError } from './SetupError';

/** The only databases that the launchers drop. */
export type DisposableDatabase = 'fairstar_demo' | 'fairstar_e2e';

const CONNECTION_TIMEOUT_MS = 5000;
const OBJECT_IN_USE = '55006';

async function connectToDatabase(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const remedy = error instanceof DatabaseError ? 'correct' : 'start it, or set';
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}); ${remedy} DATABASE_URL in .env.`,
    );
  }
}

export async function assertDatabaseIsReachable(databaseUrl: string): Promise<void> {
  const client = await connectToDatabase(databaseUrl);
  await client.end();
}

async function assertCanRecreate(client: Client, name: DisposableDatabase): Promise<void> {
  if (client.database === name) {
    throw new SetupError(
      `DATABASE_URL names ${name}, which is recreated at each start; name another database, such as postgres.`,
    );
  }
  const { rowCount } = await client.query(
    'SELECT FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)',
  );
  if (rowCount === 0) {
    const role = escapeIdentifier(client.user ?? '');
    throw new SetupError(
      `Role ${role} cannot create databases; as a superuser, run: ALTER ROLE ${role} CREATEDB;`,
    );
  }
}

/** Drops and creates the database `name` on the server of `databaseUrl`, and returns its URL. */
export async function recreateDatabase(
  databaseUrl: string,
  name: DisposableDatabase,
): Promise<string> {
  const client = await connectToDatabase(databaseUrl);
  try {
    await assertCanRecreate(client, name);
    await client.query(`DROP DATABASE IF EXISTS ${name}`);
    await client.query(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  } catch (error) {
    if (!(error instanceof DatabaseError)) {
      throw error;
    }
    const remedy =
      error.code === OBJECT_IN_USE
        ? 'stop the launcher or client that is connected to it'
        : 'drop it as its owner, or use that role in DATABASE_URL';
    throw new SetupError(`Cannot recreate ${name} (${error.message}); ${remedy}.`);
  } finally {
    await client.end();
  }
  const url = new URL(databaseUrl);
  url.pathname = name;
  // This parameter would override the path.
  url.searchParams.delete('dbname');
  return url.href;
}
