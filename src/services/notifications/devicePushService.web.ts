// ─── devicePushService.web ──────────────────────────────────────────────────
// The PushService of a browser: a Web Push subscription, whose pushes the service worker receives.

import { fromByteArray } from 'base64-js';
import { pushAddressSchema, type PushMessage } from '@domain/notifications/push';
import { getPushGroupId } from '@domain/notifications/pushGroups';
import type { Unsubscribe } from '../common/collections';
import type { OpenedPush, PushRegistration, PushService } from './pushService';
import type { WorkerEvent } from './workerEvents';

const INPUT_EVENT_NAMES = ['keydown', 'pointerdown', 'pointermove', 'wheel'];

/** Safari on iOS has `PushManager` only in an installed app. */
function getPermission(): PushRegistration['permission'] {
  if (!('serviceWorker' in navigator && 'PushManager' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'prompt' : Notification.permission;
}

async function findRegistration(): Promise<ServiceWorkerRegistration | undefined> {
  return getPermission() === 'unsupported' ? undefined : navigator.serviceWorker.getRegistration();
}

function hasKey({ options: { applicationServerKey } }: PushSubscription, vapidKey: string): boolean {
  const base64 = fromByteArray(new Uint8Array(applicationServerKey ?? new ArrayBuffer(0)));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '') === vapidKey;
}

const register: PushService['register'] = async ({ isUserInitiated, loadVapidKey }) => {
  if (isUserInitiated && getPermission() === 'prompt') await Notification.requestPermission();
  const permission = getPermission();
  const applicationServerKey = permission === 'granted' ? await loadVapidKey() : null;
  if (applicationServerKey === null) return { permission, address: null };
  const { pushManager } = await navigator.serviceWorker.ready;
  const previousSubscription = await pushManager.getSubscription();
  if (previousSubscription && !hasKey(previousSubscription, applicationServerKey))
    await previousSubscription.unsubscribe();
  const { endpoint, keys } = (await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey })).toJSON();
  return { permission, address: pushAddressSchema.parse({ platform: 'web', token: endpoint, keys }) };
};

async function closeNotifications(isSelected: (message: PushMessage) => boolean): Promise<void> {
  for (const notification of (await (await findRegistration())?.getNotifications()) ?? [])
    if (isSelected(notification.data as PushMessage)) notification.close();
}

function subscribeToWorker(listener: (event: WorkerEvent) => void): Unsubscribe {
  const abortController = new AbortController();
  navigator.serviceWorker?.addEventListener('message', ({ data }) => listener(data as WorkerEvent), abortController);
  return () => abortController.abort();
}

function subscribeToInput(listener: () => void): Unsubscribe {
  const abortController = new AbortController();
  const options = { capture: true, passive: true, signal: abortController.signal };
  for (const name of INPUT_EVENT_NAMES) window.addEventListener(name, () => document.hasFocus() && listener(), options);
  return () => abortController.abort();
}

export function createDevicePushService(): PushService {
  // A click can arrive while the tab is still starting.
  let pendingClick: OpenedPush | null = null;
  subscribeToWorker(({ type, message }) => {
    if (type === 'open' || type === 'answer') pendingClick = { ...message, isAnswer: type === 'answer' };
  });
  return {
    register,
    unregister: async () =>
      void (await (await (await findRegistration())?.pushManager.getSubscription())?.unsubscribe()),
    dismissAll: () => closeNotifications(() => true),
    dismissGroups: (groupIds) => closeNotifications(({ target }) => groupIds.includes(getPushGroupId(target))),
    setBadgeCount: async (count) => navigator.setAppBadge?.(count),
    onNotification: (listener) => subscribeToWorker(({ type, message }) => type === 'received' && listener(message)),
    onOpen: (listener) => {
      const deliverClick = (): void => {
        if (pendingClick) listener(pendingClick);
        pendingClick = null;
      };
      deliverClick();
      return subscribeToWorker(deliverClick);
    },
    setDeclineHandler: (declineCall) =>
      void subscribeToWorker(({ type, message: { target } }) => {
        if (type === 'decline' && target.kind === 'call') void declineCall(target);
      }),
    onDesktopActivity: matchMedia('(pointer: fine)').matches ? subscribeToInput : undefined,
  };
}
