// ─── createTransportFactory ──────────────────────────────────────────────────
// Selects the transport that the server's admission names, and loads its code.

import type { FirebaseClient } from '@/config/firebaseClient';
import type { CallTransportFactory } from './callTransport';

export function createTransportFactory(firebase: FirebaseClient): CallTransportFactory {
  return async (options) => {
    switch (options.admission.transport) {
      case 'janus':
        return (await import('./janus/janusTransport')).createJanusTransport(firebase, options.admission, options);
      case 'peer':
        return (await import('./peer/peerTransport')).createPeerTransport(firebase, options);
    }
  };
}
