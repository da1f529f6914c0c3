import * as yup from 'yup';

export interface Settings {
  databaseUrl: string;
  /** The origin at which phones and browsers reach this server. */
  publicUrl: string;
  /** Keys the hashes of sign-in codes and the encryption of provider tokens. */
  secretKey: Buffer;
  /** Web origins that may call the API and receive its redirects. */
  appOrigins: string[];
  /** Addresses or CIDR ranges of the proxies whose `X-Forwarded-For` is trusted. */
  trustedProxies: string[];
  /** The most requests that this process serves to one account in a minute. */
  requestsPerMinute: number;
}

export interface SmtpSettings {
  url: string;
  from: string;
}

/** Adds what only the production entry point reads. */
interface ProcessSettings extends Settings {
  host: string;
  port: number;
  logLevel: string;
  smtp: SmtpSettings;
}

export class SettingsError extends Error {}

export type Environment = Record<string, string | undefined>;

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'silent'];
const MIN_DISTINCT_KEY_BYTE_COUNT = 16;

function defineUrl(protocols: string[]): yup.StringSchema<string> {
  return yup
    .string()
    .required('${path} is not set')
    .test({
      message: `\${path} must be a URL with the scheme ${protocols.join(' or ')}`,
      skipAbsent: true,
      test: (text) => URL.canParse(text) && protocols.includes(new URL(text).protocol.slice(0, -1)),
    });
}

function isStrongKey(text: string): boolean {
  return (
    /^[0-9a-f]{64}$/i.test(text) &&
    new Set(Buffer.from(text, 'hex')).size >= MIN_DISTINCT_KEY_BYTE_COUNT
  );
}

const integerSchema = yup.number().typeError('${path} must be a number').integer();

const databaseSchema = yup.object({ DATABASE_URL: defineUrl(['postgres', 'postgresql']) });

const serverSchema = databaseSchema.shape({
  HOST: yup.string().default('0.0.0.0'),
  PORT: integerSchema.min(0).max(65_535).default(4000),
  PUBLIC_URL: defineUrl(['https', 'http']),
  SECRET_KEY: yup.string().required('SECRET_KEY is not set').test({
    message: 'SECRET_KEY must be 64 random hexadecimal digits, as from `openssl rand -hex 32`',
    skipAbsent: true,
    test: isStrongKey,
  }),
  SMTP_URL: defineUrl(['smtps', 'smtp']),
  MAIL_FROM: yup.string().required('MAIL_FROM is not set'),
  APP_ORIGINS: yup.string(),
  TRUSTED_PROXIES: yup.string(),
  REQUESTS_PER_MINUTE: integerSchema.min(100).default(1200),
  LOG_LEVEL: yup.string().oneOf(LOG_LEVELS).default('info'),
});

/** Throws a `SettingsError` that names every invalid variable. An empty variable counts as unset. */
function parseEnvironment<Values>(schema: yup.Schema<Values>, environment: Environment): Values {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  try {
    return schema.validateSync(variables, { abortEarly: false });
  } catch (error) {
    throw error instanceof yup.ValidationError ? new SettingsError(error.errors.join('\n')) : error;
  }
}

export function parseList(text = ''): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readSettings(environment: Environment): ProcessSettings {
  const values = parseEnvironment(serverSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    secretKey: Buffer.from(values.SECRET_KEY, 'hex'),
    appOrigins: parseList(values.APP_ORIGINS),
    trustedProxies: parseList(values.TRUSTED_PROXIES),
    requestsPerMinute: values.REQUESTS_PER_MINUTE,
    logLevel: values.LOG_LEVEL,
    smtp: { url: values.SMTP_URL, from: values.MAIL_FROM },
  };
}

/** Returns every URI that opens the app at `path`. A redirect must equal one of them exactly. */
export function listAppRedirectUris({ appOrigins }: Settings, path: string): string[] {
  return [`taperline://${path}`, ...appOrigins.map((origin) => `${origin}/${path}`)];
}
