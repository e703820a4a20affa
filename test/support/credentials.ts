import { randomUUID } from 'node:crypto';

export const createCredentials = () => ({
  email: `${randomUUID().slice(0, 8)}@pistab.test`,
  password: randomUUID(),
});
