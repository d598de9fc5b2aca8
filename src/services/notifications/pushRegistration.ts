// ─── pushRegistration ────────────────────────────────────────────────────────
// Registers the device for the session's pushes, and unregisters it when nobody is signed in.

import type { AppServices } from '../appServices';
import type { SessionController } from '../auth/sessionController';
import { subscribeToReconnection } from '../common/connectivity';
import { callFunction } from '../common/requests';
import type { PushRegistration, PushService } from './pushService';

/** `unconfigured`: the device allows pushes, but the server cannot send to it. */
export type PushStatus = PushRegistration['permission'] | 'unconfigured';

export async function registerDevice(
  { firebase, pushService }: AppServices,
  isUserInitiated: boolean,
): Promise<PushStatus> {
  const { permission, address } = await pushService.register({
    isUserInitiated,
    loadVapidKey: async () => (await callFunction(firebase, 'getNotificationSetup', {})).vapidPublicKey,
  });
  if (!address) return permission === 'granted' ? 'unconfigured' : permission;
  const { isGatewayConfigured } = await callFunction(firebase, 'registerPushToken', address);
  return isGatewayConfigured ? 'granted' : 'unconfigured';
}

/** The server deletes a revoked session's token, but a sign-out without a connection revokes nothing. */
export function unregisterDeviceWhenSignedOut(pushService: PushService, { store }: SessionController): void {
  const unregisterDevice = (): void => {
    const { isRestored, session } = store.getState();
    // A failure is repeated at the next reconnection or start.
    if (isRestored && !session)
      void Promise.allSettled([pushService.unregister(), pushService.dismissAll(), pushService.setBadgeCount(0)]);
  };
  subscribeToReconnection(unregisterDevice);
  store.subscribe(unregisterDevice);
}
