import { readSettings } from '../settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://cabsight:hunter2@localhost/cabsight',
  JWT_SECRET: 's'.repeat(32),
  BEHIND_TLS_PROXY: 'true',
};

it('keeps plain HTTP on loopback by default', () => {
  expect(readSettings(ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', port: 8443, tls: null });
});

it('ignores letter case and surrounding spaces', () => {
  const settings = readSettings({ ...ENVIRONMENT, BEHIND_TLS_PROXY: 'TRUE ', PORT: ' 443' });

  expect(settings).toMatchObject({ isBehindProxy: true, port: 443 });
});

it.each([
  'postgres://cabsight@/cabsight?host=/var/run/postgresql',
  'postgresql:///cabsight?user=cabsight&host=/var/run/postgresql',
  'postgres://cabsight@%2Fvar%2Frun%2Fpostgresql/cabsight',
])('accepts the Unix socket URL %s', (databaseUrl) => {
  expect(readSettings({ ...ENVIRONMENT, DATABASE_URL: databaseUrl })).toMatchObject({
    databaseUrl,
  });
});

it('leaves the password out of the error for a malformed DATABASE_URL', () => {
  const environment = { ...ENVIRONMENT, DATABASE_URL: 'postgres://a:hunter2#@localhost/cabsight' };

  expect(() => readSettings(environment)).toThrow(/^DATABASE_URL must have the form (?!.*hunter2)/);
});

it.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL must have the form postgres://'],
  [{ DATABASE_URL: 'mysql://localhost/cabsight' }, 'DATABASE_URL must have the form postgres://'],
  [{ JWT_SECRET: '' }, 'JWT_SECRET must have 32 characters or more, got 0'],
  [{ JWT_SECRET: 's'.repeat(31) }, 'JWT_SECRET must have 32 characters or more, got 31'],
  [{ BEHIND_TLS_PROXY: '' }, 'set TLS_CERT_FILE and TLS_KEY_FILE, or BEHIND_TLS_PROXY=true'],
  [{ BEHIND_TLS_PROXY: 'false' }, 'TLS is required'],
  [{ BEHIND_TLS_PROXY: 'yes' }, 'BEHIND_TLS_PROXY must be one of true, false, got "yes"'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'TLS_CERT_FILE and TLS_KEY_FILE must be set together'],
  [{ TLS_CERT_FILE: 'absent.pem', TLS_KEY_FILE: 'absent.pem' }, 'TLS_CERT_FILE "absent.pem"'],
  [{ PORT: 'abc' }, 'PORT must be an integer from 0 to 65535, got "abc"'],
  [{ PORT: '65536' }, 'PORT must be an integer from 0 to 65535, got "65536"'],
  [{ DATABASE_POOL_SIZE: '0' }, 'DATABASE_POOL_SIZE must be an integer from 1 to 1000, got "0"'],
  [{ LOG_LEVEL: 'loud' }, 'LOG_LEVEL must be one of'],
])('refuses %j', (overrides, message) => {
  expect(() => readSettings({ ...ENVIRONMENT, ...overrides })).toThrow(message);
});

it('refuses TLS files that are not PEM', () => {
  const environment = { ...ENVIRONMENT, TLS_CERT_FILE: __filename, TLS_KEY_FILE: __filename };

  expect(() => readSettings(environment)).toThrow('must be a PEM certificate and its key');
});
