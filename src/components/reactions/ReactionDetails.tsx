// ─── ReactionDetails ────────────────────────────────────────────────────────
// Who reacted to a message, by emoji.

import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reaction } from '@domain/reactions/reactions';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { formatMemberName } from '@/utils/formatNames';
import { FilterPills } from '../ui/FilterPills';
import { ListRow, RowSeparator } from '../ui/ListRow';
import { MemberAvatar } from '../workspaces/MemberAvatar';

interface ReactionDetailsProps {
  reactions: Reaction[];
  initialEmoji?: string;
}

export function ReactionDetails({ reactions, initialEmoji }: ReactionDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { membersById } = useMemberDirectory();
  const [selectedEmoji, setSelectedEmoji] = useState(initialEmoji ?? reactions[0]?.emoji ?? '');
  const listUserIds = (emoji: string): string[] =>
    reactions.find((reaction) => reaction.emoji === emoji)?.userIds ?? [];
  return (
    <>
      <FilterPills
        values={reactions.map(({ emoji }) => emoji)}
        selectedValue={selectedEmoji}
        getLabel={(emoji) => t('reactions.chip', { emoji, count: listUserIds(emoji).length })}
        onSelect={setSelectedEmoji}
      />
      <FlashList
        key={selectedEmoji}
        data={listUserIds(selectedEmoji)}
        keyExtractor={(userId) => userId}
        ItemSeparatorComponent={RowSeparator}
        renderItem={({ item: userId }) => (
          <ListRow title={formatMemberName(membersById.get(userId))} leading={<MemberAvatar userId={userId} />} />
        )}
      />
    </>
  );
}
