// ─── SearchResultRow ─────────────────────────────────────────────────────────
// One search result: who wrote it, where and when, and its text and file names with the matches highlighted.

import { partition } from 'es-toolkit';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { buildExcerpt } from '@domain/search/buildExcerpt';
import type { SearchResult } from '@domain/search/searchCallables';
import { usePalette } from '@/context/PaletteContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import type { SearchResultItem } from '@/hooks/search/useSearchResults';
import { spacing } from '@/theme/tokens';
import { getParagraphStyle } from '@/utils/bidiText';
import { formatListTime } from '@/utils/formatDate';
import { formatMemberName } from '@/utils/formatNames';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { rowStyles } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { MemberAvatar } from '../workspaces/MemberAvatar';

const MAX_FILE_NAME_COUNT = 3;

interface SearchResultRowProps extends SearchResultItem {
  query: string;
  onOpen: (result: SearchResult) => void;
}

type ExcerptTextProps = ComponentProps<typeof ThemedText> & { text: string; query: string };

function ExcerptText({ text, query, ...props }: ExcerptTextProps): ReactElement {
  const matchStyle = [styles.match, { backgroundColor: usePalette().mentionFill }];
  return (
    <ThemedText {...props}>
      {buildExcerpt(text, query).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} testID="search-match" style={matchStyle}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </ThemedText>
  );
}

function FileNameList({ fileNames, query }: { fileNames: string[]; query: string }): ReactElement {
  const { t } = useTranslation();
  const matchesFirst = partition(fileNames, (name) => buildExcerpt(name, query).some(({ isMatch }) => isMatch)).flat();
  return (
    <>
      {matchesFirst.slice(0, MAX_FILE_NAME_COUNT).map((name, index) => (
        <View key={index} style={[styles.line, styles.excerpt]}>
          <Icon name="attach" size={16} tone="link" />
          <ExcerptText text={name} query={query} variant="secondary" numberOfLines={2} style={rowStyles.texts} />
        </View>
      ))}
      {fileNames.length > MAX_FILE_NAME_COUNT && (
        <ThemedText variant="secondary" tone="secondaryText" style={styles.excerpt}>
          {t('search.moreFiles', { count: fileNames.length - MAX_FILE_NAME_COUNT })}
        </ThemedText>
      )}
    </>
  );
}

export const SearchResultRow = memo(function SearchResultRow({
  result,
  conversation,
  query,
  onOpen,
}: SearchResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { sourceType, parentId, authorId, createdAt, text, fileNames } = result;
  const author = useMemberDirectory().membersById.get(authorId);
  const title = useConversationTitle(conversation);
  const location = conversation.type === 'dm' ? t('search.directLocation', { title }) : title;
  return (
    <Touchable testID="search-result" onPress={() => onOpen(result)} style={rowStyles.target}>
      <GlassCard style={styles.card}>
        <View style={styles.line}>
          <MemberAvatar userId={authorId} size={36} />
          <View style={rowStyles.texts}>
            <ThemedText variant="bodyStrong" numberOfLines={1}>
              {formatMemberName(author)}
            </ThemedText>
            <ThemedText variant="secondary" tone="secondaryText" numberOfLines={1}>
              {t(`search.locations.${parentId === null ? sourceType : 'reply'}`, { location })}
            </ThemedText>
          </View>
          <ThemedText variant="caption" tone="secondaryText" style={styles.time}>
            {formatListTime(createdAt)}
          </ThemedText>
        </View>
        {text !== '' && (
          <ExcerptText text={text} query={query} numberOfLines={3} style={[styles.excerpt, getParagraphStyle(text)]} />
        )}
        <FileNameList fileNames={fileNames} query={query} />
      </GlassCard>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.medium, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  time: { alignSelf: 'flex-start', marginTop: 3 },
  excerpt: { marginTop: 6 },
  match: { fontWeight: '700', borderRadius: 3 },
});
