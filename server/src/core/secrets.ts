import { createHmac, randomBytes } from 'node:crypto';
import type { Config } from '../config';

export function randomToken(): string {
  return randomBytes(24).toString('base64url');
}

/** A hash that only this deployment can make. `purpose` keeps one use from standing in for another. */
export function keyedHash(config: Config, purpose: string, value: string): string {
  return createHmac('sha256', config.SESSION_SECRET).update(`${purpose}:${value}`).digest('base64url');
}
