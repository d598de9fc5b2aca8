// ─── formatDevice ────────────────────────────────────────────────────────────
// The name of a signed-in device as users see it.

import { t } from 'i18next';
import type { DeviceDescription } from '@domain/auth/sessionGrants';

export function formatDevice({ name, platform }: DeviceDescription): string {
  return platform === 'web' ? t('security.devices.browser', { name }) : name;
}
