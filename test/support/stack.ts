import { once } from 'node:events';
import { request } from 'node:http';
import express from 'express';
import { enrol } from '../../dev/learners/enrol';
import { startDevApi } from '../../dev/server';
import { createCredentials } from './credentials';
import { WEB_BUILD } from './export-web';
import { createTestDatabase } from './postgres';

const relayTo = (apiUrl) => (incoming, outgoing) => {
  const { method, headers, url } = incoming;
  const relayed = request(apiUrl + url, { method, headers, agent: false }, (reply) =>
    reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers)),
  );
  incoming.pipe(relayed.on('error', () => outgoing.destroy()));
};

/** The exported app and the real server, on a database of their own and free ports. */
export async function startStack({ bundle } = {}) {
  const database = await createTestDatabase();
  const api = await startDevApi({ databaseUrl: database.url, port: 0, bundle });
  const site = express().use('/api', relayTo(api.url)).use(express.static(WEB_BUILD));
  const server = site.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    apiUrl: api.url,
    mailbox: api.mailbox,

    /** Takes `premium` and `history`. The account's `api` calls the server as that learner. */
    async newAccount(profile = {}) {
      const credentials = createCredentials();
      return { ...credentials, api: await enrol(api.url, { ...credentials, ...profile }) };
    },

    async stop() {
      server.close().closeAllConnections();
      await api.stop();
      await database.drop();
    },
  };
}
