import { readBundle } from '@pista-b/api/config/bundle.config';
import { openLog } from '@pista-b/api/config/logger.config';
import type { Mail } from '@pista-b/api/gateways/gateways';
import type { Listener } from '@pista-b/api/listen';
import { serveApi } from '@pista-b/api/server';
import type { Bundle } from '@pista-b/core/course';

import { DEV_SETTINGS, standIns } from './stand-ins';

const LOOPBACK = '127.0.0.1';
const EVERY_ADDRESS = ['0.0.0.0', '::'];

interface DevApiOptions {
  databaseUrl: string;
  /** 0 takes a free one. */
  port: number;
  /** Loopback by default. A phone on the network needs "0.0.0.0". */
  host?: string;
  /** Gets each mail, and the server's warnings and errors. */
  log?: (line: string) => void;
  /** The built course by default. */
  bundle?: Bundle;
}

export interface DevApi extends Listener {
  url: string;
  mailbox: Mail[];
}

/** The production server on real PostgreSQL, with stand-ins for its outside services. */
export async function startDevApi(options: DevApiOptions): Promise<DevApi> {
  const { databaseUrl, port, host = LOOPBACK, log, bundle = readBundle() } = options;
  const { gateways, mailbox } = standIns(log);
  const server = await serveApi({
    settings: { ...DEV_SETTINGS, databaseUrl, port, host },
    bundle,
    gateways,
    logger: openLog('warn', { write: (line) => log?.(line.trimEnd()) }),
    now: Date.now,
  });
  const url = `http://${EVERY_ADDRESS.includes(host) ? LOOPBACK : host}:${server.port}`;
  return { ...server, url, mailbox };
}
