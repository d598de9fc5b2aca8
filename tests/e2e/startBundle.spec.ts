import { measureStartScriptKb } from '../support/startScript';
import { expect, test } from '../support/fixtures';

test('the start script includes no library that the first screen does not need', async () => {
  // The smallest such library, Paper, would exceed the limit.
  expect(await measureStartScriptKb()).toBeLessThan(530);
});
