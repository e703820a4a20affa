import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { readBundle } from '@pista-b/api/config/bundle.config';
import { courseOf } from '@pista-b/core/course';
import { enrol } from './learners/enrol';
import { TEST_PASSWORD, testLogins } from './learners/test-logins';
import { startDevApi } from './server';
import { DEV_DATABASE_URL, ensureDatabase } from './server/database';

const lanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;

async function start() {
  const { localhost, port } = parseArgs({
    options: { localhost: { type: 'boolean' }, port: { type: 'string', default: '8081' } },
  }).values;

  await ensureDatabase(DEV_DATABASE_URL);
  const bundle = readBundle();
  const api = await startDevApi({
    databaseUrl: DEV_DATABASE_URL,
    port: Number(process.env.PORT ?? 3000),
    host: localhost ? undefined : '0.0.0.0',
    log: console.log,
    bundle,
  });
  const logins = testLogins(courseOf(bundle));
  for (const login of logins) await enrol(api.url, login);

  const lan = !localhost && lanAddress();
  console.log(`
Pista B is starting.
  In a browser  http://localhost:${port}
  On a phone    ${lan ? `exp://${lan}:${port} in Expo Go, on this network` : 'not served'}
  API           ${api.url} (mail is printed here)
  Test logins   ${logins.map(({ email }) => email).join(', ')}
  Password      ${TEST_PASSWORD}
`);

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', port, localhost ? '--localhost' : '--lan'],
    {
      stdio: 'inherit',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...process.env,
        EXPO_PUBLIC_API_PORT: String(api.port),
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (code) => void api.stop().then(() => process.exit(code ?? 0)));
}

start().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
