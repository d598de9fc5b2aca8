// ─── devicePushService ───────────────────────────────────────────────────────
// The PushService of a browser: the Notification API, while the app is open in a tab.

import { attempt } from 'es-toolkit';
import type { PushMessage } from '@domain/notifications/push';
import { createPushEmitter } from './pushEmitter';
import type { PushRegistration, PushService } from './pushService';

function getPermission(): PushRegistration['permission'] {
  // Chrome on Android defines `Notification`, but its constructor throws.
  if (!('Notification' in window) || /Android.*Chrome/.test(navigator.userAgent)) return 'unsupported';
  return Notification.permission === 'default' ? 'prompt' : Notification.permission;
}

export function createDevicePushService(): PushService {
  const foregroundPushes = createPushEmitter();
  const openedPushes = createPushEmitter();
  const shownNotifications = new Set<Notification>();

  const showNotification = (message: PushMessage): void => {
    // The tag merges the copies that several tabs show.
    const notification = new Notification(message.title, { body: message.body, tag: message.id });
    shownNotifications.add(notification);
    notification.addEventListener('close', () => shownNotifications.delete(notification));
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      openedPushes.emit(message);
    });
  };

  return {
    register: async (options) => {
      if (options?.isUserInitiated && getPermission() === 'prompt') await Notification.requestPermission();
      return { permission: getPermission(), address: null };
    },
    unregister: () => Promise.resolve(),
    dismissAll: () => Promise.resolve(shownNotifications.forEach((notification) => notification.close())),
    onNotification: foregroundPushes.subscribe,
    onOpen: openedPushes.subscribe,
    deliverLocally: (message) => {
      if (!document.hasFocus() && getPermission() === 'granted') attempt(() => showNotification(message));
      else foregroundPushes.emit(message);
    },
  };
}
