// ─── callServer ──────────────────────────────────────────────────────────────
// The requests and listeners of a call in progress.

import { noop } from 'es-toolkit';
import type { CallableInput, CallableName, CallableResponse } from '@domain/callables';
import type { Call, CallKey } from '@domain/calls/call';
import { getMediaStatesPath, type CallMediaState } from '@domain/calls/callSignals';
import { SECOND_MS } from '@domain/common/durations';
import type { FirebaseClient } from '@/config/firebaseClient';
import { setDoc } from '@/config/firebaseSdk';
import {
  getCollection,
  getDocumentReference,
  subscribeToQuery,
  type Observer,
  type Unsubscribe,
} from '../common/collections';
import { isTransientError } from '../common/normalizeError';
import { callFunction, callFunctionOnExit } from '../common/requests';
import { createCallSource } from './callSource';

/** Leaves time for a second attempt within CALL_HEARTBEAT_TIMEOUT_MS. */
const HEARTBEAT_REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

type Request<Name extends CallableName> = (input: CallableInput<Name>) => Promise<CallableResponse<Name>>;

export interface CallServer {
  joinCall: Request<'joinCall'>;
  sendHeartbeat: Request<'sendCallHeartbeat'>;
  /** After a connection error the request is kept for `resendLeaves`. */
  leaveCall: (input: CallableInput<'leaveCall'>, isPageClosing: boolean) => void;
  resendLeaves: () => Promise<void>;
  writeMediaState: (key: CallKey, state: CallMediaState) => Promise<void>;
  subscribeToCall: (key: CallKey, observer: Observer<Call | null>) => Unsubscribe;
  subscribeToMediaStates: (key: CallKey, observer: Observer<CallMediaState[]>) => Unsubscribe;
}

export function createCallServer(firebase: FirebaseClient): CallServer {
  const unconfirmedLeaves = new Set<CallableInput<'leaveCall'>>();
  const sendLeaves = async (): Promise<void> => {
    for (const input of unconfirmedLeaves) {
      await callFunction(firebase, 'leaveCall', input).catch((error: unknown) => {
        if (isTransientError(error)) throw error;
      });
      unconfirmedLeaves.delete(input);
    }
  };
  const resendLeaves = (): Promise<void> => sendLeaves().catch(noop);
  return {
    joinCall: async (input) => {
      // A join that arrived before the hang-up would continue the previous call instead of ringing.
      await sendLeaves();
      return callFunction(firebase, 'joinCall', input);
    },
    sendHeartbeat: (input) => callFunction(firebase, 'sendCallHeartbeat', input, HEARTBEAT_REQUEST_TIMEOUT_MS),
    leaveCall: (input, isPageClosing) => {
      unconfirmedLeaves.add(input);
      if (isPageClosing) callFunctionOnExit(firebase, 'leaveCall', input).catch(noop);
      else void resendLeaves();
    },
    resendLeaves,
    writeMediaState: (key, state) => setDoc(getDocumentReference(firebase, getMediaStatesPath(key), state.id), state),
    subscribeToCall: (key, observer) => createCallSource(key).subscribe(firebase, observer, undefined),
    subscribeToMediaStates: (key, observer) =>
      subscribeToQuery(getCollection(firebase, getMediaStatesPath(key)), observer),
  };
}
