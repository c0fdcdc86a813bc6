import { expect, test } from 'vitest';
import { readSettings } from '../../src/settings';

test('by default the server stays on loopback and trusts no proxy', () => {
  expect(readSettings({})).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    publicUrl: 'http://127.0.0.1:4000',
    trustProxy: false,
    s3: undefined,
  });
});

test('spaces, letter case, empty values and a closing slash make no difference', () => {
  const typed = {
    PORT: ' 8080 ',
    SIGN_UP: 'Code',
    DATABASE_URL: '',
    PUBLIC_URL: 'https://Docs.example.org/',
  };
  expect(readSettings({ ...typed, TRUST_PROXY: '127.0.0.1 , 10.0.0.0/8,::1' })).toMatchObject({
    port: 8080,
    signUp: 'code',
    databaseUrl: undefined,
    publicUrl: 'https://docs.example.org',
    trustProxy: ['127.0.0.1', '10.0.0.0/8', '::1'],
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'localhost:4000'],
  ['DATABASE_URL', 'mysql://user:hunter2@localhost/db'],
  ['DATABASE_URL', 'postgresql://user:hunter2@localhost:port/db'],
  ['PUBLIC_URL', 'intranet'],
  ['PUBLIC_URL', 'https://example.org/office'],
  ['SMTP_URL', 'mail.example.org'],
  ['TLS_CERT', 'cert.pem'],
  ['TRUST_PROXY', 'true'],
  ['SIGN_UP', 'closed'],
  ['S3_BUCKET', 'files'],
])('%s=%s is refused in one line that names the setting and not its value', (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(new RegExp(`^${name}.*\\.$`));
  expect(read).not.toThrow(value);
});

test('a certificate that is not one is refused at the start', () => {
  expect(() => readSettings({ TLS_CERT: 'package.json', TLS_KEY: 'package.json' })).toThrow(/readable PEM/);
});
