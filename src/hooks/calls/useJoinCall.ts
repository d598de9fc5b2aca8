// ─── useJoinCall ─────────────────────────────────────────────────────────────
// Starts, joins or returns to a conversation's call, and opens the Call screen.

import { DomainError } from '@domain/common/errors';
import { requestConfirmation, showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { hasJoinedCall, isCallInConversation, type CallRequest } from '@/services/calls/callState';
import { connectivityStore, getOfflineReason } from '@/services/common/connectivity';
import { useUpgradePrompt } from '../billing/useUpgradePrompt';
import { useRootNavigation } from '../common/useRootNavigation';
import { useStableCallback } from '../common/useStableCallback';

export function useJoinCall(): (request: CallRequest) => void {
  const { t } = useTranslation();
  const { calls } = useSession();
  const navigation = useRootNavigation();
  const showUpgradePrompt = useUpgradePrompt();

  const confirmSwitch = (): Promise<boolean> =>
    requestConfirmation({
      title: t('calls.switchTitle'),
      description: t('calls.switchDescription'),
      confirmLabel: t('calls.switchConfirm'),
    });
  const joinCall = async (request: CallRequest): Promise<void> => {
    const { workspaceId, conversationId } = request;
    const state = calls.store.getState();
    const onInterrupted = (error: DomainError): void => {
      if (error.code === 'call-upgrade-required') showUpgradePrompt('callParticipants', () => requestCall(request));
      else if (error.code === 'call-time-limit') showUpgradePrompt('callDuration');
      else showErrorToast(error);
    };
    if (!isCallInConversation(state, request)) {
      const offlineReason = getOfflineReason(connectivityStore.getState());
      if (offlineReason) throw new DomainError(offlineReason === 'offline' ? 'call-offline' : offlineReason);
      if (hasJoinedCall(state) && !(await confirmSwitch())) return;
      await calls.openCall(request, onInterrupted);
    } else if (!request.hasPreview) {
      // The user has accepted an invitation during the preview.
      state.controls?.confirmJoin();
    }
    navigation.navigate('Call', { workspaceId, conversationId }, { pop: true });
  };
  const requestCall = (request: CallRequest): void => void joinCall(request).catch(showErrorToast);
  return useStableCallback(requestCall);
}
