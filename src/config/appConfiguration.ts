// ─── appConfiguration ────────────────────────────────────────────────────────
// The production settings, which Expo inlines from EXPO_PUBLIC_* variables at build time.

import { z } from 'zod';

const configurationSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_WEB_URL: z.url(),
  EXPO_PUBLIC_SENTRY_DSN: z.url().optional(),
});

export function readAppConfiguration(): z.output<typeof configurationSchema> {
  // Expo inlines only static `process.env.NAME` expressions.
  const result = configurationSchema.safeParse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_WEB_URL: process.env.EXPO_PUBLIC_WEB_URL,
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
  });
  if (!result.success) throw new Error(`Missing or invalid build variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}
