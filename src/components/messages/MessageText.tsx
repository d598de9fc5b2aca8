// ─── MessageText ─────────────────────────────────────────────────────────────
// A message's formatted text. A single paragraph, the common case, is one text element.

import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isBroadcastMention, isGroupId, locateMentions, type StoredText } from '@domain/messages/mentions';
import type { TextBlock } from '@domain/messages/textBlocks';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useTextBlocks } from '@/hooks/messages/useTextParser';
import { spacing } from '@/theme/tokens';
import { collapseBlocks } from '@/utils/collapseText';
import { getDirectionStyle } from '@/utils/messageDirection';
import { ThemedText } from '../ui/ThemedText';
import { CodeBlock } from './CodeBlock';
import { MessageTextSpan } from './MessageTextSpan';
import { ShowAllButton } from './ShowAllButton';
import { useBubbleColors } from './useBubbleColors';

const TEST_ID = 'message-text';

interface MessageTextProps extends StoredText {
  isOnAccent: boolean;
  /** The width that is reserved at the end of the last paragraph. */
  trailingWidth?: number;
}

export function MessageText({ text, mentions, isOnAccent, trailingWidth }: MessageTextProps): ReactElement {
  const { t } = useTranslation();
  const colors = useBubbleColors(isOnAccent);
  const { membersById } = useMemberDirectory();
  const allBlocks = useTextBlocks(text);
  // A recycled row receives another text, which starts collapsed.
  const [expandedText, setExpandedText] = useState<string | null>(null);
  const blocks = useMemo(
    () => (expandedText === text ? allBlocks : (collapseBlocks(allBlocks) ?? allBlocks)),
    [allBlocks, expandedText, text],
  );
  const isCollapsed = blocks !== allBlocks;
  const mentionsBySpan = useMemo(
    () =>
      locateMentions(
        blocks,
        (id) =>
          mentions.includes(id) || isGroupId(id) || (!isBroadcastMention(id) && membersById.get(id) !== undefined),
      ),
    [blocks, membersById, mentions],
  );
  const onlyParagraph =
    blocks.length === 1 && !isCollapsed ? blocks.find(({ type }) => type === 'paragraph') : undefined;

  const renderBlock = (block: TextBlock, index: number): ReactElement => {
    const directionStyle = getDirectionStyle(block);
    const isRightToLeft = directionStyle !== undefined;
    switch (block.type) {
      case 'paragraph':
        return (
          <ThemedText
            key={index}
            testID={block === onlyParagraph ? TEST_ID : undefined}
            tone={colors.textTone}
            style={directionStyle}
          >
            {block.spans.map((span, spanIndex) => (
              <MessageTextSpan
                key={spanIndex}
                span={span}
                mentions={mentionsBySpan.get(span) ?? []}
                colors={colors}
                isRightToLeft={isRightToLeft}
              />
            ))}
            {trailingWidth !== undefined && block === blocks.at(-1) && (
              <View style={{ width: trailingWidth, height: 1 }} />
            )}
          </ThemedText>
        );
      case 'code':
        return <CodeBlock key={index} text={block.text} language={block.language} isOnAccent={isOnAccent} />;
      case 'quote':
        return (
          <View
            key={index}
            style={[styles.blocks, isRightToLeft ? styles.mirroredQuote : styles.quote, { borderColor: colors.link }]}
          >
            {block.blocks.map(renderBlock)}
          </View>
        );
      case 'list':
        return (
          <View key={index} role="list">
            {block.items.map((item, itemIndex) => (
              <View key={itemIndex} role="listitem" style={[styles.listItem, isRightToLeft && styles.mirroredListItem]}>
                <ThemedText tone={colors.textTone} style={[styles.marker, directionStyle]}>
                  {item.marker}
                </ThemedText>
                <View style={styles.itemContent}>{item.blocks.map(renderBlock)}</View>
              </View>
            ))}
          </View>
        );
    }
  };

  if (onlyParagraph) return renderBlock(onlyParagraph, 0);
  return (
    <View testID={TEST_ID} style={styles.blocks}>
      {blocks.map(renderBlock)}
      {isCollapsed && (
        <ShowAllButton label={t('messages.showMore')} tone={colors.linkTone} onPress={() => setExpandedText(text)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.small },
  quote: { paddingStart: spacing.small, borderStartWidth: 3 },
  mirroredQuote: { paddingEnd: spacing.small, borderEndWidth: 3 },
  listItem: { flexDirection: 'row', gap: 6 },
  mirroredListItem: { flexDirection: 'row-reverse' },
  marker: { minWidth: 12, fontVariant: ['tabular-nums'] },
  itemContent: { flexShrink: 1 },
});
