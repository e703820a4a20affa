import { PREMIUM_PRODUCT_ID } from '@pista-b/core/api';
import request from 'supertest';
import { bundle } from '../support/course';
import { createCredentials } from '../support/credentials';
import { createTestDatabase } from '../support/postgres';
import { startProductionServer } from '../support/server-process';

let database, server;

beforeAll(async () => {
  database = await createTestDatabase();
  server = await startProductionServer(database.url);
});

afterAll(async () => {
  await server.stop();
  await database.drop();
});

test('the built server serves the built course', async () => {
  const response = await request(server.url).get('/content/version');
  expect(response.body).toEqual({ version: bundle.version });
});

test('the built server does not accept a dev receipt', async () => {
  const { body } = await request(server.url).post('/auth/register').send(createCredentials());
  const response = await request(server.url)
    .post('/entitlements')
    .auth(body.token, { type: 'bearer' })
    .send({ platform: 'android', productId: PREMIUM_PRODUCT_ID, purchaseToken: 'dev-purchase:1' });
  expect(response.status).toBe(503);
});

test('the built server does not accept a dev Google token', async () => {
  const response = await request(server.url)
    .post('/auth/google')
    .send({ idToken: 'dev-google:google@pistab.test' });
  expect(response.status).toBe(503);
});
