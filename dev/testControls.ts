// ─── testControls ────────────────────────────────────────────────────────────
// The operations that browser tests and benchmarks call without the UI, exposed as `globalThis.halyardTestControls`.

import { noop, once } from 'es-toolkit';
import type { SessionCredential } from '@domain/auth/authCallables';
import { doc, getDocFromServer, terminate, withFirebaseSdk } from '@/config/firebaseSdk';
import { routeTable, TAB_PATHS } from '@/navigation/routeTable';
import { runRequest } from '@/services/common/requests';
import type { RunningServices } from '@/services/startServices';
import { LAZY_CHUNKS_PATH } from './stackAddresses';

const TARGET_REMOVAL_TIMEOUT_MS = 2000;

interface TestControls {
  startSession: (credential: SessionCredential) => Promise<void>;
  /** Resolves once every screen can open without the web server. */
  preloadComponents: () => Promise<void>;
  listRoutes: () => { name: string; path: string; access: string }[];
  /** The emulator keeps a closed page's listeners for over a minute, and each one slows every write. */
  closeListeners: () => Promise<void>;
}

declare global {
  var halyardTestControls: TestControls;
}

const preloadComponents = once(
  () =>
    new Promise<void>((resolve) => {
      const script = Object.assign(document.createElement('script'), { src: LAZY_CHUNKS_PATH });
      for (const name of ['load', 'error']) script.addEventListener(name, () => resolve());
      document.head.append(script);
    }),
);

export function exposeTestControls({ firebase, sessionController }: RunningServices): void {
  globalThis.halyardTestControls = {
    startSession: (credential) => sessionController.startSession(credential),
    preloadComponents,
    listRoutes: () => [
      ...Object.entries(TAB_PATHS).map(([name, path]) => ({ name, path, access: 'member' })),
      ...Object.entries(routeTable).flatMap(([name, { path, access }]) =>
        name === 'Tabs' ? [] : { name, path, access },
      ),
    ],
    closeListeners: async () => {
      // Terminating alone closes the stream without removing its targets.
      sessionController.store.getState().session?.dispose();
      // The stream is ordered, so the rejection of this read proves that the removals have arrived.
      const readDocument = (): Promise<unknown> => getDocFromServer(doc(firebase.firestore, 'barriers/barrier'));
      await runRequest(readDocument, TARGET_REMOVAL_TIMEOUT_MS).catch(noop);
      await withFirebaseSdk(() => terminate(firebase.firestore));
    },
  };
}
