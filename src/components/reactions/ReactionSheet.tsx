// ─── ReactionSheet ──────────────────────────────────────────────────────────
// The sheet around the emoji picker or the list of who reacted.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hideReactionSheet, type ReactionSheetOptions } from '@/context/reactionSheetStore';
import { ListSheet } from '../ui/ListSheet';
import { EmojiPicker } from './EmojiPicker';
import { ReactionDetails } from './ReactionDetails';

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
