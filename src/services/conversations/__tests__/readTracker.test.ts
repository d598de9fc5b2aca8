import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { MemoryMessageServer, TEST_CONVERSATION } from '../../../../tests/support/memoryMessageServer';
import { READER_ID, SimulatedTimelineScreen, VIEWPORT_HEIGHT } from '../../../../tests/support/simulatedTimelineScreen';
import { UserStorage } from '../../common/userStorage';
import { HistoryRegistry } from '../../messages/historyRegistry';
import { MAX_WINDOW_SIZE } from '../../messages/messageTimeline';

jest.useFakeTimers();

/** One reader's device, and the model of which messages their read position may pass. */
class ReaderModel {
  server = new MemoryMessageServer();
  passableIds = new Set();

  async startApp(readMessageCount) {
    jest.clearAllTimers();
    await AsyncStorage.clear();
    this.server.addMessages(readMessageCount);
    this.readPosition = this.server.time;
    this.allowAllMessages();
    await this.restartApp();
    return this;
  }

  allowMessages = (ids) => ids.forEach((id) => this.passableIds.add(id));
  allowAllMessages = () => this.allowMessages(this.server.messages.map(({ id }) => id));
  listCountedMessages = () =>
    this.server.messages.filter(({ authorId, deletedAt }) => authorId !== READER_ID && !deletedAt);
  listUnreadIds = () =>
    this.listCountedMessages()
      .filter(({ createdAt }) => createdAt > this.readPosition)
      .map(({ id }) => id);
  listSkippedIds = () =>
    this.listCountedMessages()
      .filter(({ id, createdAt }) => createdAt <= this.readPosition && !this.passableIds.has(id))
      .map(({ id }) => id);

  restartApp(options) {
    return this.reopenConversation({ ...options, isRestart: true });
  }

  async reopenConversation({ missedCount = 0, messageId, cachedPosition = this.readPosition, isRestart } = {}) {
    this.screen?.closeTimeline();
    await jest.advanceTimersByTimeAsync(1000);
    this.server.addMessages(missedCount);
    if (isRestart) {
      this.histories?.dispose();
      this.histories = new HistoryRegistry(() => this.server.reader, new UserStorage(READER_ID));
    }
    const history = this.histories.getHistory(TEST_CONVERSATION);
    const savePosition = (position) => (this.readPosition = Math.max(this.readPosition, position));
    const readState = { readPosition: cachedPosition, isSynchronized: !isRestart };
    this.screen = new SimulatedTimelineScreen(history, readState, savePosition, this.allowMessages);
    await history.restoration;
    await this.screen.openTimeline(messageId);
    await this.waitForScreenUpdate();
  }

  async waitForScreenUpdate() {
    await this.screen.renderFrames();
    if (!this.server.isReachable) return;
    this.screen.tracker.setStoredState({ readPosition: this.readPosition, isSynchronized: true });
    await this.screen.renderFrames();
  }

  async receiveMessages(count) {
    this.server.addMessages(count);
    await this.waitForScreenUpdate();
  }

  async setReachable(isReachable) {
    this.server.isReachable = isReachable;
    if (isReachable) this.histories.resumeRequests();
    await this.waitForScreenUpdate();
  }

  async jumpToLatest() {
    if (await this.screen.timeline.moveToTarget({ type: 'newest' })) return;
    const lastPosition = this.screen.timeline.store.getState().messages.at(-1).createdAt;
    this.allowMessages(this.server.messages.filter(({ createdAt }) => createdAt <= lastPosition).map(({ id }) => id));
    this.screen.tracker.markRead();
  }

  markUnread(messageId) {
    const message = this.server.messages.find(({ id }) => id === messageId);
    if (!message || !this.server.isReachable) return;
    this.readPosition = Math.min(this.readPosition, message.createdAt - 1);
    for (const id of this.listUnreadIds()) this.passableIds.delete(id);
    this.screen.tracker.markUnread(this.readPosition);
  }

  /** The list shows `messageId` under the divider, and the newest message is still unread. */
  expectDividerAt(messageId) {
    const { dividerPosition } = this.screen.tracker.store.getState();
    expect(this.listCountedMessages().find(({ createdAt }) => createdAt > (dividerPosition ?? Infinity))?.id).toBe(
      messageId,
    );
    expect(this.screen.listVisibleIds()).toContain(messageId);
    expect(this.listUnreadIds()).toContain(this.server.messages.at(-1).id);
    expect(this.listSkippedIds()).toEqual([]);
  }
}

const getRecentIndex = ({ server }, value) => Math.max(0, server.messages.length - 1 - value);

