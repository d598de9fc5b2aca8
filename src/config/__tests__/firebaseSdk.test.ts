import * as firebaseExports from '../firebaseExports';
import * as browserSdk from '../firebaseSdk.web';

test('the browser’s SDK forwards every function, and only once it has loaded', async () => {
  const functionNames = Object.keys(firebaseExports).filter((name) => !name.endsWith('Persistence'));
  expect(Object.keys(browserSdk)).toEqual(expect.arrayContaining(functionNames));

  expect(() => browserSdk.limit(3)).toThrow('has not loaded');
  expect(await browserSdk.withFirebaseSdk(() => browserSdk.limit(3))).toEqual(firebaseExports.limit(3));
  expect(() => browserSdk.limit(3)).not.toThrow();
});
