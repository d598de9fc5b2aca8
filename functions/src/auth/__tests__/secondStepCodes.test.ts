import { formatLoginQrText, parseLoginQrText } from '@domain/auth/loginCode';
import { secondStepCodeSchema } from '@domain/auth/twoStep';
import { decryptSecret, encryptSecret } from '../../common/secretEncryption';
import { findTotpTimeStep } from '../secondStepCodes';

/** "12345678901234567890", the SHA-1 secret of RFC 6238 appendix B, in Base32. */
const RFC_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

test.each([
  [59, '287 082'],
  [1111111109, '081804'],
  [1111111111, '050471'],
  [1234567890, '005924'],
  [2000000000, '279-037'],
  [20000000000, '353130'],
])('the RFC 6238 vector at %d s is %s', (timeSeconds, code) => {
  expect(findTotpTimeStep(RFC_SECRET, secondStepCodeSchema.parse(code), timeSeconds * 1000)).toBe(
    Math.floor(timeSeconds / 30),
  );
});

test('a code is valid for one step before and after its own', () => {
  const isValid = (stepOffset) =>
    findTotpTimeStep(RFC_SECRET, '005924', (1234567890 + stepOffset * 30) * 1000) !== null;
  expect([-2, -1, 0, 1, 2].filter(isValid)).toEqual([-1, 0, 1]);
});

test.each(['', '28708', '2870822', 'ABCDEF', '7K2MQ-X9D4'])('the second-step code %j is refused', (code) => {
  expect(secondStepCodeSchema.safeParse(code).success).toBe(false);
});

test('a secret decrypts only with its key and ownerId', () => {
  const keySource = { getEncryptionKey: () => Buffer.alloc(32, 1) };
  const encryptedSecret = encryptSecret(keySource, 'ana', RFC_SECRET);
  expect(decryptSecret(keySource, 'ana', encryptedSecret)).toBe(RFC_SECRET);
  expect(() => decryptSecret(keySource, 'bo', encryptedSecret)).toThrow();
  expect(() => decryptSecret({ getEncryptionKey: () => Buffer.alloc(32, 2) }, 'ana', encryptedSecret)).toThrow();
});

test('only the text of a login QR code is parsed', () => {
  const code = 'a'.repeat(32);
  expect(parseLoginQrText(formatLoginQrText(code))).toBe(code);
  for (const text of [code, 'https://example.com', formatLoginQrText('short')]) {
    expect(() => parseLoginQrText(text)).toThrow(expect.objectContaining({ code: 'login-code-unrecognized' }));
  }
});
