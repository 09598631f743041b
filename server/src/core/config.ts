import type { Operator } from '@derkenar/contract';
import { z } from 'zod';
import { OperatorError } from './errors';

export type Environment = Record<string, string | undefined>;

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  /** Carries socket events between instances. Without it, PostgreSQL does. */
  redisUrl: string | undefined;
  secretKey: string;
  smtpUrl: string;
  mailFrom: string;
  /** Without a trailing slash. */
  publicUrl: string;
  operator: Operator;
  host: string;
  port: number;
  metricsHost: string;
  /** Without it, no metrics are collected. */
  metricsPort: number | undefined;
  /** Where other instances reach this one. By default, the listen address. */
  instanceUrl: string | undefined;
  mediaDirectory: string;
  rateLimitMultiplier: number;
  trustedProxies: string[];
  corsOrigins: string[];
  logLevel: string;
  /** The apps that may open shared links. */
  iosAppIds: string[];
  androidPackageName: string;
  androidCertificateFingerprints: string[];
  /** The store listings that a shared link's page offers. */
  appStoreUrl: string | undefined;
  playStoreUrl: string | undefined;
}

export function isLoopbackHost(hostname: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/.test(hostname);
}

/**
 * Validates variables against `schema`, whose keys omit `prefix`, and reports every invalid one.
 * Empty means unset.
 */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
  prefix = '',
): z.output<Schema> {
  const variables = Object.fromEntries(
    Object.entries(environment)
      .filter(([name, value]) => value && name.startsWith(prefix))
      .map(([name, value]) => [name.slice(prefix.length), value]),
  );
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues
      .map(issue => `${prefix}${issue.path.join('.')} ${issue.message}`)
      .join('\n'),
  );
}

// The message names the scheme only: the rest of a URL can hold a password.
function createUrlSchema(schemes: string[]): z.ZodString {
  return z.string().superRefine((url, context) => {
    const scheme = /^([a-z][a-z\d+.-]*:)\/\//i.exec(url)?.[1];
    if (scheme && schemes.includes(scheme)) return;
    context.addIssue({
      code: 'custom',
      continue: false,
      message: `must use the ${schemes.join(' or ')} scheme, received ${scheme ? `"${scheme}"` : 'none'}`,
    });
  });
}

function createIntegerSchema(min: number, max: number): z.ZodCoercedNumber {
  return z.coerce.number(`must be an integer from ${min} to ${max}`).int().min(min).max(max);
}

/** A comma-separated list. */
export const listSchema = z
  .string()
  .transform(list =>
    list
      .split(',')
      .map(item => item.trim())
      .filter(Boolean),
  )
  .default([]);

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: createUrlSchema(['postgres:', 'postgresql:']),
});

const INVALID_URL = { error: 'is not a valid URL', abort: true };
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

export const secureUrlSchema = createUrlSchema(['https:', 'http:'])
  .refine(url => URL.canParse(url), INVALID_URL)
  .refine(
    url => url.startsWith('https:') || isLoopbackHost(new URL(url).hostname),
    'must use the https: scheme unless its host is loopback',
  );

const environmentSchema = databaseEnvironmentSchema.extend({
  DATABASE_POOL_SIZE: createIntegerSchema(1, 1000).default(10),
  REDIS_URL: createUrlSchema(['redis:', 'rediss:'])
    .refine(url => URL.canParse(url), INVALID_URL)
    .optional(),
  SECRET_KEY: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: createUrlSchema(['smtp:', 'smtps:']).refine(url => URL.canParse(url), INVALID_URL),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  PUBLIC_URL: secureUrlSchema,
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z.email('must be an email address').optional(),
  OPERATOR_CHILD_SAFETY_EMAIL: z.email('must be an email address').optional(),
  OPERATOR_ADDRESS: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65535).default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: createIntegerSchema(1, 65535).optional(),
  INSTANCE_URL: z.url({ protocol: /^https?$/, error: 'must be an http: or https: URL' }).optional(),
  MEDIA_DIRECTORY: z.string().default('.data/media'),
  RATE_LIMIT_MULTIPLIER: z.coerce.number('must be a positive number').positive().default(1),
  TRUSTED_PROXIES: listSchema.pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'must be an IP address or a CIDR range',
      ),
    ),
  ),
  CORS_ORIGINS: listSchema,
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  APP_STORE_URL: secureUrlSchema.optional(),
  PLAY_STORE_URL: secureUrlSchema.optional(),
  IOS_APP_IDS: listSchema.pipe(
    z.array(z.string().regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must have the form <team id>.<bundle id>')),
  ),
  ANDROID_PACKAGE_NAME: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be an Android package name')
    .default('app.derkenar'),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.pipe(
    z.array(
      z
        .string()
        .toUpperCase()
        .regex(
          /^[A-F\d]{2}(:[A-F\d]{2}){31}$/,
          'must be a SHA-256 fingerprint of 32 colon-separated bytes',
        ),
    ),
  ),
});

/** Reads the one variable that operator commands need. */
export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function readConfig(environment: Environment): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  const operatorEmail =
    variables.OPERATOR_EMAIL ??
    /<([^<>]+)>\s*$/.exec(variables.MAIL_FROM)?.[1] ??
    variables.MAIL_FROM;
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    redisUrl: variables.REDIS_URL,
    secretKey: variables.SECRET_KEY,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: new URL(variables.PUBLIC_URL).href.replace(/\/+$/, ''),
    operator: {
      name: variables.OPERATOR_NAME ?? new URL(variables.PUBLIC_URL).hostname,
      email: operatorEmail,
      childSafetyEmail: variables.OPERATOR_CHILD_SAFETY_EMAIL ?? operatorEmail,
      postalAddress: variables.OPERATOR_ADDRESS,
    },
    host: variables.HOST,
    port: variables.PORT,
    metricsHost: variables.METRICS_HOST,
    metricsPort: variables.METRICS_PORT,
    instanceUrl: variables.INSTANCE_URL,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    rateLimitMultiplier: variables.RATE_LIMIT_MULTIPLIER,
    trustedProxies: variables.TRUSTED_PROXIES,
    corsOrigins: variables.CORS_ORIGINS,
    logLevel: variables.LOG_LEVEL,
    iosAppIds: variables.IOS_APP_IDS,
    appStoreUrl: variables.APP_STORE_URL,
    playStoreUrl: variables.PLAY_STORE_URL,
    androidPackageName: variables.ANDROID_PACKAGE_NAME,
    androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
  };
}
