// ─── SavedMessageList ────────────────────────────────────────────────────────
// The Saved filter of Home: pending reminders by time, then the other saved messages, latest first.

import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/context/overlayStore';
import { useSavedMessages } from '@/hooks/saved/useSavedMessages';
import { CardList } from '../ui/CardList';
import { SavedMessageCard } from './SavedMessageCard';

export function SavedMessageList(): ReactElement {
  const { t } = useTranslation();
  const { savedMessages, error, removeSavedMessage } = useSavedMessages();
  return (
    <CardList
      items={savedMessages && sortBy(savedMessages, [({ remindAt }) => remindAt ?? Infinity])}
      error={error}
      emptyState={{ icon: 'bookmark-outline', title: t('saved.emptyTitle'), description: t('saved.emptyDescription') }}
      getKey={({ id }) => id}
      renderCard={(savedMessage) => (
        <SavedMessageCard
          saved={savedMessage}
          onRemove={() => void removeSavedMessage(savedMessage).catch(showErrorToast)}
        />
      )}
    />
  );
}
