// ─── pushService ─────────────────────────────────────────────────────────────
// The interface to the device's push notifications.

import type { CallTarget, PushAddress, PushMessage } from '@domain/notifications/push';
import type { Unsubscribe } from '../common/collections';

export interface PushRegistration {
  /** `prompt` can still be requested; `denied` can be changed only in the system's or browser's settings. */
  permission: 'granted' | 'prompt' | 'denied' | 'unsupported';
  /** Null without permission, and in a browser whose server has no VAPID key. */
  address: PushAddress | null;
}

export type PushListener = (message: PushMessage) => void;

export interface RegistrationOptions {
  isUserInitiated: boolean;
  /** Resolves to the key that a browser subscribes with. */
  loadVapidKey: () => Promise<string | null>;
}

/** `isAnswer`: the user pressed a call's Answer button. */
export type OpenedPush = PushMessage & { isAnswer?: boolean };

export interface PushService {
  /** A phone requests permission at the first call. A browser requests it only when `isUserInitiated`. */
  register: (options: RegistrationOptions) => Promise<PushRegistration>;
  /** Invalidates the device's token. */
  unregister: () => Promise<void>;
  /** Removes the app's pushes from the system's notification list. */
  dismissAll: () => Promise<void>;
  /** Removes those of the given push groups. */
  dismissGroups: (groupIds: string[]) => Promise<void>;
  setBadgeCount: (count: number) => Promise<unknown>;
  /** A push that arrives in the foreground, which the system does not show. */
  onNotification: (listener: PushListener) => Unsubscribe;
  /** A tap on a push, including the tap that started the app. */
  onOpen: (listener: (push: OpenedPush) => void) => Unsubscribe;
  /** Present where the system can replace a token while the app runs. */
  onTokenChange?: (listener: () => void) => Unsubscribe;
  /** Receives a call's Decline button, which can be pressed while no component is mounted. Call it at module load. */
  setDeclineHandler?: (declineCall: (target: CallTarget) => Promise<void>) => void;
  /** Present on a computer: input from the user. */
  onDesktopActivity?: (listener: () => void) => Unsubscribe;
}