const OPERATIONS = {
  arrival: (model, value) => model.server.addMessages(1 + (value % 3)),
  burst: (model, value) => model.server.addMessages(value),
  edit: (model, value) =>
    model.server.updateMessage(getRecentIndex(model, value % 12), { text: 'line\n'.repeat(value % 40) }),
  deletion: (model, value) =>
    model.server.updateMessage(getRecentIndex(model, value), { text: '', deletedAt: model.server.time }),
  ownMessageFromOtherDevice: (model) => model.server.addMessages(1, { authorId: READER_ID }),
  readOnOtherDevice: (model) => {
    model.allowAllMessages();
    model.readPosition = model.server.messages.at(-1).createdAt;
  },
  scrollDown: (model, value) => model.screen.scrollBy(value * 15),
  scrollUp: (model, value) => model.screen.scrollBy(-value * 15),
  wait: (_model, value) => jest.advanceTimersByTimeAsync(value * 500),
  toggleVisibility: (model) => (model.screen.isVisible = !model.screen.isVisible),
  jumpToMessage: (model, value) =>
    model.screen.timeline.jumpToMessage(`m${getRecentIndex(model, value)}`).catch(() => undefined),
  jumpToLatest: (model) => model.jumpToLatest(),
  markUnread: (model) => model.markUnread(model.screen.listVisibleIds()[0]),
  reopen: (model, value) => model.reopenConversation({ missedCount: value }),
  openLink: (model, value) =>
    model.reopenConversation({ missedCount: value, messageId: `m${model.server.messages.length - 1 + value}` }),
  restart: (model, value) =>
    model.restartApp({ missedCount: value, cachedPosition: model.readPosition - (value % 2) * 100_000 }),
  outage: (model) => model.setReachable(false),
  reconnection: (model) => model.setReachable(true),
  listenerError: (model) => model.server.failListeners(new Error('Injected listener error')),
};

test('after any operations the read position has passed only messages that were shown, scrolled over or marked read', async () => {
  const operation = fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(120));
  await fc.assert(
    fc.asyncProperty(fc.array(operation, { maxLength: 40, size: 'max' }), async (operations) => {
      const model = await new ReaderModel().startApp(60);
      for (const [name, value] of operations) {
        await OPERATIONS[name](model, value);
        await model.waitForScreenUpdate();
        expect(model.listSkippedIds()).toEqual([]);
      }

      // After any sequence of actions, the conversation opens at the first unread message, and scrolling reads all the
      // others.
      await model.setReachable(true);
      const [firstUnreadId = model.server.messages.at(-1).id] = model.listUnreadIds();
      await model.restartApp();
      expect(model.screen.listVisibleIds()).toContain(firstUnreadId);
      for (let scrollCount = 0; scrollCount < 200 && model.listUnreadIds().length > 0; scrollCount += 1) {
        model.screen.scrollBy(5 * VIEWPORT_HEIGHT);
        await model.screen.renderFrames();
      }
      expect([model.listUnreadIds(), model.listSkippedIds()]).toEqual([[], []]);
    }),
    { seed: 2027, numRuns: 60 },
  );
});

describe.each([25, 200])('the list stands at the first of %i messages that arrive', (missedCount) => {
  test.each([
    ['at once', (model) => model.receiveMessages(missedCount)],
    ['while the conversation is closed', (model) => model.reopenConversation({ missedCount })],
    ['while the app is closed', (model) => model.restartApp({ missedCount })],
    [
      'during an outage',
      async (model) => {
        await model.setReachable(false);
        await model.receiveMessages(missedCount);
        await model.setReachable(true);
      },
    ],
  ])('%s', async (_description, deliverMessages) => {
    const model = await new ReaderModel().startApp(60);
    await deliverMessages(model);
    model.expectDividerAt('m60');
  });
});

test('a message marked unread stays the first unread one when more arrive', async () => {
  const model = await new ReaderModel().startApp(60);
  model.markUnread('m58');
  await model.receiveMessages(1);
  await model.reopenConversation({ missedCount: 25 });
  model.expectDividerAt('m58');
});

test('messages that arrive one at a time at the end are read, also when the window drops its oldest', async () => {
  const model = await new ReaderModel().startApp(60);
  for (let index = 0; index < MAX_WINDOW_SIZE; index += 1) await model.receiveMessages(1);
  expect(model.listUnreadIds()).toEqual([]);
});

test('a link to the newest message leaves the earlier ones unread', async () => {
  const model = await new ReaderModel().startApp(60);
  await model.reopenConversation({ missedCount: 40, messageId: 'm99' });
  expect(model.screen.listVisibleIds()).toContain('m99');
  expect(model.listUnreadIds()).toHaveLength(40);
});
