// ─── serverStatus ────────────────────────────────────────────────────────────
// The versions by which an app and a deployment decide whether they are compatible.

import type { CollectionPath } from './documents';

/** The format of the server's data that this release reads. Increment it once in a release that adds migrations. */
export const FORMAT_VERSION = 2;
/** Sent with every callable request. Increment it in a release that changes what the app reads, writes or calls. */
export const CLIENT_VERSION = 2;
/** The oldest CLIENT_VERSION that this release's functions, rules and stored format serve. */
export const MINIMUM_CLIENT_VERSION = 2;

export interface ServerStatus {
  id: string;
  /** Changes when the last migration of a release has finished. */
  formatVersion: number;
  lastMigrationNumber: number;
  minimumClientVersion: number;
}

export const SYSTEM_PATH: CollectionPath<ServerStatus> = 'system';
export const SERVER_STATUS_ID = 'status';

/** The status that applies when the document does not exist. */
export const FORMAT_1_STATUS: ServerStatus = {
  id: SERVER_STATUS_ID,
  formatVersion: 1,
  lastMigrationNumber: 0,
  minimumClientVersion: 1,
};

export type CompatibilityError = 'client-outdated' | 'server-updating';

/** The reason that this release's app cannot use a server with `status`, or null if it can. */
export function getCompatibilityError(status: ServerStatus): CompatibilityError | null {
  if (CLIENT_VERSION < status.minimumClientVersion) return 'client-outdated';
  return status.formatVersion < FORMAT_VERSION ? 'server-updating' : null;
}
