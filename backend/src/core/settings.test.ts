import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { readSettings } from './settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/taperline',
  PUBLIC_URL: 'https://api.example.com/',
  SECRET_KEY: randomBytes(32).toString('hex'),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'sign-in@example.com',
};

it('needs only the required variables', () => {
  expect(readSettings(REQUIRED_VARIABLES)).toMatchObject({
    port: 4000,
    publicUrl: 'https://api.example.com',
  });
});

it.each(Object.keys(REQUIRED_VARIABLES))('names a missing %s', (name) => {
  expect(() => readSettings({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(`${name} is not set`);
});

it.each(['secret', '0'.repeat(64), 'deadbeef'.repeat(8)])('refuses the weak key %s', (key) => {
  expect(() => readSettings({ ...REQUIRED_VARIABLES, SECRET_KEY: key })).toThrow(
    'SECRET_KEY must be',
  );
});
