// ─── index ───────────────────────────────────────────────────────────────────
// Production entry: builds the real services and registers the app.

import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { readAppConfiguration, type AppConfiguration } from '@/config/appConfiguration';
import { createFirebaseClient } from '@/config/firebaseClient';
import { ConfigurationErrorScreen } from '@/screens/settings/ConfigurationErrorScreen';
import { createTransportFactory } from '@/services/calls/createTransportFactory';
import { registerServiceWorker } from '@/services/common/appUpdates';
import { createCrashReporter } from '@/services/common/crashReporter';
import { createDevicePushService } from '@/services/notifications/devicePushService';
import { startServices } from '@/services/startServices';
import { App } from './App';

function createApp(configuration: AppConfiguration): ReactElement {
  const firebase = createFirebaseClient({
    apiKey: configuration.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: configuration.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });
  const services = startServices({
    crashReporter: createCrashReporter(configuration.EXPO_PUBLIC_SENTRY_DSN),
    createCallTransport: createTransportFactory(firebase),
    firebase,
    operatorUrls: {
      privacy: configuration.EXPO_PUBLIC_PRIVACY_URL,
      terms: configuration.EXPO_PUBLIC_TERMS_URL,
      support: configuration.EXPO_PUBLIC_SUPPORT_URL,
    },
    pushService: createDevicePushService(),
    storeBinding: null,
    webUrl: new URL(configuration.EXPO_PUBLIC_WEB_URL).origin,
  });
  registerServiceWorker().catch(services.crashReporter.reportError);
  return createElement(App, { services });
}

const configuration = readAppConfiguration();
const rootElement =
  'invalidNames' in configuration ? createElement(ConfigurationErrorScreen, configuration) : createApp(configuration);

registerRootComponent(() => rootElement);
