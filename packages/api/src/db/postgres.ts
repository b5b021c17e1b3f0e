import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import {
  type Database,
  type Db,
  DRIZZLE_CONFIG,
  MIGRATIONS,
  type OnBackgroundError,
} from "./database";
import { keepListening } from "./postgres-listener";

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;
const MIGRATION_LOCK = "hashtextextended('migrations', 0)";

// Counts and sums then read the same on both kinds of database.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

async function migrateUnderLock(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(${MIGRATION_LOCK})`);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    // Destroying the connection frees the lock.
    client.release(true);
  }
}

/** Drizzle's own pooled transaction never gives its connection back when `begin` fails. */
function pooledDb(pool: pg.Pool): Db {
  const connections = new WeakMap<pg.PoolClient, Db>();
  const db: Db = drizzle(pool, DRIZZLE_CONFIG);
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const connection = connections.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
    connections.set(client, connection);
    try {
      return await connection.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}

export async function openPostgresDatabase(
  url: string,
  onError?: OnBackgroundError,
): Promise<Database> {
  const config: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    // Compiling a query costs far more than any of ours takes to run.
    options: "-c TimeZone=UTC -c jit=off",
  };
  const pool = new pg.Pool({ ...config, max: POOL_SIZE });
  pool.on("error", (error) => onError?.(error));
  // The pool only watches idle clients. One in use reports its error through the failed query.
  pool.on("connect", (client) => client.on("error", () => {}));
  await migrateUnderLock(pool).catch(async (error: unknown) => {
    await pool.end();
    throw error;
  });

  const stopListening: (() => Promise<void>)[] = [];
  return {
    kind: "postgres",
    db: pooledDb(pool),
    async listen(channel, listener) {
      stopListening.push(await keepListening(config, channel, listener, onError));
    },
    async close() {
      await Promise.all([...stopListening.map((stop) => stop()), pool.end()]);
    },
  };
}
