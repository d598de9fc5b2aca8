// ─── SearchResultRow ─────────────────────────────────────────────────────────
// One search result: its author, conversation and time, and its text and file names with the matches highlighted.

import { partition } from 'es-toolkit';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { buildExcerpt } from '@domain/search/buildExcerpt';
import type { MessageResult, RecordResult } from '@domain/search/searchCallables';
import { usePalette } from '@/context/PaletteContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import type { SearchResultItem } from '@/hooks/search/useSearchResults';
import { spacing } from '@/theme/tokens';
import { getParagraphStyle, joinTexts } from '@/utils/bidiText';
import { formatListTime } from '@/utils/formatDate';
import { formatConversationTitle, formatSenderName } from '@/utils/formatNames';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { rowStyles } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { MemberAvatar } from '../workspaces/MemberAvatar';

const MAX_FILE_NAME_COUNT = 3;
const RECORD_ICONS = {
  decision: { open: 'ribbon', closed: 'swap-horizontal' },
  task: { open: 'checkbox-outline', closed: 'checkbox' },
  meeting: { open: 'videocam', closed: 'videocam' },
} as const;

interface SearchResultRowProps extends SearchResultItem {
  query: string;
  onPress: () => void;
}

type ExcerptTextProps = ComponentProps<typeof ThemedText> & { text: string; query: string };

function ExcerptText({ text, query, ...props }: ExcerptTextProps): ReactElement {
  const matchStyle = [styles.match, { backgroundColor: usePalette().mentionFill }];
  const segments = useMemo(() => buildExcerpt(text, query), [query, text]);
  return (
    <ThemedText {...props}>
      {segments.map((segment, index) =>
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

interface ContentProps<Result> {
  result: Result;
  query: string;
  authorName: string;
  location: string | undefined;
}

/** A decision, a task or a meeting's title, whose text is its heading. */
function RecordContent({
  result,
  query,
  authorName,
  location,
}: ContentProps<RecordResult | MessageResult>): ReactElement {
  const { t } = useTranslation();
  const type = 'recordId' in result ? result.sourceType : 'meeting';
  const isClosed = 'recordId' in result && result.isClosed;
  const [title = '', ...descriptionLines] = result.text.split('\n');
  const status = isClosed && t(type === 'task' ? 'search.doneTask' : 'search.replacedDecision');
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon
          name={RECORD_ICONS[type][isClosed ? 'closed' : 'open']}
          size={22}
          tone={type === 'decision' && !isClosed ? 'decision' : 'link'}
        />
      </View>
      <View style={rowStyles.texts}>
        <ExcerptText
          text={title}
          query={query}
          variant="bodyStrong"
          numberOfLines={3}
          style={isClosed && styles.closed}
        />
        {descriptionLines.length > 0 && (
          <ExcerptText text={descriptionLines.join(' ')} query={query} variant="secondary" numberOfLines={2} />
        )}
        <ThemedText variant="secondary" tone="secondaryText" numberOfLines={2}>
          {joinTexts([status, location, authorName, formatListTime(result.createdAt)])}
        </ThemedText>
      </View>
    </View>
  );
}

function MessageContent({ result, query, authorName, location }: ContentProps<MessageResult>): ReactElement {
  const { t } = useTranslation();
  const { sourceType, parentId, authorId, createdAt, text, fileNames } = result;
  const isNotes = sourceType === 'meetingNote' || sourceType === 'transcript';
  const messageType = parentId === null ? 'message' : 'reply';
  return (
    <>
      <View style={styles.line}>
        <MemberAvatar userId={authorId} size={36} />
        <View style={rowStyles.texts}>
          <ThemedText variant="bodyStrong" numberOfLines={1}>
            {authorName}
          </ThemedText>
          <ThemedText variant="secondary" tone="secondaryText" numberOfLines={1}>
            {t(`search.locations.${isNotes ? sourceType : messageType}`, { location })}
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
    </>
  );
}

export function SearchResultRow({ result, conversation, query, onPress }: SearchResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { membersById, currentMember } = useMemberDirectory();
  const title = conversation && formatConversationTitle(conversation, membersById, currentMember.userId);
  const location = conversation?.type === 'dm' ? t('search.directLocation', { title }) : title;
  const props = { query, location, authorName: formatSenderName(membersById.get(result.authorId)) };
  return (
    <Touchable testID="search-result" onPress={onPress} style={rowStyles.target}>
      <GlassCard style={styles.card}>
        {'recordId' in result || result.sourceType === 'meeting' ? (
          <RecordContent result={result} {...props} />
        ) : (
          <MessageContent result={result} {...props} />
        )}
      </GlassCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.medium, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  icon: { width: 36, alignItems: 'center' },
  closed: { textDecorationLine: 'line-through' },
  time: { alignSelf: 'flex-start', marginTop: 3 },
  excerpt: { marginTop: 6 },
  match: { fontWeight: '700', borderRadius: 3 },
});
