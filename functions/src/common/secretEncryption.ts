// ─── secretEncryption ────────────────────────────────────────────────────────
// AES-256-GCM for secrets at rest. A ciphertext is bound to `ownerId`, so it cannot be decrypted in another document.

import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import type { Dependencies } from './dependencies';

const ALGORITHM = 'aes-256-gcm';
const HASH_KEY_LENGTH = 32;
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

type KeySource = Pick<Dependencies, 'getEncryptionKey'>;

/** Returns the nonce, the ciphertext and the authentication tag in Base64. */
export function encryptSecret({ getEncryptionKey }: KeySource, ownerId: string, secret: string): string {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, getEncryptionKey(), nonce).setAAD(Buffer.from(ownerId));
  return Buffer.concat([nonce, cipher.update(secret), cipher.final(), cipher.getAuthTag()]).toString('base64');
}

export function decryptSecret({ getEncryptionKey }: KeySource, ownerId: string, encryptedSecret: string): string {
  const bytes = Buffer.from(encryptedSecret, 'base64');
  const nonce = bytes.subarray(0, NONCE_LENGTH);
  const decipher = createDecipheriv(ALGORITHM, getEncryptionKey(), nonce, { authTagLength: TAG_LENGTH })
    .setAAD(Buffer.from(ownerId))
    .setAuthTag(bytes.subarray(-TAG_LENGTH));
  return Buffer.concat([decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH)), decipher.final()]).toString();
}

/** HMAC-SHA-256 in hexadecimal, under a key that is derived for `ownerId` and `purpose`. */
export function computeKeyedHash(
  { getEncryptionKey }: KeySource,
  ownerId: string,
  purpose: string,
  text: string,
): string {
  const key = Buffer.from(hkdfSync('sha256', getEncryptionKey(), ownerId, purpose, HASH_KEY_LENGTH));
  return createHmac('sha256', key).update(text).digest('hex');
}
