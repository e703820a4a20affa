import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { JWT, OAuth2Client } from 'google-auth-library';
import Joi from 'joi';

import { AppleGateway } from '../gateways/apple.gateway';
import type { Gateways } from '../gateways/gateways';
import { GoogleGateway } from '../gateways/google.gateway';
import { MailGateway } from '../gateways/mail.gateway';
import { ModelGateway } from '../gateways/model.gateway';
import { PLAY_SCOPE, PlayGateway } from '../gateways/play.gateway';
import { commaList, readVariables, type Variables } from './variables.config';

function mailGateway(variables: Variables) {
  const read = readVariables<{
    SMTP_HOST: string;
    SMTP_PORT: number;
    SMTP_USER?: string;
    SMTP_PASSWORD?: string;
    SMTP_REQUIRE_TLS: boolean;
    SMTP_FROM: string;
  }>(variables, {
    SMTP_HOST: Joi.string().hostname().required(),
    SMTP_PORT: Joi.number().port().default(587),
    SMTP_USER: Joi.string(),
    SMTP_PASSWORD: Joi.string().when('SMTP_USER', { then: Joi.required() }),
    SMTP_REQUIRE_TLS: Joi.boolean().default(true),
    SMTP_FROM: Joi.string().email({ tlds: false }).required(),
  });
  return new MailGateway({
    host: read.SMTP_HOST,
    port: read.SMTP_PORT,
    auth: read.SMTP_USER ? { user: read.SMTP_USER, pass: read.SMTP_PASSWORD } : undefined,
    requireTLS: read.SMTP_REQUIRE_TLS,
    from: read.SMTP_FROM,
  });
}

function googleGateway(variables: Variables) {
  const read = readVariables<{ GOOGLE_CLIENT_IDS: string[] }>(variables, {
    GOOGLE_CLIENT_IDS: commaList().required(),
  });
  return new GoogleGateway(new OAuth2Client(), read.GOOGLE_CLIENT_IDS);
}

function appleGateway(variables: Variables) {
  const read = readVariables<{
    APPLE_BUNDLE_ID: string;
    APPLE_APP_ID: number;
    APPLE_ROOT_FILES: Buffer[];
    APPLE_ACCEPT_SANDBOX: boolean;
  }>(variables, {
    APPLE_BUNDLE_ID: Joi.string().required(),
    APPLE_APP_ID: Joi.number().integer().required(),
    APPLE_ROOT_FILES: commaList((file) => new X509Certificate(readFileSync(file)).raw).required(),
    APPLE_ACCEPT_SANDBOX: Joi.boolean().default(false),
  });
  return new AppleGateway({
    bundleId: read.APPLE_BUNDLE_ID,
    appId: read.APPLE_APP_ID,
    roots: read.APPLE_ROOT_FILES,
    acceptSandbox: read.APPLE_ACCEPT_SANDBOX,
    onlineChecks: true,
  });
}

function playGateway(variables: Variables) {
  const read = readVariables<{
    PLAY_PACKAGE_NAME: string;
    PLAY_CLIENT_EMAIL: string;
    PLAY_PRIVATE_KEY: string;
  }>(variables, {
    PLAY_PACKAGE_NAME: Joi.string().required(),
    PLAY_CLIENT_EMAIL: Joi.string().email({ tlds: false }).required(),
    PLAY_PRIVATE_KEY: Joi.string().custom(readPrivateKey).required(),
  });
  return new PlayGateway({
    packageName: read.PLAY_PACKAGE_NAME,
    serviceAccount: new JWT({
      email: read.PLAY_CLIENT_EMAIL,
      key: read.PLAY_PRIVATE_KEY,
      scopes: [PLAY_SCOPE],
    }),
  });
}

/** Google's key file writes the key's line breaks as "\n", and people paste it from there. */
const readPrivateKey = (pasted: string) =>
  createPrivateKey(pasted.replaceAll('\\n', '\n')).export({ type: 'pkcs8', format: 'pem' });

function modelGateway(variables: Variables) {
  const read = readVariables<{
    TUTOR_URL: string;
    TUTOR_MODEL: string;
    TUTOR_API_KEY?: string;
    TUTOR_REASONING_EFFORT?: string;
  }>(variables, {
    TUTOR_URL: Joi.string()
      .uri({ scheme: ['http', 'https'] })
      .required(),
    TUTOR_MODEL: Joi.string().required(),
    TUTOR_API_KEY: Joi.string(),
    TUTOR_REASONING_EFFORT: Joi.string(),
  });
  return new ModelGateway({
    baseUrl: read.TUTOR_URL,
    model: read.TUTOR_MODEL,
    apiKey: read.TUTOR_API_KEY,
    reasoningEffort: read.TUTOR_REASONING_EFFORT,
  });
}

/** The first variable of each group turns its gateway on, and then the group must be complete. */
export const readGateways = (variables: Variables): Gateways => ({
  mailer: variables.SMTP_HOST ? mailGateway(variables) : undefined,
  google: variables.GOOGLE_CLIENT_IDS ? googleGateway(variables) : undefined,
  stores: {
    ios: variables.APPLE_BUNDLE_ID ? appleGateway(variables) : undefined,
    android: variables.PLAY_PACKAGE_NAME ? playGateway(variables) : undefined,
  },
  model: variables.TUTOR_URL ? modelGateway(variables) : undefined,
});
