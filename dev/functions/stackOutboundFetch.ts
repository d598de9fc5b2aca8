// ─── stackOutboundFetch ──────────────────────────────────────────────────────
// The guarded HTTP client of a local stack. It makes no DNS query and reaches only the stack's stand-in sites.

import { createOutboundFetch } from '@functions/common/outboundHttp';
import { getStackAddress } from '../stack/stackEnvironment';
import type { StackPorts } from '../stackAddresses';

const REACHABLE_SERVICES: (keyof StackPorts)[] = ['identityProvider', 'linkSite', 'localApp', 'pushGateway'];

export const fetchWithinStack = createOutboundFetch({
  resolveHostname: () => Promise.resolve([]),
  isAllowedDestination: ({ address, port }) => {
    const { host, ports } = getStackAddress();
    return address === host && REACHABLE_SERVICES.some((service) => ports[service] === port);
  },
});
