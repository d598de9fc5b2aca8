// ─── app.config ──────────────────────────────────────────────────────────────
// Adds the native settings that differ between deployments to those of app.json.

import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Message links and invitations. Other paths, such as the return from SSO in a browser, must stay in the browser. */
export const APP_LINK_PATH_PREFIXES = ['/w/', '/join/'];

const STORE_LINK_NAMES = ['EXPO_PUBLIC_PRIVACY_URL', 'EXPO_PUBLIC_TERMS_URL', 'EXPO_PUBLIC_SUPPORT_URL'];

function assertStoreLinks(): void {
  const missingNames = STORE_LINK_NAMES.filter((name) => !process.env[name]?.trim());
  if (missingNames.length > 0) throw new Error(`A store build requires ${missingNames.join(', ')}`);
}

export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (process.env.EAS_BUILD_PROFILE === 'production') assertStoreLinks();
  const {
    APP_STORE_URL: appStoreUrl,
    EXPO_PUBLIC_WEB_URL: webUrl,
    GOOGLE_SERVICES_JSON: googleServicesFile,
  } = process.env;
  // Both systems verify a host over HTTPS only.
  const appLinkHosts = webUrl?.startsWith('https://') ? [new URL(webUrl).hostname] : [];
  return {
    ...config,
    ios: { ...config.ios, appStoreUrl, associatedDomains: appLinkHosts.map((host) => `applinks:${host}`) },
    android: {
      ...config.android,
      googleServicesFile,
      intentFilters: appLinkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
      })),
    },
  };
}
