// ─── MemberCallButton ────────────────────────────────────────────────────────
// The profile card's button for a voice call in the DM with that person.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useJoinCall } from '@/hooks/calls/useJoinCall';
import { useOpenDirectConversation } from '@/hooks/conversations/useOpenDirectConversation';
import { Button } from '../ui/Button';

export function MemberCallButton({ userId, style }: { userId: string; style: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const joinCall = useJoinCall();
  const openConversationMutation = useOpenDirectConversation((key) =>
    joinCall({ ...key, kind: 'voice', callId: null }),
  );
  return (
    <Button
      variant="secondary"
      icon="call-outline"
      label={t('calls.call')}
      isLoading={openConversationMutation.isPending}
      onPress={() => openConversationMutation.mutate(userId)}
      style={style}
    />
  );
}
