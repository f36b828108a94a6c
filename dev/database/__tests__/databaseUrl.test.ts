import { Client } from 'pg';

import { getDatabaseUrl } from '../databaseUrl';

afterEach(() => jest.restoreAllMocks());

it.each([
  'postgres://driver@/fleet?host=/run/postgresql',
  'postgresql:///fleet?user=driver&host=/run/postgresql',
  'postgres://driver@%2Frun%2Fpostgresql/fleet',
])('accepts the Unix socket URL %s', (databaseUrl) => {
  jest.replaceProperty(process, 'env', { DATABASE_URL: databaseUrl });

  const { host, user, database } = new Client(getDatabaseUrl());

  expect([host, user, database]).toEqual(['/run/postgresql', 'driver', 'fleet']);
});

it.each(['mysql://localhost/fleet', 'postgres://localhost', 'localhost:5432/fleet'])(
  'refuses the URL %s',
  (databaseUrl) => {
    jest.replaceProperty(process, 'env', { DATABASE_URL: databaseUrl });

    expect(getDatabaseUrl).toThrow('DATABASE_URL must have the form');
  },
);
