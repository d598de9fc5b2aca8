// ─── appServices ─────────────────────────────────────────────────────────────
// Everything outside the app's own code. An entry point supplies it to App.

import type { FirebaseClient } from '@/config/firebaseClient';
import type { CrashReporter } from './common/crashReporter';

export interface AppServices {
  crashReporter: CrashReporter;
  firebase: FirebaseClient;
  /** Origin of the web app, which shareable links point to. */
  webUrl: string;
}
