import { randomUUID } from 'node:crypto';

/** Returns credentials that no other test uses. */
export function createCredentials() {
  return { email: `sam.${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
}
