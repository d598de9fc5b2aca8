// ─── ConversationIcon ────────────────────────────────────────────────────────
// The symbol or avatar that represents a conversation.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDirectPeerId, type Conversation } from '@domain/conversations/conversation';
import { useSession } from '@/context/ServicesContext';
import type { IconName } from '@/types/icons';
import { PresenceAvatar } from '../people/PresenceAvatar';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ThemedText, type Tone } from '../ui/ThemedText';

interface ConversationIconProps {
  conversation: Conversation;
  /** With a size, a symbol has no tile. */
  size?: number;
  tone?: Tone;
}

export function SymbolIcon({ icon, size, tone }: { icon: IconName | '#'; size: number; tone: Tone }): ReactElement {
  return (
    <View aria-hidden style={[styles.symbol, { width: size, height: size }]}>
      {icon === '#' ? (
        <ThemedText variant={size > 20 ? 'heading' : 'bodyStrong'} tone={tone} allowFontScaling={false}>
          #
        </ThemedText>
      ) : (
        <Icon name={icon} size={size > 20 ? 18 : 16} tone={tone} />
      )}
    </View>
  );
}

function getSymbol({ archivedAt, isPublic, type }: Conversation): IconName | '#' {
  if (archivedAt !== null) return 'archive-outline';
  if (isPublic) return '#';
  return type === 'channel' ? 'lock-closed-outline' : 'people-outline';
}

export function ConversationIcon({ conversation, size, tone = 'link' }: ConversationIconProps): ReactElement {
  const peerId = getDirectPeerId(conversation, useSession().userId);
  if (peerId !== null && conversation.archivedAt === null) return <PresenceAvatar userId={peerId} size={size} />;
  const symbol = getSymbol(conversation);
  if (size !== undefined) return <SymbolIcon icon={symbol} size={size} tone={tone} />;
  return symbol === '#' ? <IconTile character="#" /> : <IconTile icon={symbol} />;
}

const styles = StyleSheet.create({
  symbol: { alignItems: 'center', justifyContent: 'center' },
});
