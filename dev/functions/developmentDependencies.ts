// ─── developmentDependencies ─────────────────────────────────────────────────
// The functions' dependencies in a local stack. The emulator, the seed and the tests share them.

import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Dependencies } from '@functions/common/dependencies';
import { fetchWithinStack } from './stackOutboundFetch';

export function createDevelopmentDependencies(app: App): Dependencies {
  return {
    auth: getAuth(app),
    clock: { getTime: Date.now },
    fetchOutbound: fetchWithinStack,
    firestore: getFirestore(app),
  };
}
