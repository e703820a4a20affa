import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const DEV = join(__dirname, '../../dev');

export const WEB_BUILD = join(DEV, 'dist');

/** Builds the dev entry in production mode, to call the API at its own origin. */
export default function exportWeb() {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '-p', 'web'], {
    cwd: DEV,
    stdio: 'pipe',
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: '/api',
    },
  });
}
