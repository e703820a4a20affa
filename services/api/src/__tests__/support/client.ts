import { randomUUID } from 'node:crypto';

import { PREMIUM_PRODUCT_ID } from '@pista-b/core/api';
import supertest from 'supertest';

export const PASSWORD = 'cruce peatonal';

export const newEmail = () => `${randomUUID()}@example.com`;

/** A reply's status and error code, as "401 signed_out" or "200". */
export const outcome = ({ status, body }) => [status, body.error?.code].filter(Boolean).join(' ');

export const receipt = (platform, purchaseToken = `dev-purchase:${randomUUID()}`) => ({
  platform,
  productId: PREMIUM_PRODUCT_ID,
  purchaseToken,
});

export const times = (count, act) => Promise.all(Array.from({ length: count }, (_, n) => act(n)));

export function clientOf({ url, mailbox }) {
  const http = () => supertest(url);
  const post = (path, body?) => http().post(path).send(body);

  function device({ token, user }) {
    const signed = (request) => request.auth(token, { type: 'bearer' });
    const self = {
      token,
      user,
      email: user?.email,
      post: (path, body?) => signed(post(path, body)),
      deleteAccount: () => signed(http().delete('/account')),
      send: (changes = [], cursor = null) => self.post('/sync', { cursor, changes }),
      sync: async (changes?, cursor?) => (await self.send(changes, cursor).expect(200)).body,
      currentUser: async () => (await self.sync()).user,
    };
    return self;
  }

  return {
    http,
    post,
    device,
    login: (email, password = PASSWORD) => post('/auth/login', { email, password }),
    reset: (email, code, password = 'otra clave') => post('/auth/reset', { email, code, password }),
    async register(email = newEmail()) {
      return device((await post('/auth/register', { email, password: PASSWORD }).expect(201)).body);
    },
    async mailedCode(email) {
      await post('/auth/code', { email }).expect(204);
      return /\d{6}/.exec(mailbox.findLast(({ to }) => to === email).text)[0];
    },
  };
}
