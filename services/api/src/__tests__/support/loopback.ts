import { once } from 'node:events';
import { createServer } from 'node:net';

import express from 'express';

import { listen } from '../../listen';

/** An HTTP server on a loopback port that plays an outside service, for the enclosing suite. */
export function loopbackService(addRoutes) {
  const service = {};
  beforeAll(async () => {
    const app = express().use(express.json());
    addRoutes(app);
    const listener = await listen(app, 0, '127.0.0.1');
    Object.assign(service, listener, { url: `http://127.0.0.1:${listener.port}` });
  });
  afterAll(() => service.stop());
  return service;
}

/** A TCP server on a loopback port, for the enclosing suite. */
export function loopbackSocket(onConnection) {
  const server = createServer(onConnection);
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => once(server.close(), 'close'));
  return { port: () => server.address().port };
}

/** A promise, with the function that resolves it. */
export function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { open, opened };
}
