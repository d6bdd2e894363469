import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  bytesToUtf8,
  hexToBytes,
  managedNonce,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import { withErrorCode } from './errors';

const SECRET_NAME = 'doorCodeKey';
const SECRET_PATTERN = /^([0-9a-f]{16}):([0-9a-f]{64})$/;

/** @typedef {{id: string, bytes: Uint8Array}} DoorCodeKey */

const createCipher = key => managedNonce(xchacha20poly1305)(key.bytes);

/** @returns {Promise<DoorCodeKey | null>} Null when absent or malformed. */
export async function readDoorCodeKey(secureStore) {
  const secret = await withErrorCode(
    'keychain_failed',
    secureStore.getSecret(SECRET_NAME),
  );
  const match = SECRET_PATTERN.exec(secret);
  return match && { id: match[1], bytes: hexToBytes(match[2]) };
}

/** @returns {Promise<DoorCodeKey>} */
export async function createDoorCodeKey(secureStore) {
  const key = { id: bytesToHex(randomBytes(8)), bytes: randomBytes(32) };
  await withErrorCode(
    'keychain_failed',
    secureStore.setSecret(SECRET_NAME, `${key.id}:${bytesToHex(key.bytes)}`),
  );
  return key;
}

export function removeDoorCodeKey(secureStore) {
  return secureStore.removeSecret(SECRET_NAME);
}

/** Replaces `doorCodes` with `doorCodeLabels` and `encryptedDoorCodes`. */
export function encryptDoorCodes({ doorCodes, ...hospital }, key) {
  return {
    ...hospital,
    doorCodeLabels: doorCodes.map(doorCode => doorCode.label),
    encryptedDoorCodes:
      doorCodes.length === 0
        ? null
        : bytesToHex(
            createCipher(key).encrypt(utf8ToBytes(JSON.stringify(doorCodes))),
          ),
  };
}

/** Returns `[{label, code}]`. Throws on a wrong key or altered ciphertext. */
export function decryptDoorCodes(encryptedDoorCodes, key) {
  const bytes = createCipher(key).decrypt(hexToBytes(encryptedDoorCodes));
  return JSON.parse(bytesToUtf8(bytes));
}
