// ─── appearanceStore ─────────────────────────────────────────────────────────
// The colour mode and background of this device. They also apply while nobody is signed in.

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from '@domain/common/zod';
import { createStore } from 'zustand/vanilla';
import { DomainError } from '@domain/common/errors';
import { BACKGROUND_NAMES } from '@/theme/backgrounds';
import { COLOR_MODES } from '@/theme/palettes';
import { subscribeToExternalStorageChanges } from '../common/storageEvents';
import { parseStoredJson, STORAGE_PREFIX } from '../common/userStorage';

const APPEARANCE_KEY = `${STORAGE_PREFIX}appearance`;

const appearanceSchema = z.object({ colorMode: z.enum(COLOR_MODES), background: z.enum(BACKGROUND_NAMES) });

type AppearanceSettings = z.output<typeof appearanceSchema>;

export const appearanceStore = createStore<AppearanceSettings>(() => ({ colorMode: 'system', background: 'sky' }));

async function loadAppearance(): Promise<void> {
  const text = await AsyncStorage.getItem(APPEARANCE_KEY).catch(() => null);
  const settings = appearanceSchema.safeParse(parseStoredJson(text)).data;
  if (settings) appearanceStore.setState(settings);
}

/** Loads the stored settings, and follows the changes that other browser tabs make. */
export function restoreAppearance(): Promise<void> {
  subscribeToExternalStorageChanges((key) => key === APPEARANCE_KEY && void loadAppearance());
  return loadAppearance();
}

export async function saveAppearance(changes: Partial<AppearanceSettings>): Promise<void> {
  appearanceStore.setState(changes);
  await AsyncStorage.setItem(APPEARANCE_KEY, JSON.stringify(appearanceStore.getState())).catch((error: unknown) => {
    throw new DomainError('device-storage-full', `Cannot write key ${APPEARANCE_KEY}: ${String(error)}`);
  });
}
