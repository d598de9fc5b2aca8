// ─── withCallService ─────────────────────────────────────────────────────────
// Declares the foreground service that keeps a call's microphone open in the background on Android.
// react-native-background-actions has no config plugin, and its own manifest names no service type.

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

module.exports = function withCallService(config) {
  const permittedConfig = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  ]);
  return withAndroidManifest(permittedConfig, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE_NAME),
      { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'microphone' } },
    ];
    return manifestConfig;
  });
};
