// ─── MessageHoverArea ────────────────────────────────────────────────────────
// The container of a message's row. A phone has no hover, so it shows no toolbar.

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { MessageActions } from '@/hooks/messages/useMessageActions';
import type { ListedMessage } from '@/services/messages/timelineRows';

export interface MessageHoverAreaProps extends ListedMessage {
  actions: MessageActions;
  /** The toolbar is positioned opposite the bubble. */
  toolbarSide: 'start' | 'end';
  children: ReactNode;
}

export function MessageHoverArea({ children }: MessageHoverAreaProps): ReactElement {
  return <View testID="message-row">{children}</View>;
}
