// ─── sessionController ───────────────────────────────────────────────────────
// Tracks the signed-in user and the workspaces that the server grants to this device.

import type { User as FirebaseUser } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import type { SessionCredential } from '@domain/auth/authCallables';
import { SESSION_GRANTS_PATH, type SessionEndReason, type SessionGrants } from '@domain/auth/sessionGrants';
import { SECOND_MS } from '@domain/common/durations';
import { onAuthStateChanged, signInWithCustomToken, signOut, withFirebaseSdk } from '@/config/firebaseSdk';
import { releaseDeferredScripts } from '@/utils/deferredScripts';
import type { AppServices } from '../appServices';
import {
  getDocumentReference,
  subscribeToDocument,
  subscribeWithSdk,
  type Observer,
  type Unsubscribe,
} from '../common/collections';
import { subscribeToReconnection } from '../common/connectivity';
import { isConnectionError, normalizeError } from '../common/normalizeError';
import { callFunction, runRequest } from '../common/requests';
import { listHomeSourceKeys } from '../session/homeSources';
import { eraseObsoleteUserData, eraseUserData, recordEndedSession } from '../session/retainedData';
import { createUserSession, type SessionIdentity, type UserSession } from '../session/userSession';
import { clearDownloadedMedia, clearOutgoingMedia } from './clearMediaCache';
import {
  ensureRevocationToken,
  revokeOwnSession,
  sendPendingRevocations,
  storeRevocationToken,
} from './sessionRevocations';
import { readStoredSession, writeStoredSession, type StoredSession } from './storedSession';

const GRANTS_RESTART_DELAY_MS = 5 * SECOND_MS;

export interface SessionState {
  isRestored: boolean;
  session: UserSession | null;
  /** Null until the stored session or the server has supplied them. */
  workspaceIds: string[] | null;
  selectedWorkspaceId: string | null;
  /** The reason that the last session ended, unless the user signed out on this device. */
  endReason: SessionEndReason | null;
  /** The workspace that was active when the session lost its access. */
  lostWorkspaceId: string | null;
}

export function getActiveWorkspaceId({ workspaceIds, selectedWorkspaceId }: SessionState): string | null {
  return workspaceIds?.find((id) => id === selectedWorkspaceId) ?? workspaceIds?.[0] ?? null;
}

export class SessionController {
  readonly store = createStore<SessionState>(() => ({
    isRestored: false,
    session: null,
    workspaceIds: null,
    selectedWorkspaceId: null,
    endReason: null,
    lostWorkspaceId: null,
  }));

  private unsubscribeFromGrants: Unsubscribe | null = null;

  constructor(private readonly services: AppServices) {}

  /** Opens the stored session at once, then follows Auth, which can take 30 s on a stalled connection. */
  async restoreSession(): Promise<void> {
    const stored = await readStoredSession();
    if (stored) this.openSession(stored);
    await this.preloadHome();
    this.store.setState({ isRestored: true });
    const { firebase, crashReporter } = this.services;
    const handleUser = (user: FirebaseUser | null): void =>
      void this.handleAuthUser(user).then(() => this.reviewRetainedData(), crashReporter.reportError);
    withFirebaseSdk(() => onAuthStateChanged(firebase.auth, handleUser)).catch(crashReporter.reportError);
    subscribeToReconnection(() => this.reviewRetainedData());
  }

  /** The last step of every sign-in method. */
  async startSession({ customToken, ...identity }: SessionCredential): Promise<void> {
    await runRequest(() => signInWithCustomToken(this.services.firebase.auth, customToken));
    await storeRevocationToken(identity).catch(this.services.crashReporter.reportError);
    this.openSession(identity);
    await this.waitForState(({ workspaceIds }) => workspaceIds !== null);
  }

  /** Revokes this device's session if the server is reachable, and removes the user's local data. */
  async signOut({ keepsUnsentData = false }: { keepsUnsentData?: boolean } = {}): Promise<void> {
    const { session } = this.store.getState();
    if (!session) return;
    const { firebase, crashReporter } = this.services;
    if (!keepsUnsentData) await session.outbox.cancelUploads().catch(crashReporter.reportError);
    this.unsubscribeFromGrants?.();
    await revokeOwnSession(firebase, session.sessionId).catch(this.services.crashReporter.reportError);
    await (keepsUnsentData ? Promise.all([this.suspendSession(), signOut(firebase.auth)]) : this.eraseSession(session));
  }

  /** Removes the credential and the user's local data, also if a revocation has already closed `session`. */
  async eraseSession(session: UserSession): Promise<void> {
    await Promise.all([
      this.closeSession(),
      // Other tabs follow Auth, and must find nothing to retain.
      eraseUserData(session.userId)
        .then(clearOutgoingMedia)
        .catch(this.services.crashReporter.reportError)
        .then(() => signOut(this.services.firebase.auth)),
    ]);
  }

  selectWorkspace(workspaceId: string): void {
    this.updateState({ selectedWorkspaceId: workspaceId });
  }

  /** Resolves once the grants list `workspaceId`, which can be after the callable that added it has returned. */
  waitForWorkspace(workspaceId: string): Promise<void> {
    return this.waitForState(({ workspaceIds }) => workspaceIds?.includes(workspaceId) === true);
  }

