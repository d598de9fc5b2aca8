// ─── formatKeyBinding ────────────────────────────────────────────────────────
// The names of a shortcut's keys on the user's system.

import { t } from 'i18next';
import { Platform } from 'react-native';

export function listKeyLabels(binding: string): string[] {
  const isApple = Platform.OS === 'web' && /Mac|iPhone|iPad/.test(navigator.platform);
  const keyLabels: Record<string, string> = {
    ...t('keyboard.keys', { returnObjects: true }),
    ...(isApple && t('keyboard.macKeys', { returnObjects: true })),
  };
  return binding.split('+').map((key) => keyLabels[key] ?? key.replace('Digit', ''));
}
