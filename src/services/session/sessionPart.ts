// ─── sessionPart ─────────────────────────────────────────────────────────────
// The lifecycle of a service that belongs to the signed-in user. A part omits the steps that it has no work for.

export interface SessionPart {
  /** Reads the part's values from the device. Called once, when the session opens. */
  restoreState?: () => Promise<void>;
  /** Repeats the requests that wait for a connection. Called after each reconnection. */
  resumeRequests?: () => Promise<void> | void;
  /**
   * The workspaces for which the part holds work that the server does not have. A part that implements this gets
   * `clearWorkspace` only when the membership has ended. Any other part gets it as soon as the grant is lost.
   */
  listUnsentWorkspaceIds?: () => string[];
  /** Removes everything that the part holds for `workspaceId`. */
  clearWorkspace?: (workspaceId: string) => Promise<void> | void;
  /** Stops the part's listeners, timers and requests. Stored values stay. */
  dispose?: () => void;
}
