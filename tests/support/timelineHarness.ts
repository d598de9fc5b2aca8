// Opens a conversation's timeline over the in-memory message server, on fake timers.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { UserStorage } from '@/services/common/userStorage';
import { HistoryRegistry } from '@/services/messages/historyRegistry';
import { MemoryMessageServer, TEST_CONVERSATION } from './memoryMessageServer';

export function createServer(messageCount) {
  const server = new MemoryMessageServer();
  server.addMessages(messageCount);
  return server;
}

export const createRegistry = (server) => new HistoryRegistry(() => server.reader, new UserStorage('u1'));
export const readAllStorage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

export async function openTimeline(server, target = { type: 'newest' }) {
  const history = createRegistry(server).getHistory(TEST_CONVERSATION);
  const releaseListener = history.retainListener();
  await history.restoration;
  const timeline = history.getTimeline(null);
  timeline.retainView();
  await timeline.moveToTarget(target, server.time);
  await jest.runAllTimersAsync();
  const closeTimeline = async () => {
    releaseListener();
    await jest.runAllTimersAsync();
  };
  return {
    history,
    timeline,
    closeTimeline,
    releaseListener,
    getState: timeline.store.getState,
    listIds: () => timeline.store.getState().messages.map(({ id }) => id),
  };
}
