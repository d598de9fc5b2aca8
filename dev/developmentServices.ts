// ─── developmentServices ─────────────────────────────────────────────────────
// The app's services in a local stack: the emulators and the stand-ins.

import { createFirebaseClient, type FirebaseClient } from '@/config/firebaseClient';
import { connectAuthEmulator, connectFirestoreEmulator, getFunctions } from '@/config/firebaseSdk';
import type { AppServices } from '@/services/appServices';
import { createTransportFactory } from '@/services/calls/createTransportFactory';
import { createCrashReporter } from '@/services/common/crashReporter';
import { createFakeStoreBinding } from './billing/fakeStore';
import { addSimulatedTransport } from './calls/fakeCallTransport';
import { createDevelopmentPushService } from './push/developmentPushService';
import { DEMO_PROJECT_ID, getServiceUrl, type StackAddress } from './stackAddresses';

function connectEmulators(firebase: FirebaseClient, address: StackAddress): FirebaseClient {
  for (const auth of [firebase.auth, firebase.passwordAuth, firebase.probeAuth]) {
    connectAuthEmulator(auth, getServiceUrl(address, 'auth'), { disableWarnings: true });
  }
  connectFirestoreEmulator(firebase.firestore, address.host, address.ports.firestore);
  // Unlike `connectFunctionsEmulator`, a custom domain is readable by `callFunctionOnExit`.
  const { app, region } = firebase.functions;
  return {
    ...firebase,
    functions: getFunctions(app, `${getServiceUrl(address, 'functions')}/${DEMO_PROJECT_ID}/${region}`),
  };
}

export function createDevelopmentServices(address: StackAddress): AppServices {
  const firebase = createFirebaseClient({ apiKey: 'demo-api-key', projectId: DEMO_PROJECT_ID }, (client) =>
    connectEmulators(client, address),
  );
  return {
    crashReporter: createCrashReporter(undefined),
    createCallTransport: addSimulatedTransport(createTransportFactory(firebase)),
    firebase,
    operatorUrls: {
      privacy: 'https://example.com/privacy',
      terms: 'https://example.com/terms',
      support: 'mailto:support@example.com',
    },
    pushService: createDevelopmentPushService(address),
    storeBinding: createFakeStoreBinding(address),
    webUrl: getServiceUrl(address, 'web'),
  };
}
