// ─── LinkCardList ────────────────────────────────────────────────────────────
// The cards below a message's text. They derive from the current text, so an edit removes a card at once.

import { useMemo, type ReactElement } from 'react';
import { listLinkCards } from '@domain/messages/linkCards';
import { getAppPath } from '@domain/messages/linkUrls';
import type { Message } from '@domain/messages/message';
import { listLinkedMessages } from '@domain/messages/messageLink';
import { listUrls } from '@domain/messages/textBlocks';
import { useServices } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useTextBlocks } from '@/hooks/messages/useTextParser';
import { LinkCardView } from './LinkCardView';
import { LinkedMessageCard } from './LinkedMessageCard';

export function LinkCardList({ message, isOnAccent }: { message: Message; isOnAccent: boolean }): ReactElement[] {
  const { webUrl } = useServices();
  const workspaceId = useWorkspace().id;
  const blocks = useTextBlocks(message.text);
  const cards = useMemo(
    () =>
      listLinkCards(listUrls(blocks), message.removedCardUrls).filter(({ url }) => getAppPath(url, webUrl) === null),
    [blocks, message.removedCardUrls, webUrl],
  );
  const locations = useMemo(
    () => listLinkedMessages(listUrls(blocks), webUrl, workspaceId),
    [blocks, webUrl, workspaceId],
  );
  const messageCards = locations.map((location) => (
    <LinkedMessageCard
      key={`${message.id} ${location.conversationId} ${location.messageId}`}
      location={location}
      isOnAccent={isOnAccent}
    />
  ));
  const linkCards = cards.map((card) => (
    <LinkCardView key={`${message.id} ${card.url}`} card={card} message={message} isOnAccent={isOnAccent} />
  ));
  return [...messageCards, ...linkCards];
}
