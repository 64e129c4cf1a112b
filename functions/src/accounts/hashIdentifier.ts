import { createHash } from 'node:crypto';

/** Returns a document id for an email or IP address that does not contain the address. */
export function hashIdentifier(identifier: string): string {
  return createHash('sha256').update(identifier).digest('hex');
}
