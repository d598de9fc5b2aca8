// ─── appConfiguration ────────────────────────────────────────────────────────
// The production settings, which Expo inlines from EXPO_PUBLIC_* variables at build time.

import * as z from '@domain/common/zod';
import { trimSettings } from '@domain/common/trimSettings';

const webUrlSchema = z.url({ protocol: /^https?$/ });

const configurationSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string(),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string(),
  EXPO_PUBLIC_WEB_URL: webUrlSchema,
  EXPO_PUBLIC_PRIVACY_URL: webUrlSchema.optional(),
  EXPO_PUBLIC_TERMS_URL: webUrlSchema.optional(),
  EXPO_PUBLIC_SUPPORT_URL: z.url({ protocol: /^(https?|mailto)$/ }).optional(),
  EXPO_PUBLIC_SENTRY_DSN: z.url().optional(),
});

export type AppConfiguration = z.output<typeof configurationSchema>;

/** Returns the configuration, or the names of the variables that are missing or invalid. */
export function readAppConfiguration(): AppConfiguration | { invalidNames: string[] } {
  // Expo inlines only static `process.env.NAME` expressions.
  const result = configurationSchema.safeParse(
    trimSettings({
      EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      EXPO_PUBLIC_WEB_URL: process.env.EXPO_PUBLIC_WEB_URL,
      EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
      EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
      EXPO_PUBLIC_SUPPORT_URL: process.env.EXPO_PUBLIC_SUPPORT_URL,
      EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
    }),
  );
  return result.success ? result.data : { invalidNames: result.error.issues.map(({ path }) => path.join('.')) };
}
