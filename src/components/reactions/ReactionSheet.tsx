// ─── ReactionSheet ──────────────────────────────────────────────────────────
// The sheet around the emoji picker or the list of reacting users.

import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import type { Reaction } from '@domain/reactions/reactions';
import { hideReactionSheet, type ReactionSheetOptions } from '@/context/reactionSheetStore';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { formatMemberName } from '@/utils/formatNames';
import { FilterPills } from '../ui/FilterPills';
import { ListRow, RowSeparator } from '../ui/ListRow';
import { ListSheet } from '../ui/ListSheet';
import { readingOrderProps } from '../ui/readingOrderProps';
import { MemberAvatar } from '../workspaces/MemberAvatar';
import { EmojiPicker } from './EmojiPicker';

interface ReactionDetailsProps {
  reactions: Reaction[];
  initialEmoji?: string;
}

/** The users who reacted to a message, by emoji. */
function ReactionDetails({ reactions, initialEmoji }: ReactionDetailsProps): ReactElement {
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
        {...readingOrderProps}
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

export function ReactionSheet({ options }: { options: ReactionSheetOptions }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSheet title={t(`reactions.${options.type}Title`)} onClose={hideReactionSheet}>
      {(closeSheet) =>
        options.type === 'picker' ? (
          <EmojiPicker onSelect={(emoji) => closeSheet(() => options.onSelect(emoji))} />
        ) : (
          <ReactionDetails reactions={options.reactions} initialEmoji={options.initialEmoji} />
        )
      }
    </ListSheet>
  );
}
