// ─── appLinkFiles ───────────────────────────────────────────────────────────
// The files with which iOS and Android verify that the app may open the web app's links.

import { z } from 'zod';
import { trimSettings } from '@domain/common/trimSettings';
import { APP_LINK_PATH_PREFIXES } from '../app.config';
import appJson from '../app.json';

const fingerprintSchema = z
  .string()
  .transform((fingerprint) => fingerprint.replace(/[\s:]/g, '').toUpperCase())
  .pipe(z.string().regex(/^[\dA-F]{64}$/, 'Expected a SHA-256 fingerprint of 32 hexadecimal bytes'))
  .transform((digits) => digits.replace(/..(?!$)/g, '$&:'));

const settingsSchema = z.object({
  APPLE_TEAM_ID: z
    .string()
    .toUpperCase()
    .regex(/^[\dA-Z]{10}$/, 'Expected 10 letters or digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(',').filter((fingerprint) => fingerprint.trim() !== ''))
    .pipe(z.array(fingerprintSchema))
    .optional(),
});

/** Returns the JSON content by file name. A platform whose variable is unset gets no file. */
export function buildAppLinkFiles(environment: Record<string, string | undefined>): Record<string, unknown> {
  const result = settingsSchema.safeParse(trimSettings(environment));
  if (!result.success) throw new Error(z.prettifyError(result.error));
  const { APPLE_TEAM_ID: teamId, ANDROID_CERT_FINGERPRINTS: fingerprints } = result.data;
  const { ios, android } = appJson.expo;
  const components = APP_LINK_PATH_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
  return {
    ...(teamId && {
      'apple-app-site-association': {
        applinks: { details: [{ appIDs: [`${teamId}.${ios.bundleIdentifier}`], components }] },
      },
    }),
    ...(fingerprints && {
      'assetlinks.json': [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: { namespace: 'android_app', package_name: android.package, sha256_cert_fingerprints: fingerprints },
        },
      ],
    }),
  };
}
