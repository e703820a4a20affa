import { execFileSync } from 'node:child_process';

/** Runs `expo export ...args` in `projectDirectory`, without network access. */
export function runExpoExport(projectDirectory, args, apiUrl) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...args], {
    cwd: projectDirectory,
    stdio: 'pipe',
    encoding: 'utf8',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}
