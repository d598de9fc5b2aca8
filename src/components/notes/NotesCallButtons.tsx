// ─── NotesCallButtons ────────────────────────────────────────────────────────
// Replaces the minimized call, which would cover the notes' controls, while the notes fill the screen.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConversationKey } from '@domain/conversations/conversation';
import { useJoinCall } from '@/hooks/calls/useJoinCall';
import { useIsWideLayout } from '@/hooks/common/useLayout';
import { useCallState } from '@/hooks/calls/useCallState';
import { isCallInConversation } from '@/services/calls/callState';
import { IconButton } from '../ui/IconButton';

export function NotesCallButtons({ conversationKey }: { conversationKey: ConversationKey }): ReactElement | null {
  const { t } = useTranslation();
  const joinCall = useJoinCall();
  const request = useCallState((state) => (isCallInConversation(state, conversationKey) ? state.request : null));
  const isMuted = useCallState((state) => state.isMuted);
  const controls = useCallState((state) => state.controls);
  if (useIsWideLayout() || !request) return null;
  return (
    <>
      <IconButton
        isRepeatable
        icon={isMuted ? 'mic-off' : 'mic'}
        label={t(isMuted ? 'calls.unmute' : 'calls.mute')}
        onPress={() => controls?.setMuted(!isMuted)}
      />
      <IconButton variant="accent" icon="call" label={t('calls.returnToCall')} onPress={() => joinCall(request)} />
    </>
  );
}
