// ─── ConversationSearchScreen ────────────────────────────────────────────────
// Search that starts within one conversation, opened from its header.

import type { ReactElement } from 'react';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { SearchPanel } from '@/components/search/SearchPanel';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { useTranslation } from '@/context/TranslationContext';
import { useIsScreenVisible } from '@/hooks/common/useLayout';
import type { ScreenProps } from '@/types/navigation';

export function ConversationSearchScreen({ route }: ScreenProps<'ConversationSearch'>): ReactElement {
  const { t } = useTranslation();
  const isVisible = useIsScreenVisible();
  return (
    <ConversationGate conversationId={route.params.conversationId}>
      {({ id }) => (
        <DetailScreen isScrollable={false} title={t('search.title')}>
          <SearchPanel key={id} conversationId={id} isActive={isVisible} />
        </DetailScreen>
      )}
    </ConversationGate>
  );
}
