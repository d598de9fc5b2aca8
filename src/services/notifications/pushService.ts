// ─── pushService ─────────────────────────────────────────────────────────────
// The interface to the device's push notifications.

import type { PushAddress, PushMessage } from '@domain/notifications/push';
import type { Unsubscribe } from '../common/collections';

export interface PushRegistration {
  /** `prompt` can still be requested; `denied` can be changed only in the system's or browser's settings. */
  permission: 'granted' | 'prompt' | 'denied' | 'unsupported';
  /** Null without permission, and on a device that no gateway can reach. */
  address: PushAddress | null;
}

export type PushListener = (message: PushMessage) => void;

export interface PushService {
  /** A phone asks for permission at the first call. A browser asks only when `isUserInitiated`. */
  register: (options?: { isUserInitiated: boolean }) => Promise<PushRegistration>;
  /** Invalidates the device's token. */
  unregister: () => Promise<void>;
  /** Removes the app's pushes from the system's notification list. */
  dismissAll: () => Promise<void>;
  /** A push that arrives in the foreground, which the system does not show. */
  onNotification: (listener: PushListener) => Unsubscribe;
  /** A tap on a push, including the tap that started the app. */
  onOpen: (listener: PushListener) => Unsubscribe;
  /** Present where the system can replace a token while the app runs. */
  onTokenChange?: (listener: () => void) => Unsubscribe;
  /** Present where no gateway can reach the device. The app then derives pushes from its listeners. */
  deliverLocally?: PushListener;
}
