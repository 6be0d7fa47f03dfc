import { compactDecrypt, CompactEncrypt } from 'jose';

/** Encrypts a provider's token for storage, as a JWE with AES-256-GCM. */
export function encryptToken(token, key) {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(key);
}

export async function decryptToken(encryptedToken, key) {
  const { plaintext } = await compactDecrypt(encryptedToken, key);
  return Buffer.from(plaintext).toString();
}
