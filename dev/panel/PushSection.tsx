// ─── PushSection ─────────────────────────────────────────────────────────────
// Emits test events from the fake push service.

import type { ReactElement } from 'react';
import { GENERAL_CHANNEL_ID } from '@domain/conversations/conversation';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useSessionState } from '@/hooks/auth/useSessionState';
import { getActiveWorkspaceId } from '@/services/auth/sessionController';
import { fakePushEvents } from '../push/fakePushService';

export function PushSection({ onEmitted }: { onEmitted: () => void }): ReactElement | null {
  const workspaceId = useSessionState(getActiveWorkspaceId);
  if (workspaceId === null) return null;

  const emitEvent = (name: keyof typeof fakePushEvents): void => {
    onEmitted();
    fakePushEvents[name].emit({
      id: 'test',
      title: 'Test push',
      body: 'This one opens #general.',
      target: { kind: 'conversation', workspaceId, conversationId: GENERAL_CHANNEL_ID },
    });
  };
  return (
    <>
      <SectionHeader title="Push" />
      <ListRow icon="notifications-outline" title="Receive a test push" onPress={() => emitEvent('received')} />
      <ListRow icon="open-outline" title="Tap a test push" onPress={() => emitEvent('opened')} />
    </>
  );
}
