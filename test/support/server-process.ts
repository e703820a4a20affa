import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const API_DIRECTORY = join(__dirname, '../../services/api');

export function startProductionServer(databaseUrl) {
  execFileSync(process.execPath, ['build.mjs'], { cwd: API_DIRECTORY });
  return startServerProcess([join(API_DIRECTORY, 'dist/index.js')], databaseUrl);
}

/** Runs `node ...args` on a free loopback port, which the server must log as JSON. */
export async function startServerProcess(args, databaseUrl) {
  const child = spawn(process.execPath, args, {
    // The repository's root may hold a .env file that enables outside services.
    cwd: __dirname,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: databaseUrl,
      JWT_SECRET: randomUUID(),
      HOST: '127.0.0.1',
      PORT: '0',
      ACCOUNT_REQUESTS_PER_MINUTE: '1000000',
    },
  });
  const port = await readPort(child.stdout);
  child.stdout.resume();

  return {
    url: `http://127.0.0.1:${port}`,
    getResidentMb: () => Number(execFileSync('ps', ['-o', 'rss=', '-p', String(child.pid)])) / 1024,
    async stop() {
      child.kill();
      await once(child, 'exit');
    },
  };
}

async function readPort(stdout) {
  for await (const line of createInterface(stdout)) {
    const { port } = JSON.parse(line);
    if (port) return port;
  }
  throw new Error('The server exited before logging its port.');
}
