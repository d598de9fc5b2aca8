// ─── CodeBlock ───────────────────────────────────────────────────────────────
// Fenced code on a neutral fill. Its lines scroll horizontally instead of wrapping, and a long block starts collapsed.

import { useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, Text, View } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { useTranslation } from '@/context/TranslationContext';
import { copyToClipboard } from '@/hooks/common/copyToClipboard';
import { useCodeTokens } from '@/hooks/messages/useCodeTokens';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { collapseCode, countLines } from '@/utils/collapseText';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { spanStyles } from './MessageTextSpan';
import { ShowAllButton } from './ShowAllButton';

interface CodeBlockProps {
  text: string;
  language?: string;
  isOnAccent: boolean;
}

export function CodeBlock({ text, language, isOnAccent }: CodeBlockProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  // A recycled row receives another text, which starts collapsed.
  const [expandedText, setExpandedText] = useState<string | null>(null);
  const collapsedText = expandedText === text ? null : collapseCode(text);
  const shownText = collapsedText ?? text;
  const tokens = useCodeTokens(shownText, language);
  return (
    <View testID="code-block" style={[styles.block, { backgroundColor: isOnAccent ? palette.surface : palette.code }]}>
      <ScrollView
        key={text}
        horizontal
        tabIndex={0}
        role="group"
        aria-label={t('messages.code')}
        style={styles.scroller}
      >
        <ThemedText variant="secondary" style={[spanStyles.code, styles.code]}>
          {tokens?.map((token, index) =>
            token.category === null ? (
              token.text
            ) : (
              <Text key={index} style={{ color: palette.syntax[token.category] }}>
                {token.text}
              </Text>
            ),
          ) ?? shownText}
        </ThemedText>
      </ScrollView>
      <View style={styles.footer}>
        {collapsedText !== null && (
          <ShowAllButton
            label={t('messages.showAllLines', { count: countLines(text) })}
            tone="link"
            onPress={() => setExpandedText(text)}
          />
        )}
        <Touchable aria-label={t('messages.copyCode')} onPress={() => copyToClipboard(text)} style={styles.copyButton}>
          <Icon name="copy-outline" size={16} tone="link" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { maxWidth: '100%', paddingTop: spacing.small, borderRadius: radii.small },
  scroller: { flexGrow: 0 },
  code: { paddingHorizontal: 10, ...Platform.select({ web: { maxWidth: Number.MAX_SAFE_INTEGER } }) },
  footer: { flexDirection: 'row', paddingStart: 10 },
  copyButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginVertical: -spacing.small,
    marginStart: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
});
