// ─── LinkCardList ────────────────────────────────────────────────────────────
// The cards below a message's text. They derive from the current text, so an edit removes a card at once.

import { Suspense, useMemo, type ReactElement } from 'react';
import { listLinkCards } from '@domain/messages/linkCards';
import { getAppPath } from '@domain/messages/linkUrls';
import type { Message } from '@domain/messages/message';
import { listUrls } from '@domain/messages/textBlocks';
import { useServices } from '@/context/ServicesContext';
import { useTextBlocks } from '@/hooks/messages/useTextParser';
import { createLazyComponent } from '@/utils/lazyComponents';

const LinkCardView = createLazyComponent(async () => (await import('./LinkCardView')).LinkCardView);

export function LinkCardList({ message, isOnAccent }: { message: Message; isOnAccent: boolean }): ReactElement[] {
  const { webUrl } = useServices();
  const blocks = useTextBlocks(message.text);
  const cards = useMemo(
    () =>
      listLinkCards(listUrls(blocks), message.removedCardUrls).filter(({ url }) => getAppPath(url, webUrl) === null),
    [blocks, message.removedCardUrls, webUrl],
  );
  return cards.map((card) => (
    <Suspense key={`${message.id} ${card.url}`}>
      <LinkCardView card={card} message={message} isOnAccent={isOnAccent} />
    </Suspense>
  ));
}
