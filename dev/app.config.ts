import type { ExpoConfig } from 'expo/config';
import appJson from '../app.json';

// The asset paths in app.json are relative to the repository root.
const config = JSON.parse(JSON.stringify(appJson.expo).replaceAll('"./', '"../')) as ExpoConfig;

export default {
  ...config,
  // A development build uploads no source maps.
  plugins: config.plugins?.filter((plugin) => plugin !== '@sentry/react-native'),
  // Expo resolves the favicon from the working directory, which is the repository root.
  web: appJson.expo.web,
};
