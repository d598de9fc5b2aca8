// ─── useSignInCompletion ─────────────────────────────────────────────────────
// Continues after a first factor: starts the session, or opens the two-step prompt.

import type { SignInResult } from '@domain/auth/authCallables';
import { useServices } from '@/context/ServicesContext';
import { signInChallengeStore } from '@/services/auth/signInChallengeStore';
import { useRootNavigation } from '../common/useRootNavigation';

export function useSignInCompletion(): (result: SignInResult) => Promise<void> {
  const { sessionController } = useServices();
  const navigation = useRootNavigation();
  return async (result) => {
    if ('customToken' in result) return sessionController.startSession(result);
    const { challengeToken, lockRemainingMs } = result;
    signInChallengeStore.setState({ challengeToken, lockEndsAt: Date.now() + lockRemainingMs });
    navigation.navigate('TwoStepPrompt');
  };
}
