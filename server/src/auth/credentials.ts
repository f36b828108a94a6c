import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { idSchema } from '@cabsight/contract';
import { z } from 'zod';

/**
 * An API key or a refresh token. Its text is `<fleetId in base64url>.<id>.<secret>`: it names its
 * own row, so that the lookup is scoped to one fleet.
 */
export interface Credential {
  fleetId: string;
  id: string;
  /** What the client holds. Never stored. */
  text: string;
  /** What the database holds. The secret has 256 bits, so a fast hash is enough. */
  hash: Buffer;
}

const rowKeySchema = z.object({ fleetId: idSchema, id: z.guid() });

function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

export function createCredential(
  fleetId: string,
  id: string = randomUUID(),
  secret: Buffer = randomBytes(32),
): Credential {
  const text = `${Buffer.from(fleetId).toString('base64url')}.${id}.${secret.toString('base64url')}`;
  return { fleetId, id, text, hash: hashText(text) };
}

/** Returns null for malformed `text`. Only the stored hash can tell whether it is genuine. */
export function parseCredential(text: string): Credential | null {
  const [encodedFleetId = '', id] = text.split('.');
  const fleetId = Buffer.from(encodedFleetId, 'base64url').toString();
  const rowKey = rowKeySchema.safeParse({ fleetId, id });
  return rowKey.success ? { ...rowKey.data, text, hash: hashText(text) } : null;
}

/** The form in which fleet ids and usernames are compared, whatever the database's locale. */
export function normalizeLoginName(name: string): string {
  return name.normalize('NFKC').toLowerCase();
}
