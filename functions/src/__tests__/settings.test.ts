import { readSettings, SECRET_NAME } from '../settings';

const environment = { S3_BUCKET_URL: 'https://files.example.com/halyard', S3_REGION: 'us-east-1' };
const secrets = { S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'key' };

test('settings combine the environment and the secret', () => {
  expect(readSettings('objectStore', { ...environment, [SECRET_NAME]: JSON.stringify(secrets) })).toEqual({
    ...environment,
    ...secrets,
  });
});

test('the error names every missing or invalid value', () => {
  expect(() => readSettings('objectStore', { ...environment, S3_BUCKET_URL: 'files' })).toThrow(
    'S3_BUCKET_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY',
  );
  expect(() => readSettings('objectStore', { [SECRET_NAME]: '{' })).toThrow(SECRET_NAME);
});

test('blank values are unset, and whitespace around values and list items is ignored', () => {
  const secret = 's'.repeat(16);
  expect(
    readSettings('iceServers', {
      STUN_URL: '',
      TURN_URLS: 'turn:a.example.com, turns:b.example.com,',
      [SECRET_NAME]: JSON.stringify({ TURN_SECRET: `${secret}\n` }),
    }),
  ).toEqual({ TURN_URLS: ['turn:a.example.com', 'turns:b.example.com'], TURN_SECRET: secret });
});

test('the encryption key comes only from its own secret', () => {
  const [ownKey, sharedKey] = ['a'.repeat(64), 'b'.repeat(64)];
  const sharedSecret = { [SECRET_NAME]: JSON.stringify({ ENCRYPTION_KEY: sharedKey }) };
  expect(readSettings('encryption', { ...sharedSecret, ENCRYPTION_KEY: `${ownKey}\n` })).toEqual({
    ENCRYPTION_KEY: ownKey,
  });
  expect(() => readSettings('encryption', sharedSecret)).toThrow('ENCRYPTION_KEY');
});
