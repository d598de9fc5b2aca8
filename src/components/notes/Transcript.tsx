// ─── Transcript ──────────────────────────────────────────────────────────────
// A call's transcript, with its speakers: the latest segments beside the notes, or all of them in a list.

import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CallKey } from '@domain/calls/call';
import { formatDuration } from '@domain/media/formatMedia';
import type { TranscriptSegment } from '@domain/notes/meetingNotes';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useTranscript } from '@/hooks/notes/useNotes';
import { spacing } from '@/theme/tokens';
import { getParagraphStyle } from '@/utils/bidiText';
import { formatTime } from '@/utils/formatDate';
import { formatMemberName } from '@/utils/formatNames';
import { BlockedContent } from '../messages/BlockedContent';
import { rowStyles } from '../ui/ListRow';
import { readingOrderProps } from '../ui/readingOrderProps';
import { SectionHeader } from '../ui/SectionHeader';
import { EmptyState, PendingState } from '../ui/StateViews';
import { ThemedText } from '../ui/ThemedText';
import { MemberAvatar } from '../workspaces/MemberAvatar';
import { NotesPanel } from './NotesPanel';

const LIVE_SEGMENT_COUNT = 3;

function SegmentRow({ segment: { id, speakerId, text, startedAt } }: { segment: TranscriptSegment }): ReactElement {
  const { membersById, blockedUserIds } = useMemberDirectory();
  const speech = (
    <ThemedText selectable style={getParagraphStyle(text)}>
      {text}
    </ThemedText>
  );
  return (
    <View testID="transcript-segment" style={styles.row}>
      <MemberAvatar userId={speakerId} size={28} />
      <View style={rowStyles.texts}>
        <View style={styles.byline}>
          <ThemedText variant="secondaryStrong" numberOfLines={1} style={styles.name}>
            {formatMemberName(membersById.get(speakerId))}
          </ThemedText>
          <ThemedText variant="caption" tone="secondaryText">
            {formatTime(startedAt)}
          </ThemedText>
        </View>
        {blockedUserIds.includes(speakerId) ? <BlockedContent key={id}>{speech}</BlockedContent> : speech}
      </View>
    </View>
  );
}

export function LiveTranscriptPanel({ callKey }: { callKey: CallKey }): ReactElement {
  const { t } = useTranslation();
  const { data: segments = [] } = useTranscript(callKey, LIVE_SEGMENT_COUNT);
  return (
    <NotesPanel title={t('notes.liveTranscript')}>
      {segments.length === 0 && <ThemedText tone="secondaryText">{t('notes.listening')}</ThemedText>}
      {segments.map((segment) => (
        <SegmentRow key={segment.id} segment={segment} />
      ))}
    </NotesPanel>
  );
}

interface TranscriptListProps {
  callKey: CallKey;
  transcribedSeconds: number;
  /** A live transcript opens at its end and follows new segments. */
  isLive: boolean;
}

export function TranscriptList({ callKey, transcribedSeconds, isLive }: TranscriptListProps): ReactElement {
  const { t } = useTranslation();
  const { data: segments, error } = useTranscript(callKey);
  if (!segments) return <PendingState error={error} />;
  if (segments.length === 0) {
    return (
      <EmptyState
        icon="mic-outline"
        title={t(isLive ? 'notes.listening' : 'notes.noTranscriptTitle')}
        description={t('notes.noTranscriptDescription')}
      />
    );
  }
  return (
    <FlashList
      {...readingOrderProps}
      data={segments}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SegmentRow segment={item} />}
      ListHeaderComponent={
        <SectionHeader title={t('notes.transcribedTime', { time: formatDuration(transcribedSeconds) })} />
      }
      initialScrollIndex={isLive ? segments.length - 1 : undefined}
      maintainVisibleContentPosition={isLive ? { autoscrollToBottomThreshold: 0.2 } : { disabled: true }}
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.small, paddingVertical: 6 },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  name: { flexShrink: 1 },
});
