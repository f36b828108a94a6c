import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';

import { Client } from 'pg';
import type { LevelWithSilent } from 'pino';

export interface ServerSettings {
  databaseUrl: string;
  databasePoolSize: number;
  jwtSecret: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** PEM contents, or null to serve plain HTTP. */
  tls: { cert: Buffer; key: Buffer } | null;
  /** Whether the client's address is the last one in `X-Forwarded-For`. */
  isBehindProxy: boolean;
  logLevel: LevelWithSilent;
}

type Environment = Record<string, string | undefined>;

const MIN_JWT_SECRET_LENGTH = 32;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

function readText(environment: Environment, name: string): string | undefined {
  return environment[name]?.trim() || undefined;
}

function readInteger(
  environment: Environment,
  name: string,
  min: number,
  max: number,
): number | undefined {
  const text = readText(environment, name);
  if (text === undefined) return undefined;
  const value = Number(text);
  if (!/^\d+$/.test(text) || value < min || value > max) {
    throw new Error(`${name} must be an integer from ${min} to ${max}, got "${text}"`);
  }
  return value;
}

function readChoice<Choice extends string>(
  environment: Environment,
  name: string,
  choices: readonly Choice[],
): Choice | undefined {
  const text = readText(environment, name);
  if (text === undefined) return undefined;
  const choice = choices.find((candidate) => candidate === text.toLowerCase());
  if (!choice) throw new Error(`${name} must be one of ${choices.join(', ')}, got "${text}"`);
  return choice;
}

function readTls(environment: Environment): ServerSettings['tls'] {
  const certFile = readText(environment, 'TLS_CERT_FILE');
  const keyFile = readText(environment, 'TLS_KEY_FILE');
  if (!certFile && !keyFile) return null;
  if (!certFile || !keyFile) throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be set together');
  try {
    const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new Error(
      `TLS_CERT_FILE "${certFile}" and TLS_KEY_FILE "${keyFile}" must be a PEM certificate and its key (${error})`,
      { cause: error },
    );
  }
}

/** Its errors leave the value out, since it may hold a password. */
export function readDatabaseUrl(environment: Environment): string {
  const databaseUrl = readText(environment, 'DATABASE_URL') ?? '';
  const message =
    'DATABASE_URL must have the form postgres://user:password@host:5432/database, with special characters percent-encoded';
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) throw new Error(message);
  try {
    // Parses without connecting. `URL` would refuse the empty host of a Unix socket's address.
    new Client(databaseUrl);
  } catch (error) {
    throw new Error(`${message} (${error})`, { cause: error });
  }
  return databaseUrl;
}

/** Reads the production settings. Throws an error that names the first invalid variable. */
export function readSettings(environment: Environment): ServerSettings {
  const databaseUrl = readDatabaseUrl(environment);

  const jwtSecret = readText(environment, 'JWT_SECRET') ?? '';
  if (jwtSecret.length < MIN_JWT_SECRET_LENGTH) {
    throw new Error(
      `JWT_SECRET must have ${MIN_JWT_SECRET_LENGTH} characters or more, got ${jwtSecret.length}`,
    );
  }

  const tls = readTls(environment);
  const isBehindProxy = readChoice(environment, 'BEHIND_TLS_PROXY', ['true', 'false']) === 'true';
  if (!tls && !isBehindProxy) {
    throw new Error(
      'TLS is required: set TLS_CERT_FILE and TLS_KEY_FILE, or BEHIND_TLS_PROXY=true',
    );
  }

  return {
    databaseUrl,
    databasePoolSize: readInteger(environment, 'DATABASE_POOL_SIZE', 1, 1_000) ?? 10,
    jwtSecret,
    // Plain HTTP stays on loopback unless the operator says otherwise.
    host: readText(environment, 'HOST') ?? (tls ? '0.0.0.0' : '127.0.0.1'),
    port: readInteger(environment, 'PORT', 0, 65_535) ?? 8443,
    tls,
    isBehindProxy,
    logLevel: readChoice(environment, 'LOG_LEVEL', LOG_LEVELS) ?? 'info',
  };
}
