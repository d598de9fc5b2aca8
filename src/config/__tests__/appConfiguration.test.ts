import { readAppConfiguration } from '../appConfiguration';

const variables = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'halyard',
  EXPO_PUBLIC_WEB_URL: 'https://chat.example.com',
};

afterEach(() => jest.restoreAllMocks());

test('a blank optional variable is unset', () => {
  jest.replaceProperty(process, 'env', { ...variables, EXPO_PUBLIC_SENTRY_DSN: ' ' });
  expect(readAppConfiguration()).toEqual(variables);
});

test('every missing or invalid variable is named', () => {
  jest.replaceProperty(process, 'env', { EXPO_PUBLIC_FIREBASE_API_KEY: 'key', EXPO_PUBLIC_WEB_URL: 'localhost:8080' });
  expect(readAppConfiguration()).toEqual({ invalidNames: ['EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'EXPO_PUBLIC_WEB_URL'] });
});
