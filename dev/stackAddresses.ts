// ─── stackAddresses ──────────────────────────────────────────────────────────
// The ports of a local stack, as offsets from its port base. The app is served on the base itself.

import { mapValues } from 'es-toolkit';

export const DEMO_PROJECT_ID = 'demo-halyard';
/** Served by the test stack only. */
export const LAZY_CHUNKS_PATH = '/_expo/lazyChunks.js';

/** The width of a stack's port range, and so the minimum distance between two port bases. */
export const STACK_PORT_COUNT = 50;

const PORT_OFFSETS = {
  web: 0,
  auth: 1,
  firestore: 2,
  firestoreWebsocket: 3,
  functions: 4,
  hub: 5,
  logging: 6,
  eventarc: 7,
  tasks: 8,
  inspector: 9,
  editorWebhook: 10,
  linkSite: 11,
  pushGateway: 12,
  objectStore: 13,
  identityProvider: 15,
  localApp: 16,
  alertmanager: 17,
  webDriver: 18,
  smtp: 21,
  mailInbox: 22,
  modelServer: 27,
  seaweedS3: 30,
  seaweedS3Grpc: 31,
  seaweedMaster: 32,
  seaweedMasterGrpc: 33,
  seaweedVolume: 34,
  seaweedVolumeGrpc: 35,
  seaweedFiler: 36,
  seaweedFilerGrpc: 37,
  janusWebsocket: 38,
  janusAdmin: 39,
  coturn: 40,
  mailpitSmtp: 23,
  mailpitApi: 24,
};

export type StackPorts = Record<keyof typeof PORT_OFFSETS, number>;

export interface StackAddress {
  host: string;
  ports: StackPorts;
}

export function createStackAddress(host: string, portBase: number): StackAddress {
  return { host, ports: mapValues(PORT_OFFSETS, (offset) => portBase + offset) };
}

export function getServiceUrl({ host, ports }: StackAddress, service: keyof StackPorts): string {
  return `http://${host}:${ports[service]}`;
}
