import { measureStartScriptKb } from '../support/startScript';
import { expect, test } from '../support/fixtures';

test('the start script includes no library that the first screen does not need', async () => {
  // A little above the benchmark's target, so that a misplaced library fails this and a new feature does not.
  expect(await measureStartScriptKb()).toBeLessThan(515);
});
