// ─── index ───────────────────────────────────────────────────────────────────
// Development entry: passes the emulators, the stand-ins and the development panel to the app.

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { startServices } from '@/services/startServices';
import { App } from '../App';
import { createDevelopmentServices } from './developmentServices';
import { DevelopmentPanel } from './panel/DevelopmentPanel';
import { createStackAddress } from './stackAddresses';
import { exposeTestControls } from './testControls';

// The stack's address derives from the bundle's origin, so one bundle works with any port base.
const bundleUrl = new URL(Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`);
const services = startServices(
  createDevelopmentServices(createStackAddress(bundleUrl.hostname, Number(bundleUrl.port))),
);
exposeTestControls(services);

registerRootComponent(() => createElement(App, { services }, createElement(DevelopmentPanel)));
