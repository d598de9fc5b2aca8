// ─── callableRoutes ──────────────────────────────────────────────────────────
// Which deployed function serves a callable, and the URL path that names the callable to it.

import { callableContracts, type CallableName } from './callables';
import { CLIENT_VERSION } from './common/serverStatus';

export type CallableRouterName = 'routeCallable' | 'routeLongCallable';

/** A contract with `timeoutMs` is served by the router that has more time and memory. */
export function getRouterName(name: CallableName): CallableRouterName {
  return 'timeoutMs' in callableContracts[name] ? 'routeLongCallable' : 'routeCallable';
}

/** The name and version are in the path rather than the body, so that request logs show them. */
export function formatCallablePath(name: CallableName, clientVersion: number = CLIENT_VERSION): string {
  return `${getRouterName(name)}/v${clientVersion}/${name}`;
}

/** `clientVersion` is 0 if `path` has none, and `name` is null if no contract has it. */
export function parseCallablePath(path: string): { clientVersion: number; name: CallableName | null } {
  const [, version = '0', name = ''] = /\/v(\d+)\/(\w+)$/.exec(path) ?? [];
  return {
    clientVersion: Number(version),
    name: Object.hasOwn(callableContracts, name) ? (name as CallableName) : null,
  };
}
