import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

/** Returns 256 random bits in base64url. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256 in base64url. This is also PKCE's S256 transformation. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Hashes a guessable value, such as a sign-in code, so that a database dump does not reveal it. */
export function hashWithKey(secretKey: Buffer, text: string): string {
  return createHmac('sha256', secretKey).update(text).digest('base64url');
}

/** Compares in constant time. Hashing first gives both sides the same length. */
export function isSameSecret(received: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(received)), Buffer.from(hashToken(expected)));
}
