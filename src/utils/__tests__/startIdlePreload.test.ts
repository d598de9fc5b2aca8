import { pendingPreloads, registerPreload } from '../lazyComponents';
import { startIdlePreload } from '../startIdlePreload.web';

jest.useFakeTimers();

test('a browser loads one module per idle period, and repeats a failed one when it comes online', async () => {
  const idleCallbacks = [];
  Object.assign(globalThis, {
    window: new EventTarget(),
    requestIdleCallback: (callback) => idleCallbacks.push(callback),
  });
  const loadedNames = [];
  const runIdlePeriod = async () => {
    await jest.runAllTimersAsync();
    idleCallbacks.splice(0).forEach((callback) => callback());
    await jest.runAllTimersAsync();
    return loadedNames.splice(0);
  };
  registerPreload(async () => {
    loadedNames.push('parent');
    registerPreload(async () => loadedNames.push('child'));
  });
  registerPreload(jest.fn(async () => loadedNames.push('retried')).mockRejectedValueOnce(new Error('offline')));

  const stopPreload = startIdlePreload();
  for (const expectedNames of [['parent'], [], ['child'], []]) expect(await runIdlePeriod()).toEqual(expectedNames);
  window.dispatchEvent(new Event('online'));
  expect(await runIdlePeriod()).toEqual(['retried']);
  expect(pendingPreloads.size).toBe(0);
  stopPreload();
});
