import { openAuthSessionAsync } from 'expo-web-browser';
import { obtainSsoProof } from '../obtainSsoProof';

jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), randomUUID: () => 'uuid' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

function obtainProof(sessionResult) {
  openAuthSessionAsync.mockResolvedValue(sessionResult);
  return obtainSsoProof(async () => ({ authorizationUrl: 'https://provider.test/auth' }), jest.fn());
}

test('a phone reads the code from the return link of the authentication session', async () => {
  expect(await obtainProof({ type: 'success', url: 'halyard://sso-return?code=c1' })).toMatchObject({ code: 'c1' });
  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://provider.test/auth', 'halyard://sso-return');
});

test.each([
  [{ type: 'cancel' }, 'sso-cancelled'],
  [{ type: 'success', url: 'halyard://sso-return?error=sso-expired' }, 'sso-expired'],
])('the result %j rejects with %s', async (sessionResult, code) => {
  await expect(obtainProof(sessionResult)).rejects.toMatchObject({ code });
});
