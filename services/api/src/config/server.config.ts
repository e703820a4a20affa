import Joi from 'joi';

import { readVariables, type Variables } from './variables.config';

export interface HttpSettings {
  /** How many proxies stand in front of the server. */
  proxyHops: number;
  requestsPerMinute: { address: number; account: number };
}

export interface ApiSettings extends HttpSettings {
  jwtSecret: string;
  bcryptRounds: number;
}

export interface ServerSettings extends ApiSettings {
  databaseUrl: string;
  host?: string;
  port: number;
}

interface ServerVariables {
  DATABASE_URL: string;
  JWT_SECRET: string;
  HOST?: string;
  PORT: number;
  PROXY_HOPS: number;
  ADDRESS_REQUESTS_PER_MINUTE: number;
  ACCOUNT_REQUESTS_PER_MINUTE: number;
  LOG_LEVEL: string;
}

/** OWASP's floor. bcryptjs hashes on the event loop, so more would slow every other request. */
const BCRYPT_ROUNDS = 10;

export function readServerSettings(variables: Variables): ServerSettings & { logLevel: string } {
  const read = readVariables<ServerVariables>(variables, {
    DATABASE_URL: Joi.string()
      .trim()
      .pattern(/^postgres(ql)?:\/\//)
      .message('DATABASE_URL must start with postgres://')
      .required(),
    JWT_SECRET: Joi.string().min(32).required(),
    HOST: Joi.string().hostname(),
    PORT: Joi.number().port().default(3000),
    PROXY_HOPS: Joi.number().integer().min(0).default(0),
    ADDRESS_REQUESTS_PER_MINUTE: Joi.number().integer().min(1).default(300),
    ACCOUNT_REQUESTS_PER_MINUTE: Joi.number().integer().min(1).default(600),
    LOG_LEVEL: Joi.string().lowercase().valid('info', 'warn', 'error', 'silent').default('info'),
  });
  return {
    databaseUrl: read.DATABASE_URL,
    jwtSecret: read.JWT_SECRET,
    bcryptRounds: BCRYPT_ROUNDS,
    host: read.HOST,
    port: read.PORT,
    proxyHops: read.PROXY_HOPS,
    requestsPerMinute: {
      address: read.ADDRESS_REQUESTS_PER_MINUTE,
      account: read.ACCOUNT_REQUESTS_PER_MINUTE,
    },
    logLevel: read.LOG_LEVEL,
  };
}
