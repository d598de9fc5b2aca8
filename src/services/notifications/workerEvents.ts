// ─── workerEvents ───────────────────────────────────────────────────────────
// The events that the service worker posts to a tab.

import type { PushMessage } from '@domain/notifications/push';

export interface WorkerEvent {
  /** `received`: a push arrived while the tab had the focus. The others are clicks on a notification. */
  type: 'received' | 'open' | 'answer' | 'decline';
  message: PushMessage;
}
