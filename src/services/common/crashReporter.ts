// ─── crashReporter ───────────────────────────────────────────────────────────
// Crash reports through Sentry, which identify a person by user id only.

import type { ErrorEvent } from '@sentry/react-native';

export interface CrashReporter {
  setUserId: (userId: string | null) => void;
  reportError: (error: unknown) => void;
}

/** Request URLs can hold invite codes, and breadcrumbs can hold typed text. */
export function removePersonalData(event: ErrorEvent): ErrorEvent {
  return { ...event, request: undefined, breadcrumbs: undefined, user: { id: event.user?.id } };
}

/** Without a `dsn`, errors go to the console only. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  // Sentry is large, so it loads in parallel with the first screen instead of before it.
  const sentryPromise =
    dsn === undefined
      ? null
      : import('@sentry/react-native').then((sentry) => {
          sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: removePersonalData });
          return sentry;
        });
  return {
    setUserId: (userId) =>
      void sentryPromise?.then((sentry) => sentry.setUser(userId === null ? null : { id: userId })),
    reportError: (error) => {
      console.error(error);
      void sentryPromise?.then((sentry) => sentry.captureException(error));
    },
  };
}
