// ─── useDecisionNavigation ───────────────────────────────────────────────────
// Opens a decision, or the form that marks a message or a line as one.

import { StackActions } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import type { DecisionKey } from '@domain/decisions/decision';
import type { RecordSource } from '@domain/tasks/recordSource';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useRootNavigation } from '../common/useRootNavigation';
import { getTitleQueryKey } from './useTaskNavigation';

interface DecisionNavigation {
  openDecision: (key: DecisionKey) => void;
  /** `text` replaces the statement that a message would prefill. It stays in memory and out of the URL. */
  openNewDecision: (source: RecordSource, text?: string) => void;
}

export function useDecisionNavigation(): DecisionNavigation {
  const navigation = useRootNavigation();
  const { queryClient } = useSession();
  const workspaceId = useWorkspace().id;
  return {
    openDecision: (key) => navigation.navigate('DecisionDetails', key),
    openNewDecision: (source, text) => {
      const titleId = text && randomUUID();
      if (titleId) queryClient.setQueryData(getTitleQueryKey(workspaceId, titleId), text);
      navigation.dispatch(StackActions.push('NewDecision', { workspaceId, ...source, ...(titleId && { titleId }) }));
    },
  };
}
