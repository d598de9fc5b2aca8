// ─── MessageText ─────────────────────────────────────────────────────────────
// A message's formatted text. A single paragraph, the common case, is one text element.

import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { locateMentions, type StoredText } from '@domain/messages/mentions';
import type { TextBlock } from '@domain/messages/textBlocks';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useTextBlocks } from '@/hooks/messages/useTextParser';
import { radii, spacing } from '@/theme/tokens';
import { getDirectionStyle } from '@/utils/messageDirection';
import { ThemedText } from '../ui/ThemedText';
import { MessageTextSpan, spanStyles } from './MessageTextSpan';
import { useBubbleColors } from './useBubbleColors';

const TEST_ID = 'message-text';

interface MessageTextProps extends StoredText {
  isOnAccent: boolean;
}

export function MessageText({ text, mentions, isOnAccent }: MessageTextProps): ReactElement {
  const colors = useBubbleColors(isOnAccent);
  const { membersById } = useMemberDirectory();
  const blocks = useTextBlocks(text);
  const mentionsBySpan = useMemo(
    () => locateMentions(blocks, (id) => mentions.includes(id) || membersById.get(id) !== undefined),
    [blocks, membersById, mentions],
  );
  const onlyParagraph = blocks.length === 1 ? blocks.find(({ type }) => type === 'paragraph') : undefined;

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
          </ThemedText>
        );
      case 'code':
        return (
          <View key={index} style={[styles.code, { backgroundColor: colors.inset }]}>
            <ThemedText variant="secondary" tone={colors.textTone} style={spanStyles.code}>
              {block.text}
            </ThemedText>
          </View>
        );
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
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.small },
  code: { padding: spacing.small, borderRadius: radii.small },
  quote: { paddingStart: spacing.small, borderStartWidth: 3 },
  mirroredQuote: { paddingEnd: spacing.small, borderEndWidth: 3 },
  listItem: { flexDirection: 'row', gap: 6 },
  mirroredListItem: { flexDirection: 'row-reverse' },
  marker: { minWidth: 12, fontVariant: ['tabular-nums'] },
  itemContent: { flexShrink: 1 },
});
