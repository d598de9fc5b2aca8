// ─── notificationHandlers ───────────────────────────────────────────────────
// The callables of notifications.

import type { CallableHandler } from '../common/callable';
import { registerPushToken } from './pushTokens';
import { dismissReadPushes } from './unreadPushes';

const getNotificationSetup: CallableHandler<'getNotificationSetup'> = (_request, { mailSender, webPushSender }) =>
  Promise.resolve({ vapidPublicKey: webPushSender.getPublicKey(), isMailConfigured: mailSender.isConfigured() });

export const notificationHandlers = { dismissReadPushes, getNotificationSetup, registerPushToken };
