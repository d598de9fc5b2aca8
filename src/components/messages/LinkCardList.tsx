// ─── LinkCardList ────────────────────────────────────────────────────────────
// The cards below a message's text. They derive from the current text, so an edit removes a card at once.

import { Suspense, useMemo, type ReactElement } from 'react';
import { listLinkCards } from '@domain/messages/linkCards';
import { getAppPath } from '@domain/messages/linkUrls';
import type { Message } from '@domain/messages/message';
import { listLinkedMessages } from '@domain/messages/messageLink';
import { listUrls } from '@domain/messages/textBlocks';
import { useServices } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useTextBlocks } from '@/hooks/messages/useTextParser';
import { createLazyComponent } from '@/utils/lazyComponents';

const LinkCardView = createLazyComponent(async () => (await import('./LinkCardView')).LinkCardView);
const LinkedMessageCard = createLazyComponent(async () => (await import('./LinkedMessageCard')).LinkedMessageCard);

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
    <Suspense key={`${message.id} ${location.conversationId} ${location.messageId}`}>
      <LinkedMessageCard location={location} isOnAccent={isOnAccent} />
    </Suspense>
  ));
  const linkCards = cards.map((card) => (
    <Suspense key={`${message.id} ${card.url}`}>
      <LinkCardView card={card} message={message} isOnAccent={isOnAccent} />
    </Suspense>
  ));
  return [...messageCards, ...linkCards];
}
