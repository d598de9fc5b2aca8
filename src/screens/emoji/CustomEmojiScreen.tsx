// ─── CustomEmojiScreen ───────────────────────────────────────────────────────
// Lists, adds and removes the workspace's own emoji.

import { sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesNameFilter } from '@domain/common/text';
import { CustomEmojiImage } from '@/components/emoji/CustomEmojiImage';
import { CustomEmojiForm } from '@/components/media/uploads/CustomEmojiForm';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FilterInput } from '@/components/ui/FilterInput';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { ThemedText } from '@/components/ui/ThemedText';
import { requestConfirmation } from '@/context/overlayStore';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useCustomEmojis, useRemoveCustomEmojiMutation } from '@/hooks/emoji/useCustomEmojis';

const IMAGE_SIZE = 32;
/** Each row reads its image. */
const MAX_LISTED_COUNT = 30;

export function CustomEmojiScreen(): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspace().id;
  const { emojis, error } = useCustomEmojis();
  const [filter, setFilter] = useState('');
  const removeMutation = useRemoveCustomEmojiMutation();
  const matches = sortBy(emojis ?? [], ['name']).filter(({ name }) => matchesNameFilter(`:${name}:`, filter));

  const confirmRemoval = async (name: string): Promise<void> => {
    const texts = {
      title: t('emoji.removeTitle', { name }),
      description: t('emoji.removeWarning'),
      confirmLabel: t('common.delete'),
    };
    if (await requestConfirmation({ ...texts, isDestructive: true })) removeMutation.mutate({ workspaceId, name });
  };
  return (
    <DetailScreen title={t('emoji.title')}>
      <CustomEmojiForm />
      {!emojis && <PendingState error={error} />}
      {emojis?.length === 0 && (
        <EmptyState icon="happy-outline" title={t('emoji.emptyTitle')} description={t('emoji.emptyDescription')} />
      )}
      {(matches.length > MAX_LISTED_COUNT || filter !== '') && (
        <FilterInput label={t('reactions.search')} value={filter} onChangeText={setFilter} />
      )}
      {matches.slice(0, MAX_LISTED_COUNT).map(({ name }) => (
        <ListRow
          key={name}
          title={`:${name}:`}
          leading={<CustomEmojiImage name={name} size={IMAGE_SIZE} fallback={null} />}
          trailing={
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={t('emoji.remove', { name })}
              onPress={() => void confirmRemoval(name)}
            />
          }
        />
      ))}
      {matches.length > MAX_LISTED_COUNT && (
        <ThemedText variant="secondary" tone="secondaryText">
          {t('emoji.unlistedCount', { count: matches.length - MAX_LISTED_COUNT })}
        </ThemedText>
      )}
    </DetailScreen>
  );
}
