// ─── MessageText ─────────────────────────────────────────────────────────────
// A message's formatted text. A single paragraph, the common case, is one text element.

import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { locateMentions } from '@domain/messages/mentions';
import type { MessageContent } from '@domain/messages/message';
import type { TextBlock, TextSpan } from '@domain/messages/textBlocks';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useTextBlocks } from '@/hooks/messages/useTextParser';
import { radii, spacing } from '@/theme/tokens';
import { ThemedText } from '../ui/ThemedText';
import { MessageTextSpan, spanStyles } from './MessageTextSpan';
import { useBubbleColors } from './useBubbleColors';

interface MessageTextProps extends Pick<MessageContent, 'text' | 'mentions'> {
  isOnAccent: boolean;
}

export function MessageText({ text, mentions, isOnAccent }: MessageTextProps): ReactElement {
  const colors = useBubbleColors(isOnAccent);
  const { membersById } = useMemberDirectory();
  const blocks = useTextBlocks(text);
  const mentionsBySpan = useMemo(() => locateMentions(blocks, mentions, membersById), [blocks, membersById, mentions]);

  const renderSpan = (span: TextSpan, index: number): ReactNode => (
    <MessageTextSpan key={index} span={span} mentions={mentionsBySpan.get(span) ?? []} colors={colors} />
  );

  const renderBlock = (block: TextBlock, index: number): ReactNode => {
    switch (block.type) {
      case 'paragraph':
        return (
          <ThemedText key={index} tone={colors.textTone}>
            {block.spans.map(renderSpan)}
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
          <View key={index} style={[styles.blocks, styles.quote, { borderColor: colors.link }]}>
            {block.blocks.map(renderBlock)}
          </View>
        );
      case 'list':
        return (
          <View key={index} role="list">
            {block.items.map((item, itemIndex) => (
              <View key={itemIndex} role="listitem" style={styles.listItem}>
                <ThemedText tone={colors.textTone} style={styles.marker}>
                  {item.marker}
                </ThemedText>
                <View style={styles.itemContent}>{item.blocks.map(renderBlock)}</View>
              </View>
            ))}
          </View>
        );
    }
  };

  const [firstBlock] = blocks;
  return blocks.length === 1 && firstBlock?.type === 'paragraph' ? (
    <ThemedText testID="message-text" tone={colors.textTone}>
      {firstBlock.spans.map(renderSpan)}
    </ThemedText>
  ) : (
    <View testID="message-text" style={styles.blocks}>
      {blocks.map(renderBlock)}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.small },
  code: { padding: spacing.small, borderRadius: radii.small },
  quote: { paddingStart: spacing.small, borderStartWidth: 3 },
  listItem: { flexDirection: 'row', gap: 6 },
  marker: { minWidth: 12, fontVariant: ['tabular-nums'] },
  itemContent: { flexShrink: 1 },
});
