import pg from "pg";

const SUSPECT_AFTER_MS = 1000;

/** What node-postgres says when a connection times out or is ended under a query. These errors have no code. */
const NO_ANSWER =
  /^(timeout expired|timeout exceeded|Query read timeout|Connection terminated|Client .* is not queryable)/;
/** Node's socket errors, and PostgreSQL's classes for a lost connection, too many of them, and a shutdown. */
const OUTAGE_CODE = /^(E[A-Z]+|08...|53300|57P0.)$/;

export function isOutage(error: unknown): boolean {
  const { code = "", message = "", cause } = Object(error) as NodeJS.ErrnoException;
  return OUTAGE_CODE.test(code) || NO_ANSWER.test(message) || (Boolean(cause) && isOutage(cause));
}

async function isFrozen(config: pg.ClientConfig): Promise<boolean> {
  const probe = new pg.Client({ ...config, query_timeout: config.connectionTimeoutMillis }).on(
    "error",
    () => undefined,
  );
  try {
    await probe.connect();
    await probe.query("select 1");
    return false;
  } catch (error) {
    // Even a refusal is an answer.
    return !(error instanceof pg.DatabaseError);
  } finally {
    void probe.end();
  }
}

/**
 * Fails the queries that wait on a frozen PostgreSQL. A time limit on each query would also stop slow, healthy
 * ones, such as a migration. So while a query is slow, a new connection asks whether the server still answers.
 */
export function watchForFreezing(pool: pg.Pool, config: pg.ClientConfig): void {
  const busySince = new Map<pg.PoolClient, number>();
  pool.on("acquire", (client) => busySince.set(client, performance.now()));
  pool.on("release", (_error, client) => busySince.delete(client));
  const slowClients = (): pg.PoolClient[] =>
    [...busySince]
      .filter(([, since]) => performance.now() - since > SUSPECT_AFTER_MS)
      .map(([client]) => client);

  async function check(): Promise<void> {
    if (slowClients().length > 0 && (await isFrozen(config)))
      for (const client of slowClients()) void client.end();
    if (!pool.ended) setTimeout(check, SUSPECT_AFTER_MS / 2).unref();
  }
  void check();
}
