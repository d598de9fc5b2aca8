// ─── appServices ─────────────────────────────────────────────────────────────
// Everything outside the app's own code. An entry point supplies it to App.

import type { FirebaseClient } from '@/config/firebaseClient';
import type { CrashReporter } from './common/crashReporter';
import type { PushService } from './notifications/pushService';

export interface AppServices {
  crashReporter: CrashReporter;
  firebase: FirebaseClient;
  pushService: PushService;
  /** Origin of the web app, which shareable links point to. */
  webUrl: string;
}
