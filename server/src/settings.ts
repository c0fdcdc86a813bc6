import { readFileSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { errorCode, OperatorError } from './operator-error';

export interface S3Settings {
  bucket: string;
  endpoint?: string;
  region: string;
  prefix: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  /** Where people reach the server, with no slash at the end. */
  publicUrl: string;
  smtpUrl?: string;
  mailFrom: string;
  /** PEM contents, in the shape of Fastify's `https` option. */
  tls?: { cert: Buffer; key: Buffer };
  /** The proxies whose forwarded addresses count, in the shape of Fastify's `trustProxy` option. */
  trustProxy: string[] | false;
  signUp: 'open' | 'code';
  logLevel: (typeof LOG_LEVELS)[number];
  webDir: string;
  s3?: S3Settings;
}

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;
const PORT_RULE = 'must be a whole number from 1 to 65535';
const PROXY_RULE = 'must list the addresses or CIDR ranges of your proxies, separated by commas';
// The source folder and the bundle lie at the same depth, so this holds for both.
const BUILT_WEB_APP = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

const httpUrl = z.url({
  protocol: /^https?$/,
  error: 'must be an address that starts with https:// or http://',
});
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const variables = z.object({
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(1, PORT_RULE).max(65535, PORT_RULE).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgresql://')
    .refine(
      (url) => URL.canParse(url),
      'must be a URL, with any special characters in its password percent-encoded',
    )
    .optional(),
  PUBLIC_URL: httpUrl
    .refine(
      (url) => /^https?:\/\/[^/?#@]+\/?$/i.test(url),
      'must have no path, as in https://docs.example.org',
    )
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtps:// or smtp://' }).optional(),
  MAIL_FROM: z.string().includes('@', 'must be an email address').optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .refine((list) => list.every((entry) => proxyAddress.safeParse(entry).success), PROXY_RULE)
    .optional(),
  SIGN_UP: oneOf(['open', 'code']).default('open'),
  LOG_LEVEL: oneOf(LOG_LEVELS).default('info'),
  WEB_DIR: z.string().default(BUILT_WEB_APP),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: httpUrl.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_PREFIX: z.string().default('attachments/'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

type Variables = z.output<typeof variables>;

/** Reads the environment. A bad setting throws one line that names it and never repeats its value. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = variables.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    throw new OperatorError(`${issue?.path.join('')} ${issue?.message}.`);
  }
  const values = parsed.data;
  const tls = readTls(values);
  const publicUrl = values.PUBLIC_URL ? new URL(values.PUBLIC_URL) : ownUrl(values, tls ? 'https' : 'http');
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    publicUrl: publicUrl.origin,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM ?? `docflow@${publicUrl.hostname}`,
    tls,
    trustProxy: values.TRUST_PROXY ?? false,
    signUp: values.SIGN_UP,
    logLevel: values.LOG_LEVEL,
    webDir: resolve(values.WEB_DIR),
    s3: readS3(values),
  };
}

function oneOf<const Choices extends readonly string[]>(choices: Choices) {
  return z
    .string()
    .toLowerCase()
    .pipe(z.enum(choices, `must be one of: ${choices.join(', ')}`));
}

function ownUrl({ HOST, PORT }: Variables, scheme: string): URL {
  const name = HOST === '0.0.0.0' || HOST === '::' ? 'localhost' : HOST;
  const url = `${scheme}://${isIPv6(name) ? `[${name}]` : name}:${PORT}`;
  if (!URL.canParse(url)) throw new OperatorError('HOST must be a host name or an IP address, with no port.');
  return new URL(url);
}

function readTls({ TLS_CERT, TLS_KEY }: Variables): Settings['tls'] {
  if (!TLS_CERT && !TLS_KEY) return undefined;
  if (!TLS_CERT || !TLS_KEY) throw new OperatorError('TLS_CERT and TLS_KEY must be set together.');
  try {
    const tls = { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT and TLS_KEY must name a readable PEM certificate and its key (${errorCode(error)}).`,
    );
  }
}

function readS3(values: Variables): S3Settings | undefined {
  const { S3_BUCKET: bucket, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = values;
  if (!bucket && !accessKeyId && !secretAccessKey && !values.S3_ENDPOINT) return undefined;
  if (!bucket || !accessKeyId || !secretAccessKey) {
    throw new OperatorError('S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set together.');
  }
  const { S3_ENDPOINT: endpoint, S3_REGION: region, S3_PREFIX: prefix } = values;
  return { bucket, endpoint, region, prefix, accessKeyId, secretAccessKey };
}
