// ─── FavoriteSwitchRow ───────────────────────────────────────────────────────
// Adds a conversation to the user's favourites, or removes it.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getConversationKey } from '@domain/conversations/conversation';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { useSaveFavorite } from '@/hooks/conversations/useSaveFavorite';
import { SwitchRow } from '../ui/SwitchRow';

export function FavoriteSwitchRow({ conversation }: { conversation: ConversationListItem }): ReactElement {
  const { t } = useTranslation();
  const saveMutation = useSaveFavorite(getConversationKey(conversation));
  return (
    <SwitchRow
      icon={conversation.isFavorite ? 'star' : 'star-outline'}
      title={t('conversations.favorite')}
      description={t('conversations.favoriteDescription')}
      value={conversation.isFavorite}
      onChange={(isFavorite) => saveMutation.mutate(isFavorite)}
    />
  );
}
