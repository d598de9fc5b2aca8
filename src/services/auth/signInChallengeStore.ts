// ─── signInChallengeStore ────────────────────────────────────────────────────
// The challenge that the two-step prompt answers. It is kept in memory, since a route parameter would enter the URL.

import { createStore } from 'zustand/vanilla';

interface SignInChallengeState {
  challengeToken: string | null;
  /** On this device's clock. In the past unless the second step is locked. */
  lockEndsAt: number;
}

export const signInChallengeStore = createStore<SignInChallengeState>(() => ({ challengeToken: null, lockEndsAt: 0 }));
