import { existsSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';

const createUrlSchema = (protocols) =>
  v.pipe(
    v.string(),
    v.check(
      (value) => URL.canParse(value) && protocols.includes(new URL(value).protocol),
      `must be a URL with the protocol ${protocols.join(' or ')}`,
    ),
  );

const createIntegerSchema = (min, max) =>
  v.pipe(
    v.string(),
    v.digits('must be an integer'),
    v.transform(Number),
    v.minValue(min, `must be at least ${min}`),
    v.maxValue(max, `must be at most ${max}`),
  );

export function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

const DATABASE_ENTRIES = { DATABASE_URL: createUrlSchema(['postgres:', 'postgresql:']) };

const SERVER_ENTRIES = {
  ...DATABASE_ENTRIES,
  CLINIC_TIME_ZONE: v.optional(v.pipe(v.string(), v.check(isTimeZone, 'must be an IANA time zone')), 'Europe/London'),
  HOST: v.optional(v.string(), '127.0.0.1'),
  MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must contain an email address')),
  PORT: v.optional(createIntegerSchema(0, 65_535), '3000'),
  PUBLIC_URL: createUrlSchema(['https:', 'http:']),
  RATE_LIMIT_PER_MINUTE: v.optional(createIntegerSchema(1, 1_000_000_000), '1200'),
  SMTP_URL: createUrlSchema(['smtp:', 'smtps:']),
  TRUST_PROXY: v.optional(createIntegerSchema(0, 10), '0'),
  TURN_SECRET: v.string(),
  TURN_URLS: v.pipe(
    v.string(),
    v.transform((value) => value.split(',').map((url) => url.trim())),
    v.everyItem((url) => /^(stun|turns?):\S+$/.test(url), 'must be comma-separated turn:, turns: or stun: URLs'),
  ),
  WEB_BUILD_DIRECTORY: v.optional(
    v.pipe(
      v.string(),
      v.check((directory) => existsSync(join(directory, 'index.html')), 'must be a directory that contains index.html'),
    ),
  ),
};

function parseEnvironment(entries, environment) {
  const nonEmptyValues = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = v.safeParse(v.object(entries, 'is required'), nonEmptyValues, { abortPipeEarly: true });

  if (!result.success) {
    const problems = result.issues.map((issue) => `${issue.path[0].key} ${issue.message}`);
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  return result.output;
}

export function loadDatabaseUrl(environment) {
  return parseEnvironment(DATABASE_ENTRIES, environment).DATABASE_URL;
}

export function loadConfig(environment) {
  const values = parseEnvironment(SERVER_ENTRIES, environment);

  return {
    clinicTimeZone: values.CLINIC_TIME_ZONE,
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    mailFrom: values.MAIL_FROM,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL,
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    smtpUrl: values.SMTP_URL,
    trustedProxyCount: values.TRUST_PROXY,
    turnSecret: values.TURN_SECRET,
    turnUrls: values.TURN_URLS,
    webBuildDirectory: values.WEB_BUILD_DIRECTORY,
  };
}
