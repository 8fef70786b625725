import pg from 'pg';

const RETRY_MS = 500;
const PATIENCE_MS = 10_000;

export interface Listener {
  isListening(): boolean;
  close(): Promise<void>;
}

interface Handlers {
  onMessage(payload: string): void;
  /** Whatever is sent from now until the connection is back will be missed. */
  onLost(error: unknown): void;
}

/** Holds a LISTEN connection of its own, outside the pool, and makes a new one whenever it is lost. */
export async function listen(
  connectionString: string,
  channel: string,
  { onMessage, onLost }: Handlers,
): Promise<Listener> {
  let current: pg.Client | undefined;
  let listening = false;
  let timer: NodeJS.Timeout | undefined;

  async function connect(): Promise<void> {
    const client = new pg.Client({
      connectionString,
      application_name: channel,
      connectionTimeoutMillis: PATIENCE_MS,
      query_timeout: PATIENCE_MS,
    });
    current = client;

    function replace(error: unknown): void {
      if (current !== client) return;
      if (listening) onLost(error);
      void close();
      timer = setTimeout(connect, RETRY_MS);
    }

    // A connection that is cut without a word shows only when it is used, and repeating LISTEN is harmless.
    async function renew(): Promise<void> {
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
      if (current !== client) return;
      listening = true;
      timer = setTimeout(() => renew().catch(replace), PATIENCE_MS);
    }

    client.on('error', replace).on('notification', ({ payload = '' }) => onMessage(payload));
    await client.connect().then(renew).catch(replace);
  }

  async function close(): Promise<void> {
    const client = current;
    current = undefined;
    listening = false;
    clearTimeout(timer);
    await client?.end();
  }

  await connect();
  return { isListening: () => listening, close };
}
