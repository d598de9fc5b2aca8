// ─── ReactionSheetHost ──────────────────────────────────────────────────────
// Renders the sheet of the reaction sheet store, and closes it when the workspace closes.

import { FlashList } from '@shopify/flash-list';
import { Suspense, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Reaction } from '@domain/reactions/reactions';
import { hideReactionSheet, reactionSheetStore, type ReactionSheetOptions } from '@/context/reactionSheetStore';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { loadEmojiCatalog } from '@/hooks/reactions/useEmojiCatalog';
import { formatMemberName } from '@/utils/formatNames';
import { createLazyComponent } from '@/utils/lazyComponents';
import { FilterPills } from '../ui/FilterPills';
import { ListRow, RowSeparator } from '../ui/ListRow';
import { ListSheet } from '../ui/ListSheet';
import { MemberAvatar } from '../workspaces/MemberAvatar';
import { EmojiPicker } from './EmojiPicker';

// A popover focuses the search field only if it is there when the popover opens, so the catalog loads first.
const LazyReactionSheet = createLazyComponent(async () => {
  await loadEmojiCatalog();
  return ReactionSheet;
});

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

/** The sheet around the emoji picker or the list of reacting users. */
function ReactionSheet({ options }: { options: ReactionSheetOptions }): ReactElement {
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

export function ReactionSheetHost(): ReactElement {
  const { sheet } = useStore(reactionSheetStore);
  useEffect(() => hideReactionSheet, []);
  return <Suspense>{sheet && <LazyReactionSheet options={sheet} />}</Suspense>;
}