  private async preloadHome(): Promise<void> {
    const { session } = this.store.getState();
    const workspaceId = getActiveWorkspaceId(this.store.getState());
    if (!session || workspaceId === null) return;
    const isCached = await session.liveQueries.preloadSources(
      listHomeSourceKeys({ workspaceId, userId: session.userId }),
    );
    // The first screen then needs the server, and so the SDK.
    if (!isCached) releaseDeferredScripts();
  }

  private async waitForState(isExpected: (state: SessionState) => boolean): Promise<void> {
    if (isExpected(this.store.getState())) return;
    let unsubscribe: Unsubscribe | undefined;
    const change = new Promise<void>((resolve) => {
      unsubscribe = this.store.subscribe((state) => isExpected(state) && resolve());
    });
    await runRequest(() => change).finally(unsubscribe);
  }

  private async handleAuthUser(user: FirebaseUser | null): Promise<void> {
    if (!user) return this.handleSessionLoss();
    if (this.store.getState().session?.userId === user.uid) return;
    const { claims } = await user.getIdTokenResult();
    if (this.services.firebase.auth.currentUser === user)
      this.openSession({ userId: user.uid, sessionId: String(claims.sessionId) });
  }

  private openSession({
    userId,
    sessionId,
    workspaceIds = null,
    selectedWorkspaceId = null,
  }: SessionIdentity & Partial<StoredSession>): void {
    const previous = this.store.getState().session;
    if (previous?.sessionId === sessionId) return;
    previous?.dispose();
    const session = createUserSession(this.services, { userId, sessionId });
    this.services.crashReporter.setUserId(userId);
    this.updateState({ session, workspaceIds, selectedWorkspaceId, endReason: null, lostWorkspaceId: null });
    this.subscribeToGrants(session);
  }

  /** Closes the session. Unsent messages and drafts stay under the user's id, for their next sign-in. */
  private async suspendSession(): Promise<void> {
    const { session } = this.store.getState();
    if (session) await Promise.all([this.closeSession(), recordEndedSession(session)]);
  }

  private async handleSessionLoss(): Promise<void> {
    const { session } = this.store.getState();
    if (!session) return;
    await this.suspendSession();
    const { userId, sessionId } = session;
    const endReason = await callFunction(this.services.firebase, 'checkDeviceErasure', { userId, sessionId }).then(
      (response) => response.endReason,
      (): SessionEndReason => 'expired',
    );
    if (!this.store.getState().session) this.store.setState({ endReason });
  }

  /** A request that fails is repeated at the next start, sign-in or reconnection. */
  private reviewRetainedData(): void {
    const { firebase } = this.services;
    Promise.all([
      sendPendingRevocations(firebase),
      eraseObsoleteUserData(firebase, () => this.store.getState().session?.userId),
    ]).catch((error: unknown) => this.reportCleanupError(error));
  }

  private reportCleanupError(error: unknown): void {
    if (!isConnectionError(error)) this.services.crashReporter.reportError(error);
  }

  private async applyGrants(session: UserSession, workspaceIds: string[]): Promise<void> {
    const state = this.store.getState();
    const isLost = (id: string | null): boolean => id !== null && !workspaceIds.includes(id);
    const hasLostWorkspace = state.workspaceIds?.some(isLost);
    this.updateState({
      workspaceIds,
      lostWorkspaceId: [getActiveWorkspaceId(state), state.lostWorkspaceId].find(isLost) ?? null,
    });
    await Promise.all([
      session.clearLostWorkspaces(workspaceIds),
      hasLostWorkspace && clearDownloadedMedia(),
      ensureRevocationToken(session.firebase, () => this.store.getState().session === session),
    ]);
  }

  private async closeSession(): Promise<void> {
    const { session } = this.store.getState();
    if (!session) return;
    this.unsubscribeFromGrants?.();
    session.dispose();
    this.services.crashReporter.setUserId(null);
    this.updateState({ session: null, workspaceIds: null, selectedWorkspaceId: null });
    await Promise.all([session.storage.clearCache(), clearDownloadedMedia(), storeRevocationToken(null)]);
  }

  private subscribeToGrants(session: UserSession): void {
    if (this.store.getState().session !== session) return;
    const { firebase, crashReporter } = this.services;
    const restartListener = (): void => void setTimeout(() => this.subscribeToGrants(session), GRANTS_RESTART_DELAY_MS);
    this.unsubscribeFromGrants?.();
    const observer: Observer<SessionGrants | null> = {
      onData: (grants) => {
        const workspaceIds = grants?.sessions[session.sessionId]?.workspaceIds;
        (workspaceIds ? this.applyGrants(session, workspaceIds) : signOut(firebase.auth)).catch((error: unknown) =>
          this.reportCleanupError(error),
        );
      },
      onError: (error) => {
        // The rules deny a revoked session its own grants.
        if (normalizeError(error).code === 'access-denied') signOut(firebase.auth).catch(crashReporter.reportError);
        else restartListener();
      },
    };
    this.unsubscribeFromGrants = subscribeWithSdk(
      () => subscribeToDocument(getDocumentReference(firebase, SESSION_GRANTS_PATH, session.userId), observer),
      observer.onError,
    );
  }

  private updateState(changes: Partial<SessionState>): void {
    this.store.setState(changes);
    const { session, workspaceIds, selectedWorkspaceId } = this.store.getState();
    const stored = session && {
      userId: session.userId,
      sessionId: session.sessionId,
      workspaceIds,
      selectedWorkspaceId,
    };
    writeStoredSession(stored).catch(this.services.crashReporter.reportError);
  }
}
