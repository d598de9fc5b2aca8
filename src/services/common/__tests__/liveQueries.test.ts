import { LiveQueryRegistry } from '../liveQueries';
import { UNUSED_RESULT_LIFETIME_MS } from '../liveResultStore';
import { UserStorage } from '../userStorage';

jest.useFakeTimers();

async function retainSource(registry, key) {
  const subscribe = jest.fn(() => jest.fn());
  const source = { key, isPersistent: false, subscribe };
  const releaseSource = registry.retainSource(source);
  await jest.advanceTimersByTimeAsync(0);
  return { source, releaseSource, emitData: (data) => subscribe.mock.lastCall[1].onData(data) };
}

let registry;
beforeEach(() => {
  registry = new LiveQueryRegistry({}, new UserStorage('u1'));
});

test('the snapshots of one task notify a reader once, and equal parts keep their identity', async () => {
  const [first, second] = [await retainSource(registry, ['w1', 'a']), await retainSource(registry, ['w1', 'b'])];
  const listener = jest.fn();
  registry.results.subscribe(listener);
  first.emitData([{ id: 1 }]);
  const [item] = registry.results.getResult(['w1', 'a']).data;
  first.emitData([{ id: 1 }, { id: 2 }]);
  second.emitData([]);
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(registry.results.getResult(['w1', 'a']).data[0]).toBe(item);
});

test('a result outlives its listener for a limited time, unless the source is retained again', async () => {
  const [unused, reused] = [await retainSource(registry, ['w1', 'a']), await retainSource(registry, ['w1', 'b'])];
  for (const { emitData, releaseSource } of [unused, reused]) {
    emitData('text');
    releaseSource();
  }
  await jest.advanceTimersByTimeAsync(UNUSED_RESULT_LIFETIME_MS / 2);
  expect(registry.results.getResult(unused.source.key)).toEqual({ data: 'text' });
  registry.retainSource(reused.source);
  await jest.advanceTimersByTimeAsync(UNUSED_RESULT_LIFETIME_MS);
  expect(registry.results.listKeys()).toEqual([reused.source.key]);
});

test('losing a workspace removes its results, and no others', async () => {
  for (const workspaceId of ['w1', 'w10']) (await retainSource(registry, [workspaceId, 'a'])).emitData('text');
  registry.clearWorkspace('w1');
  expect(registry.results.listKeys()).toEqual([['w10', 'a']]);
});
