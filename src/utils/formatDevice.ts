// ─── formatDevice ────────────────────────────────────────────────────────────
// Formats the name of a signed-in device for display.

import { t } from 'i18next';
import type { DeviceDescription } from '@domain/auth/sessionGrants';

export function formatDevice({ name, platform }: DeviceDescription): string {
  return platform === 'web' ? t('security.devices.browser', { name }) : name;
}
