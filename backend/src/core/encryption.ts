import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** `secretKey` also keys hashes, so encryption uses a key derived from it. */
function deriveKey(secretKey: Buffer): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', 'encryption', KEY_BYTES));
}

/** Returns the IV, the ciphertext and the authentication tag, concatenated. */
export function encryptJson(secretKey: Buffer, value: object): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secretKey), iv);
  return Buffer.concat([
    iv,
    cipher.update(JSON.stringify(value)),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

/** Returns undefined if `encrypted` was altered or was encrypted under another key. */
export function decryptJson<Value>(secretKey: Buffer, encrypted: Buffer): Value | undefined {
  const decipher = createDecipheriv(
    ALGORITHM,
    deriveKey(secretKey),
    encrypted.subarray(0, IV_BYTES),
  );
  decipher.setAuthTag(encrypted.subarray(-TAG_BYTES));
  const plaintext = decipher.update(encrypted.subarray(IV_BYTES, -TAG_BYTES));
  try {
    decipher.final();
  } catch {
    return undefined;
  }
  return JSON.parse(plaintext.toString());
}
