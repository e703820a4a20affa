import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { SECOND } from './time';

/** The app has given up on a request by then. */
const GRACE_MS = 15 * SECOND;
const SWEEP_MS = 50;
/** Longer than a proxy's usual 60 seconds, so that it never reuses a connection being closed. */
const KEEP_ALIVE_MS = 65 * SECOND;

export interface Listener {
  port: number;
  /** Takes no more requests, and lets those under way finish. */
  stop(): Promise<void>;
}

export async function listen(app: RequestListener, port: number, host?: string): Promise<Listener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app).listen(port, host);
  await once(server, 'listening');
  const address = server.address();

  return {
    port: typeof address === 'object' && address ? address.port : port,
    async stop() {
      const sweep = setInterval(server.closeIdleConnections.bind(server), SWEEP_MS);
      const cutOff = setTimeout(server.closeAllConnections.bind(server), GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(cutOff);
    },
  };
}
