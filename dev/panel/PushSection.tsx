// ─── PushSection ─────────────────────────────────────────────────────────────
// Emits test events from the fake push service, or switches a browser to its production adapter.

import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { GENERAL_CHANNEL_ID } from '@domain/conversations/conversation';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/context/ServicesContext';
import { useSessionState } from '@/hooks/auth/useSessionState';
import { getActiveWorkspaceId } from '@/services/auth/sessionController';
import { fakePushEvents } from '../push/fakePushService';
import { PUSH_STORAGE_KEYS } from '../push/pushStorageKeys';

function selectBrowserAdapter(isSelected: boolean): void {
  localStorage.setItem(PUSH_STORAGE_KEYS.useBrowserAdapter, String(isSelected));
  location.reload();
}

export function PushSection({ onEmitted }: { onEmitted: () => void }): ReactElement | null {
  const usesBrowserAdapter = useServices().pushService.deliverLocally !== undefined;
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
      {!usesBrowserAdapter && (
        <>
          <ListRow icon="notifications-outline" title="Receive a test push" onPress={() => emitEvent('received')} />
          <ListRow icon="open-outline" title="Tap a test push" onPress={() => emitEvent('opened')} />
        </>
      )}
      {Platform.OS === 'web' && (
        <SwitchRow
          title="Use the browser’s own notifications"
          value={usesBrowserAdapter}
          onChange={selectBrowserAdapter}
        />
      )}
    </>
  );
}
