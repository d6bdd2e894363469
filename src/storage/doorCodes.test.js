import { decryptDoorCodes, encryptDoorCodes } from './doorCodes';

const createKey = fillByte => ({ bytes: new Uint8Array(32).fill(fillByte) });

const encrypt = (doorCodes, key) =>
  encryptDoorCodes({ doorCodes }, key).encryptedDoorCodes;

test.each(['0042#', '*1 2 3*', '100%41', 'côté → 🚑'])(
  'decrypts the code %s unchanged',
  code => {
    const doorCodes = [{ label: 'Bay', code }];

    const ciphertext = encrypt(doorCodes, createKey(1));

    expect(decryptDoorCodes(ciphertext, createKey(1))).toEqual(doorCodes);
  },
);

test('throws with a different key', () => {
  const ciphertext = encrypt([{ label: 'Bay', code: '0042#' }], createKey(1));

  expect(() => decryptDoorCodes(ciphertext, createKey(2))).toThrow();
});
