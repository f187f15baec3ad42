import { serverConfigSchema, type ServerConfig } from '@wayfinch/backend/src/config/config.ts';
import {
  parseEnvironment,
  type Environment,
} from '@wayfinch/backend/src/config/parseEnvironment.ts';

export const DEFAULT_DEV_PORT = 3000;

const DEV_DEFAULTS: Environment = {
  MAIL_FROM: 'Wayfinch <hello@wayfinch.example>',
  LOG_LEVEL: 'warn',
  // All local clients share one IP address, and benchmarks exceed the production rate.
  MAX_REQUESTS_PER_MINUTE: '1000000',
  MAX_SIGN_IN_CODES_PER_IP_PER_HOUR: '1000000',
};

export function getDevPublicUrl(environment: Environment, hostname: string): string {
  return environment.PUBLIC_URL || `http://${hostname}:${environment.PORT || DEFAULT_DEV_PORT}`;
}

export function createDevConfig(environment: Environment): ServerConfig {
  return parseEnvironment(serverConfigSchema, {
    ...DEV_DEFAULTS,
    PUBLIC_URL: getDevPublicUrl(environment, 'localhost'),
    ...environment,
  });
}
