// ─── storedSession ───────────────────────────────────────────────────────────
// The signed-in user and their workspaces, stored so that the app starts without waiting for Auth.

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from '@domain/common/zod';
import { parseStoredJson, STORAGE_PREFIX } from '../common/userStorage';

const SESSION_KEY = `${STORAGE_PREFIX}session`;

const storedSessionSchema = z.object({
  userId: z.string(),
  sessionId: z.string(),
  workspaceIds: z.array(z.string()).nullable(),
  selectedWorkspaceId: z.string().nullable(),
});

export type StoredSession = z.output<typeof storedSessionSchema>;

export async function readStoredSession(): Promise<StoredSession | undefined> {
  return storedSessionSchema.safeParse(parseStoredJson(await AsyncStorage.getItem(SESSION_KEY))).data;
}

export function writeStoredSession(session: StoredSession | null): Promise<void> {
  return session ? AsyncStorage.setItem(SESSION_KEY, JSON.stringify(session)) : AsyncStorage.removeItem(SESSION_KEY);
}
