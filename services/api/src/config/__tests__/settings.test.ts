import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { parse } from 'dotenv';

import { PlayGateway } from '../../gateways/play.gateway';
import { readGateways } from '../gateways.config';
import { readServerSettings } from '../server.config';

const REQUIRED = { DATABASE_URL: 'postgres://pista@127.0.0.1/pista', JWT_SECRET: 'x'.repeat(32) };
const PLAY = { PLAY_PACKAGE_NAME: 'cl.pistab.app', PLAY_CLIENT_EMAIL: 'api@example.com' };

test('every missing or wrong setting is named at once, and no value is quoted', () => {
  expect(() => readServerSettings({})).toThrow('DATABASE_URL is required. JWT_SECRET is required.');
  expect(() => readServerSettings({ DATABASE_URL: 'a:b@c', JWT_SECRET: 'abc', PORT: 'x' })).toThrow(
    'DATABASE_URL must start with postgres://. JWT_SECRET length must be at least 32 characters long. PORT must be a number.',
  );
});

test('.env.example needs only its two required values, shows the defaults and turns nothing on', () => {
  const example = parse(readFileSync(resolve(__dirname, '../../../../../.env.example')));

  expect(readServerSettings({ ...example, ...REQUIRED })).toEqual(readServerSettings(REQUIRED));
  expect(readGateways(example)).toEqual({ stores: {} });
});

test.each([
  [{ SMTP_HOST: '127.0.0.1', SMTP_USER: 'a' }, 'SMTP_PASSWORD is required. SMTP_FROM is required'],
  [{ APPLE_BUNDLE_ID: 'cl.pistab.app' }, 'APPLE_APP_ID is required. APPLE_ROOT_FILES is required'],
  [{ APPLE_BUNDLE_ID: 'a', APPLE_ROOT_FILES: 'no.cer' }, 'APPLE_ROOT_FILES cannot be used: ENOENT'],
  [{ ...PLAY, PLAY_PRIVATE_KEY: 'not a key' }, 'PLAY_PRIVATE_KEY cannot be used'],
  [{ TUTOR_URL: '127.0.0.1:11434', TUTOR_MODEL: 'small' }, 'TUTOR_URL must be a valid uri'],
])('a feature that is half set up stops the start: %j', (variables, message) => {
  expect(() => readGateways(variables)).toThrow(message);
});

test("a private key is read with real line breaks, or as Google's key file writes them", () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });

  for (const PLAY_PRIVATE_KEY of [pem, pem.replaceAll('\n', '\\n')]) {
    expect(readGateways({ ...PLAY, PLAY_PRIVATE_KEY }).stores.android).toBeInstanceOf(PlayGateway);
  }
});
