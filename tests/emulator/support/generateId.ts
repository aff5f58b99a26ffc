import { randomBytes } from 'node:crypto';

/** A fresh crew id, token or uid. Tests share one database and never clear it. */
export function generateId(): string {
  return randomBytes(16).toString('base64url');
}
