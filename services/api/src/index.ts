import { config as loadDotenv } from 'dotenv';

import { readBundle } from './config/bundle.config';
import { readGateways } from './config/gateways.config';
import { openLog } from './config/logger.config';
import { readServerSettings } from './config/server.config';
import { serveApi } from './server';

const stopSignal = () =>
  new Promise<NodeJS.Signals>((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

const reasonsFor = (error: unknown): string[] =>
  error instanceof Error ? [error.message, ...reasonsFor(error.cause)] : [];

async function serveUntilStopped(): Promise<void> {
  loadDotenv({ quiet: true });
  const settings = readServerSettings(process.env);
  const gateways = readGateways(process.env);
  const bundle = readBundle();
  const logger = openLog(settings.logLevel);

  const server = await serveApi({ settings, gateways, bundle, logger, now: Date.now });
  const stopping = stopSignal();
  logger.info({ port: server.port, contentVersion: bundle.version }, 'listening');

  logger.info({ signal: await stopping }, 'stopping');
  await server.stop();
}

serveUntilStopped().catch((error: unknown) => {
  process.stderr.write(`Pista B cannot run: ${reasonsFor(error).join(' ')}\n`);
  process.exitCode = 1;
});
