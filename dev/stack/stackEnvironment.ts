// ─── stackEnvironment ────────────────────────────────────────────────────────
// The address, directories and environment variables of a local stack.

import path from 'node:path';
import { z } from 'zod';
import { createStackAddress, DEMO_PROJECT_ID, getServiceUrl, type StackAddress } from '../stackAddresses';

export const LOOPBACK_HOST = '127.0.0.1';
/** The default of `npm run dev`. */
export const DEVELOPMENT_PORT_BASE = 8100;
/** The default of the tests, so that they can run beside `npm run dev`. */
export const TEST_PORT_BASE = 8200;

const portBaseSchema = z.coerce.number().int().min(1024).max(65000);

/** The address of the stack that this process belongs to. */
export function getStackAddress(): StackAddress {
  const { HALYARD_HOST = LOOPBACK_HOST, HALYARD_PORT_BASE }: NodeJS.Dict<string> = process.env;
  const portBase = portBaseSchema.safeParse(HALYARD_PORT_BASE).data;
  if (portBase === undefined)
    throw new Error(`HALYARD_PORT_BASE is "${HALYARD_PORT_BASE}", expected an integer from 1024 to 65000`);
  return createStackAddress(HALYARD_HOST, portBase);
}

/** A path in the git-ignored directory of the stack's generated files. */
export function getStackPath(...segments: string[]): string {
  return path.resolve('.stack', String(getStackAddress().ports.web), ...segments);
}

/** Configures this process and its children for the stack, and turns off the tools' own network access. */
export function applyStackEnvironment(defaultPortBase: number, host: string = LOOPBACK_HOST): StackAddress {
  process.env.HALYARD_PORT_BASE ??= String(defaultPortBase);
  process.env.HALYARD_HOST = host;
  const address = getStackAddress();
  Object.assign(process.env, {
    GCLOUD_PROJECT: DEMO_PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${address.ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${address.ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  });
  return address;
}

/** Configures this process for a stack that another one started, and resolves to its project id. */
export async function connectRunningStack(): Promise<string> {
  const { HALYARD_HOST }: NodeJS.Dict<string> = process.env;
  const firestoreUrl = getServiceUrl(applyStackEnvironment(DEVELOPMENT_PORT_BASE, HALYARD_HOST), 'firestore');
  await fetch(firestoreUrl).catch((cause: unknown) => {
    throw new Error(`No emulator answers at ${firestoreUrl}. Start \`npm run dev\`, or set HALYARD_PORT_BASE.`, {
      cause,
    });
  });
  return DEMO_PROJECT_ID;
}
