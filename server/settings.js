import { isIP } from 'node:net';
import { z } from 'zod';

/** A missing or invalid setting. Each line of `message` names one. */
export class SettingsError extends Error {}

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const MAILBOX = /^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

function defineUrl(message, isAccepted) {
  return z.string().refine(text => URL.canParse(text) && isAccepted(new URL(text)), message);
}

function defineInteger(min, max) {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

function defineList(itemSchema, message) {
  return z
    .string()
    .transform(text => text.split(',').map(item => item.trim()))
    .refine(items => items.every(item => itemSchema.safeParse(item).success), message)
    .default([]);
}

function isDatabaseUrl(text) {
  // PostgreSQL allows a user with an empty host, which the URL standard does not.
  return /^postgres(ql)?:\/\//.test(text) && URL.canParse(text.replace('@/', '@localhost/'));
}

function isSecureSmtpUrl({ protocol, hostname, searchParams }) {
  const isProtected = LOOPBACK_HOSTNAME.test(hostname) || searchParams.get('requireTLS') === 'true';
  return hostname !== '' && (protocol === 'smtps:' || (protocol === 'smtp:' && isProtected));
}

function isSecureOrigin({ protocol, hostname, origin, href }) {
  const isLoopbackHttp = protocol === 'http:' && LOOPBACK_HOSTNAME.test(hostname);
  return (protocol === 'https:' || isLoopbackHttp) && href === `${origin}/`;
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .refine(isDatabaseUrl, 'must be a URL such as postgresql://user:password@host/database'),
  SMTP_URL: defineUrl(
    'must be smtps://host, or smtp://host?requireTLS=true; plain smtp:// is for loopback only',
    isSecureSmtpUrl,
  ),
  MAIL_FROM: z.string().regex(MAILBOX, 'must be an address such as "Name <name@example.com>"'),
  PUBLIC_URL: defineUrl(
    'must be https://host with no path; plain http:// is for loopback only',
    isSecureOrigin,
  ),
  PORT: defineInteger(0, 65_535),
  HOST: z
    .string()
    .refine(
      host => isIP(host) !== 0 || z.hostname().safeParse(host).success,
      'must be an IP address or a host name, such as 127.0.0.1',
    ),
  TRUSTED_PROXIES: defineList(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).refine(range => !range.endsWith('/0')),
    'must be a comma-separated list of IP addresses or CIDR ranges, none of them /0',
  ),
  SESSION_HOURS: defineInteger(1, 24).default(12),
  REQUESTS_PER_MINUTE: defineInteger(100, 100_000_000).default(6000),
  DATABASE_POOL_SIZE: defineInteger(2, 500).default(10),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  IOS_APP_IDS: defineList(
    z.string().regex(/^[A-Z0-9]{10}\.[\w.-]+$/),
    'must be a comma-separated list of TEAMID.bundle.identifier',
  ),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be an application ID such as com.shelfhand.app')
    .default('com.shelfhand.app'),
  ANDROID_CERT_FINGERPRINTS: defineList(
    z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/i),
    'must be a comma-separated list of SHA-256 fingerprints, as keytool prints them',
  ),
});

function parseEnvironment(schema, environment) {
  const values = Object.fromEntries(
    Object.keys(schema.shape).map(name => [name, `${environment[name] ?? ''}`.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (!result.success) {
    // Values are left out, since URLs hold passwords.
    const lines = result.error.issues.map(
      ({ path: [name], message }) => `${name} ${values[name] ? message : 'is not set'}`,
    );
    throw new SettingsError(lines.join('\n'));
  }
  return result.data;
}

export function readDatabaseUrl(environment) {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

/** Validates the environment variables and returns the server's settings. */
export function readSettings(environment) {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    port: values.PORT,
    host: values.HOST,
    trustedProxies: values.TRUSTED_PROXIES,
    sessionHours: values.SESSION_HOURS,
    requestsPerMinute: values.REQUESTS_PER_MINUTE,
    logLevel: values.LOG_LEVEL,
    iosAppIds: values.IOS_APP_IDS,
    androidPackage: values.ANDROID_PACKAGE,
    androidCertFingerprints: values.ANDROID_CERT_FINGERPRINTS.map(text => text.toUpperCase()),
  };
}
