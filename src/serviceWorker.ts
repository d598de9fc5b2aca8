// ─── serviceWorker ──────────────────────────────────────────────────────────
// Entry of the service worker, which starts the app offline and shows pushes. `buildWebApp` bundles it.

/// <reference lib="webworker" />

import { delay } from 'es-toolkit';
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import type { PushMessage, PushRevision } from '@domain/notifications/push';
import { getPushTag } from '@domain/notifications/pushGroups';
import { getTargetPath } from '@domain/notifications/targetPath';
import { calls } from '@/i18n/en/calls';
import { notifications } from '@/i18n/en/notifications';
import type { WorkerEvent } from '@/services/notifications/workerEvents';

declare const self: ServiceWorkerGlobalScope;
declare const PRECACHE_ENTRIES: PrecacheEntry[];
/** Importing it would add zod to a script that the browser evaluates for every push. */
declare const RING_TIMEOUT_MS: number;

const ANSWER_ACTION = { action: 'answer', title: notifications.answer };
const DECLINE_ACTION = { action: 'decline', title: calls.decline };

/** The most recently focused first. */
function listTabs(): Promise<readonly WindowClient[]> {
  return self.clients.matchAll({ type: 'window', includeUncontrolled: true });
}

/** Closes the notification of `message`, unless another push has replaced it. */
async function closeNotification(message: PushMessage): Promise<void> {
  for (const notification of await self.registration.getNotifications({ tag: getPushTag(message) })) {
    const { id, target } = notification.data as PushMessage;
    if (id === message.id && target.kind === message.target.kind) notification.close();
  }
}

/** Safari revokes the subscription after three pushes without a notification, even while a tab has the focus. */
async function isNotificationRequired(): Promise<boolean> {
  const subscription = await self.registration.pushManager.getSubscription();
  return subscription !== null && new URL(subscription.endpoint).hostname.endsWith('.push.apple.com');
}

/** A browser must show something for each push, so a withdrawn notification loses its text instead of closing. */
async function handlePush(payload: PushMessage | PushRevision): Promise<void> {
  const isRevision = 'revised' in payload;
  const message = isRevision
    ? { ...payload.revised, ...(payload.content ?? { title: notifications.withdrawn, body: '' }) }
    : payload;
  const tabs = await listTabs();
  const focusedTab = tabs.find(({ focused }) => focused);
  if (!isRevision) focusedTab?.postMessage({ type: 'received', message } satisfies WorkerEvent);
  if (focusedTab && !(await isNotificationRequired())) return closeNotification(message);
  const isCall = message.target.kind === 'call';
  // The worker has no session, so only a tab can decline.
  const callActions = tabs.length > 0 ? [ANSWER_ACTION, DECLINE_ACTION] : [ANSWER_ACTION];
  const options = {
    body: message.body,
    data: message,
    icon: '/icon-192.png',
    tag: getPushTag(message),
    renotify: !isRevision,
    silent: isRevision || focusedTab !== undefined,
    requireInteraction: isCall,
    actions: isCall ? callActions : [],
  };
  await self.registration.showNotification(message.title, options);
  if (focusedTab) return closeNotification(message);
  if (isRevision) return;
  await self.navigator.setAppBadge?.(payload.badgeCount);
  if (!isCall) return;
  // No push follows when the call is answered on another device.
  await delay(RING_TIMEOUT_MS);
  await closeNotification(message);
}

async function handleClick({ notification, action }: NotificationEvent): Promise<void> {
  notification.close();
  const message = notification.data as PushMessage;
  const type = action === 'answer' || action === 'decline' ? action : 'open';
  const [tab] = await listTabs();
  tab?.postMessage({ type, message } satisfies WorkerEvent);
  if (type !== 'decline') await (tab ? tab.focus() : self.clients.openWindow(getTargetPath(message.target)));
}

precacheAndRoute(PRECACHE_ENTRIES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/\.well-known\//] }));
clientsClaim();

// A new version waits until the user accepts it, since open tabs load their lazy code from the current one's cache.
self.addEventListener('message', ({ data }) => data === 'activate' && void self.skipWaiting());
self.addEventListener(
  'push',
  (event) => event.data && event.waitUntil(handlePush(event.data.json() as PushMessage | PushRevision)),
);
self.addEventListener('notificationclick', (event) => event.waitUntil(handleClick(event)));
