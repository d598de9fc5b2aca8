// ─── useJoinCall ─────────────────────────────────────────────────────────────
// Starts, joins or returns to a conversation's call, and opens the Call screen.

import { useTranslation } from 'react-i18next';
import { DomainError } from '@domain/common/errors';
import { requestConfirmation, showErrorToast } from '@/context/overlayStore';
import { useServices, useSession } from '@/context/ServicesContext';
import { callStore, isCallInConversation, isDeviceInCall, type CallRequest } from '@/services/calls/callStore';
import { connectivityStore } from '@/services/common/connectivity';
import { registerPreload } from '@/utils/lazyComponents';
import { useUpgradePrompt } from '../billing/useUpgradePrompt';
import { useRootNavigation } from '../common/useRootNavigation';
import { useStableCallback } from '../common/useStableCallback';

registerPreload(() => import('@/services/calls/startCallSession'));

export function useJoinCall(): (request: CallRequest) => void {
  const { t } = useTranslation();
  const services = useServices();
  const { userId } = useSession();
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
    const isJoined = (): boolean => isCallInConversation(callStore.getState(), request);
    const onInterrupted = (error: DomainError): void => {
      if (error.code === 'call-upgrade-required') showUpgradePrompt('callParticipants', () => requestCall(request));
      else if (error.code === 'call-time-limit') showUpgradePrompt('callDuration');
      else showErrorToast(error);
    };
    if (!isJoined()) {
      if (!connectivityStore.getState().isOnline) throw new DomainError('call-offline');
      if (isDeviceInCall() && !(await confirmSwitch())) return;
      const { startCallSession } = await import('@/services/calls/startCallSession');
      // A second press can arrive while the code loads.
      if (!isJoined()) startCallSession(services, { userId, request, onInterrupted });
    }
    navigation.navigate('Call', { workspaceId, conversationId }, { pop: true });
  };
  const requestCall = (request: CallRequest): void => void joinCall(request).catch(showErrorToast);
  return useStableCallback(requestCall);
}
