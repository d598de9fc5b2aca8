import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import createAppConfig from '../../app.config';
import { buildAppLinkFiles } from '../appLinkFiles';

afterEach(() => jest.restoreAllMocks());

describe('the introspected configuration', () => {
  let config;
  beforeAll(() => {
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
    config = JSON.parse(execFileSync(process.execPath, command, { env, encoding: 'utf8', stdio: 'pipe' }));
  });

  test('Info.plist has the scene life cycle, the local network reason and the encryption declaration', () => {
    expect(config._internal.modResults.ios.infoPlist).toMatchObject({
      ITSAppUsesNonExemptEncryption: false,
      NSLocalNetworkUsageDescription: expect.stringContaining('calls'),
      NSMicrophoneUsageDescription: expect.stringContaining('videos'),
      UIApplicationSceneManifest: {
        UISceneConfigurations: {
          UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
        },
      },
    });
  });

  test('the ringback tone is bundled under the name that the in-call manager loads', () => {
    const [, { assets }] = config.plugins.find(([name]) => name === 'expo-asset');
    expect(assets.filter(existsSync)).toEqual(['./assets/incallmanager_ringback.mp3']);
  });

  test('the manifest removes the photo permission of expo-screen-capture', () => {
    expect(config._internal.modResults.android.manifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.READ_MEDIA_IMAGES', 'tools:node': 'remove' },
    });
  });
});

test('a store build names the links that it lacks', () => {
  const env = { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms' };
  jest.replaceProperty(process, 'env', { ...env, EXPO_PUBLIC_SUPPORT_URL: ' ' });
  expect(() => createAppConfig({ config: {} })).toThrow('requires EXPO_PUBLIC_PRIVACY_URL, EXPO_PUBLIC_SUPPORT_URL');
});

describe('buildAppLinkFiles', () => {
  const formatFingerprint = (byte) => Array(32).fill(byte).join(':');

  test('lists only the paths that the app opens, and accepts fingerprints in any notation', () => {
    const files = buildAppLinkFiles({
      APPLE_TEAM_ID: ' abcde12345 ',
      ANDROID_CERT_FINGERPRINTS: `${'ab'.repeat(32)}, ${formatFingerprint('0C')},`,
    });
    expect(files['apple-app-site-association'].applinks.details).toEqual([
      { appIDs: ['ABCDE12345.app.halyard.chat'], components: [{ '/': '/w/*' }, { '/': '/join/*' }] },
    ]);
    expect(files['assetlinks.json'][0].target).toEqual({
      namespace: 'android_app',
      package_name: 'app.halyard.chat',
      sha256_cert_fingerprints: ['AB', '0C'].map(formatFingerprint),
    });
  });

  test('omits an unset platform, and names an invalid variable', () => {
    expect(buildAppLinkFiles({ APPLE_TEAM_ID: '' })).toEqual({});
    expect(() => buildAppLinkFiles({ ANDROID_CERT_FINGERPRINTS: 'AB:CD' })).toThrow('ANDROID_CERT_FINGERPRINTS');
  });
});
