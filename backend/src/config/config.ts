import { tileUrlTemplateSchema } from '@wayfinch/common';
import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

export const serverConfigSchema = databaseEnvironmentSchema
  .extend({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    CONTACT_EMAIL: z.email().optional(),
    PUBLIC_URL: httpUrlSchema,
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().optional(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(600),
    MAX_SIGN_IN_CODES_PER_IP_PER_HOUR: z.coerce.number().int().positive().default(100),
    TILE_URL_TEMPLATE: tileUrlTemplateSchema.optional(),
    TILE_ATTRIBUTION: z.string().optional(),
    SHUTDOWN_TIMEOUT_S: z.coerce.number().int().min(0).max(600).default(20),
    LOG_LEVEL: z.enum(['error', 'warn', 'info', 'http']).default('http'),
  })
  .transform((environment) => ({
    databaseUrl: environment.DATABASE_URL,
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    contactEmail: environment.CONTACT_EMAIL ?? environment.MAIL_FROM,
    publicUrl: environment.PUBLIC_URL.replace(/\/$/, ''),
    port: environment.PORT,
    host: environment.HOST,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    maxRequestsPerMinute: environment.MAX_REQUESTS_PER_MINUTE,
    maxSignInCodesPerIpPerHour: environment.MAX_SIGN_IN_CODES_PER_IP_PER_HOUR,
    tileSource: environment.TILE_URL_TEMPLATE
      ? {
          urlTemplate: environment.TILE_URL_TEMPLATE,
          attribution: environment.TILE_ATTRIBUTION ?? null,
        }
      : null,
    shutdownTimeoutMs: environment.SHUTDOWN_TIMEOUT_S * 1000,
    logLevel: environment.LOG_LEVEL,
  }));
export type ServerConfig = z.output<typeof serverConfigSchema>;

export const aiConfigSchema = z
  .object({
    AI_BASE_URL: httpUrlSchema,
    AI_MODEL: z.string(),
    AI_API_KEY: z.string().optional(),
    AI_RESPONSE_FORMAT: z.enum(['json_schema', 'json_object', 'text']).default('json_schema'),
    AI_ACCEPTS_IMAGES: z.stringbool().default(false),
  })
  .transform((environment) => ({
    baseUrl: environment.AI_BASE_URL,
    model: environment.AI_MODEL,
    apiKey: environment.AI_API_KEY,
    responseFormat: environment.AI_RESPONSE_FORMAT,
    acceptsImages: environment.AI_ACCEPTS_IMAGES,
  }));
export type AiConfig = z.output<typeof aiConfigSchema>;
