// ─── startServices ───────────────────────────────────────────────────────────
// Starts the services that have the lifetime of the process. It runs before any component mounts.

import { onlineManager } from '@tanstack/react-query';
import type { AppServices } from './appServices';
import { restoreAppLock } from './auth/appLock';
import { restorePendingLink } from './auth/pendingLinkStore';
import { SessionController } from './auth/sessionController';
import { sendPendingRevocations } from './auth/sessionRevocations';
import { startConnectionRecovery } from './common/connectionRecovery';
import {
  connectivityStore,
  isClientOutdated,
  setCompatibilityError,
  startConnectivityMonitor,
} from './common/connectivity';
import { callFunction, subscribeToCallableErrors } from './common/requests';
import { unregisterDeviceWhenSignedOut } from './notifications/pushRegistration';
import { registerBackgroundDelivery } from './outbox/backgroundDelivery';
import { migrateDeviceStorage } from './session/deviceMigrations';
import { restoreAppearance } from './settings/appearanceStore';
import { forwardSsoReturn } from './sso/forwardSsoReturn';

export interface RunningServices extends AppServices {
  sessionController: SessionController;
}

export function startServices(services: AppServices): RunningServices {
  const sessionController = new SessionController(services);
  unregisterDeviceWhenSignedOut(services.pushService, sessionController);
  subscribeToCallableErrors((error) => error.code === 'server-error' && services.crashReporter.reportError(error));
  subscribeToCallableErrors(({ code }) => code === 'client-outdated' && setCompatibilityError(code));
  // The update screen has no controls with which to mute or leave a call.
  connectivityStore.subscribe((state) => {
    if (isClientOutdated(state)) sessionController.store.getState().session?.calls.dispose();
  });
  onlineManager.setEventListener((setOnline) => connectivityStore.subscribe(({ isOnline }) => setOnline(isOnline)));
  const { reportError } = services.crashReporter;
  startConnectionRecovery(() => sessionController.store.getState().session?.restartConnection(), reportError);
  const restoration = migrateDeviceStorage(reportError)
    .catch(reportError)
    .then(() => Promise.all([restoreAppLock(), restorePendingLink(), restoreAppearance()]));
  const startup = Promise.all([startConnectivityMonitor(), forwardSsoReturn(), restoration]).then(() =>
    sessionController.restoreSession(),
  );
  const registration = registerBackgroundDelivery(async () => {
    await startup;
    await sendPendingRevocations(services.firebase);
    const { session } = sessionController.store.getState();
    await session?.restoration;
    await session?.outbox.resumeRequests();
  });
  services.pushService.setDeclineHandler?.(({ workspaceId, conversationId, callId }) =>
    startup
      .then(() => callFunction(services.firebase, 'declineCall', { workspaceId, conversationId, callId }))
      .catch(reportError),
  );
  Promise.all([startup, registration]).catch(reportError);
  return { ...services, sessionController };
}
