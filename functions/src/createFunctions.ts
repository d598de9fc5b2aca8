// ─── createFunctions ─────────────────────────────────────────────────────────
// Builds every deployed function from the dependencies that an entry point supplies.
// Each is a Cloud Run service that counts against the project's CPU quota, so a test limits their number.

import { mapValues, pick } from 'es-toolkit';
import { onDocumentDeleted, onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import type { CallableRouterName } from '@domain/callableRoutes';
import { createCallableInvoker } from './access/callableInvoker';
import { serveAppRequest } from './apps/serveAppRequest';
import { createNotificationHandler } from './billing/storeNotifications';
import { callableHandlers } from './callableHandlers';
import { createCallableRouter } from './callableRouter';
import type { CallableInvoker } from './common/callable';
import type { Dependencies, HttpHandler } from './common/dependencies';
import type { DocumentChange, FunctionResources, Trigger } from './common/trigger';
import { requeueDueJobs } from './jobs/jobStore';
import { deliverEvent } from './migrations/deferredEvents';
import { assertMigrated, isMigrated } from './migrations/migrationJob';
import { handleUnsubscribe } from './notifications/unsubscribe';
import { runDueHandlers } from './scheduledHandlers';
import { createEncryptionKeyCheck } from './security/encryptionKeyCheck';
import { handleSsoCallback } from './sso/ssoCallback';
import { triggers } from './triggers';

type FunctionOptions = Omit<FunctionResources, 'hasSecrets'> & { secrets: string[] };

const DEFAULT_RESOURCES = { maxInstances: 10, memory: '512MiB', timeoutSeconds: 60 } as const;
const UPDATING_TEXT = 'Halyard is updating. Please try again in a few minutes.';

const callableRouters: Record<CallableRouterName, FunctionResources> = {
  routeCallable: { hasSecrets: true, maxInstances: 20 },
  routeLongCallable: { hasSecrets: true, memory: '1GiB', timeoutSeconds: 540 },
};

/** External services store these functions' URLs. A handler receives every path below its function's name. */
const httpHandlers: Record<string, HttpHandler> = {
  handleSsoCallback,
  handleUnsubscribe,
  receiveAppStoreNotification: createNotificationHandler('appStore'),
  receiveGooglePlayNotification: createNotificationHandler('googlePlay'),
  serveAppRequest,
};

function createTriggerFunction(
  dependencies: Dependencies,
  triggerName: string,
  trigger: Trigger,
  functionOptions: FunctionOptions,
): unknown {
  // A local stack needs no secret, so only withholding the services lets a test detect a wrong `hasSecrets`.
  const availableDependencies = trigger.hasSecrets
    ? dependencies
    : (pick(dependencies, ['auth', 'clock', 'firestore']) as Dependencies);
  const handleEvent = ({ id, time }: { id: string; time: string }, change: DocumentChange): Promise<void> =>
    deliverEvent(availableDependencies, trigger, { id, time: Date.parse(time), triggerName, change });
  const options = { ...functionOptions, document: trigger.document, retry: true };
  if (trigger.eventType === 'delete')
    return onDocumentDeleted(options, ({ params, data, ...event }) =>
      handleEvent(event, { params, before: data, after: undefined }),
    );
  const createFunction = trigger.eventType === 'update' ? onDocumentUpdated : onDocumentWritten;
  return createFunction(options, ({ params, data, ...event }) =>
    handleEvent(event, { params, before: data?.before, after: data?.after }),
  );
}

/** `secretNames` are the Secret Manager secrets from which `dependencies` read their settings. */
export function createFunctions(dependencies: Dependencies, secretNames: string[] = []): Record<string, unknown> {
  const getOptions = (resources: FunctionResources): FunctionOptions => ({
    ...DEFAULT_RESOURCES,
    ...pick(resources, ['concurrency', 'maxInstances', 'memory', 'timeoutSeconds']),
    secrets: resources.hasSecrets ? secretNames : [],
  });
  const assertEncryptionKey = createEncryptionKeyCheck(dependencies);
  const invokeCallable = createCallableInvoker(callableHandlers, dependencies);
  const invokeWhenMigrated: CallableInvoker = async (name, input, claims) => {
    await assertMigrated(dependencies.firestore);
    await assertEncryptionKey();
    return invokeCallable(name, input, claims);
  };
  return {
    ...mapValues(callableRouters, (resources, routerName) =>
      onCall(getOptions(resources), createCallableRouter(routerName, invokeWhenMigrated)),
    ),
    ...mapValues(httpHandlers, (handleRequest) =>
      onRequest(getOptions({ hasSecrets: true }), async (request, response) => {
        if (await isMigrated(dependencies.firestore)) await handleRequest(dependencies, request, response);
        else response.status(503).type('text').send(UPDATING_TEXT);
      }),
    ),
    ...mapValues(triggers, (trigger, name) => createTriggerFunction(dependencies, name, trigger, getOptions(trigger))),
    runSchedule: onSchedule(
      { ...getOptions({ hasSecrets: true, maxInstances: 2, timeoutSeconds: 540 }), schedule: '* * * * *' },
      async ({ scheduleTime }) => {
        if (await isMigrated(dependencies.firestore)) await runDueHandlers(dependencies, Date.parse(scheduleTime));
        else await requeueDueJobs(dependencies);
      },
    ),
  };
}
