import { readSettings } from '../../../server/settings.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql://shelfhand:secret@db.example/shelfhand',
  SMTP_URL: 'smtps://mailer:secret@mail.example',
  MAIL_FROM: 'Shelfhand <shelfhand@example.com>',
  PUBLIC_URL: 'https://shelfhand.example/',
  PORT: '8080',
  HOST: '0.0.0.0',
};

test('optional settings have safe defaults', () => {
  expect(readSettings(ENVIRONMENT)).toMatchObject({
    publicUrl: 'https://shelfhand.example',
    trustedProxies: [],
    sessionHours: 12,
    iosAppIds: [],
    androidCertFingerprints: [],
  });
});

test.each(Object.keys(ENVIRONMENT))('a missing %s is named', name => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: '' })).toThrow(
    new RegExp(`^${name} is not set$`),
  );
});

test.each([
  ['DATABASE_URL', 'mysql://db.example/shelfhand'],
  ['SMTP_URL', 'smtp://mail.example'],
  ['SMTP_URL', 'smtp://127.0.0.1.example'],
  ['MAIL_FROM', 'Shelfhand'],
  ['PUBLIC_URL', 'http://shelfhand.example'],
  ['PUBLIC_URL', 'https://shelfhand.example/path'],
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['HOST', 'not a host'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['SESSION_HOURS', '0'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} must be`);
});

test.each([
  ['DATABASE_URL', 'postgres:///shelfhand?host=/var/run/postgresql'],
  ['DATABASE_URL', 'postgres://shelfhand@/shelfhand?host=/var/run/postgresql'],
  ['SMTP_URL', 'smtp://127.0.0.1:2525'],
  ['SMTP_URL', 'smtp://mail.example:587?requireTLS=true'],
  ['PUBLIC_URL', 'http://localhost:8080'],
  ['PUBLIC_URL', 'http://[::1]:8080'],
  ['HOST', '::'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, ::1'],
])('%s=%s is accepted', (name, value) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: value })).not.toThrow();
});
