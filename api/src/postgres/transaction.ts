import type { Pool, PoolClient } from 'pg';

export async function runTransaction<Result>(
  pool: Pool,
  task: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    // The timeout releases the row locks of a server process that lost its network.
    await client.query("BEGIN; SET LOCAL idle_in_transaction_session_timeout = '60s'");
    const result = await task(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Destroying the connection rolls back, also when it can no longer send ROLLBACK.
    client.release(true);
    throw error;
  }
}
