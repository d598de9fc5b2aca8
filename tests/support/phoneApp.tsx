// ─── phoneApp ────────────────────────────────────────────────────────────────
// Renders the whole app under jest-expo, offline, from a cached workspace.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildMessage } from '@domain/messages/message';
import { SessionController } from '@/services/auth/sessionController';
import { writeStoredSession } from '@/services/auth/storedSession';
import { connectivityStore } from '@/services/common/connectivity';
import { UserStorage } from '@/services/common/userStorage';
import { createDevelopmentServices } from '@dev/developmentServices';
import { createStackAddress } from '@dev/stackAddresses';
import { App } from '../../App';
import { createOutgoingMessage } from './memoryMessageServer';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `halyard://${path}`,
}));

const member = {
  id: 'u1',
  userId: 'u1',
  workspaceId: 'w1',
  role: 'admin',
  status: 'active',
  displayName: 'Ana Lee',
  email: 'ana@example.com',
  avatarUrl: null,
  joinedAt: 1,
  updatedAt: 1,
};

const CACHED_VALUES = {
  'account:user': { ...member, emailVerified: false, totpEnabled: false, workspaceIds: ['w1'], deletedAt: null },
  'w1:workspace': {
    id: 'w1',
    name: 'Northwind',
    plan: 'free',
    ssoConfig: null,
    storageQuotaBytes: 10e9,
    membersCanCreateChannels: false,
  },
  'w1:usage': { id: 'current', storageUsedBytes: 0, aiCredits: 0, transcriptionSeconds: 0 },
  'w1:ownMember': member,
  'w1:publicSummaries': [
    {
      id: 'c1',
      workspaceId: 'w1',
      type: 'channel',
      name: 'launch',
      topic: '',
      isPublic: true,
      memberIds: [],
      memberCount: 1,
      creatorId: 'u1',
      createdAt: 1,
      archivedAt: null,
      lastMessage: null,
      lastMessageAt: null,
      lastEditedAt: null,
    },
  ],
  'w1:privateSummaries': [],
  'w1:conversationMemberships': [{ id: 'c1', joinedAt: 1 }],
  'w1:readStates': [],
  'w1:messages:c1': {
    cursor: 1,
    timelines: [{ parentId: null, older: null, messages: [buildMessage(createOutgoingMessage('m1'), 1)] }],
  },
};

/** Opens `path` as a deep link. The cache has workspace `w1`, channel `c1` and message `m1`, or `cachedValues`. */
export async function renderPhoneApp(path: string, isSignedIn = true, cachedValues = {}) {
  await AsyncStorage.clear();
  if (isSignedIn) {
    await writeStoredSession({ userId: 'u1', sessionId: 's1', workspaceIds: ['w1'], selectedWorkspaceId: 'w1' });
    for (const [key, value] of Object.entries({ ...CACHED_VALUES, ...cachedValues }))
      await new UserStorage('u1').writeCache(key, value);
  }
  return startApp(path);
}

/** Ends the running app, and opens `path` offline with what it has stored. */
export function restartPhoneApp(path: string) {
  screen.unmount();
  sessionController.store.getState().session?.dispose();
  return startApp(path);
}

let sessionController: SessionController;

async function startApp(path: string) {
  connectivityStore.setState({ isOnline: false });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`halyard://${path}`);
  const crashReporter = { reportError: jest.fn(), setUserId: jest.fn() };
  const services = { ...developmentServices, crashReporter };
  sessionController = new SessionController(services);
  await sessionController.restoreSession();
  render(<App services={{ ...services, sessionController }} />);
  return { crashReporter, session: sessionController.store.getState().session };
}

const developmentServices = createDevelopmentServices(createStackAddress('127.0.0.1', 8200));
