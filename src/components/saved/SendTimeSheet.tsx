// ─── SendTimeSheet ───────────────────────────────────────────────────────────
// Asks when to send a message: a preset, the recipient's morning, or a chosen time.

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDeviceTimeZone } from '@domain/common/calendarDates';
import { DomainError } from '@domain/common/errors';
import { getDirectPeerId, type Conversation } from '@domain/conversations/conversation';
import { getPresetTime } from '@domain/saved/reminderTime';
import { assertSendTime, getNextMorning } from '@domain/scheduled/scheduledMessage';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useCurrentMinute } from '@/hooks/common/useCurrentMinute';
import { useServerClock } from '@/hooks/common/useServerClock';
import { useMemberPresence } from '@/hooks/people/usePresence';
import { spacing } from '@/theme/tokens';
import { formatDateTime } from '@/utils/formatDate';
import { formatError } from '@/utils/formatError';
import { formatFirstName } from '@/utils/formatNames';
import { Button } from '../ui/Button';
import { DateTimeInput } from '../ui/DateTimeInput';
import { RowGroupCard } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';
import { OverlayPanel } from '../ui/OverlayPanel';
import { ThemedText } from '../ui/ThemedText';

const PRESETS = ['hour', 'tomorrow', 'nextWeek'] as const;
const POPOVER_WIDTH = 340;

interface SendTimeSheetProps {
  conversation: Conversation;
  onSelect: (sendAt: number) => void;
  onClose: () => void;
}

export function SendTimeSheet({ conversation, onSelect, onClose }: SendTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { currentMember, membersById } = useMemberDirectory();
  const loadServerTime = useServerClock();
  const now = useCurrentMinute();
  const peerId = getDirectPeerId(conversation, currentMember.userId) ?? currentMember.userId;
  const peerTimeZone = useMemberPresence(peerId)?.timeZone;
  const peerMorning = peerId !== currentMember.userId && peerTimeZone ? getNextMorning(now, peerTimeZone) : null;
  const [customTime, setCustomTime] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);

  return (
    <OverlayPanel label={t('scheduled.sendLater')} popoverWidth={POPOVER_WIDTH} onClose={onClose}>
      {(closePanel) => {
        const selectTime = (getTime: (serverTime: number) => number | null): void =>
          void loadServerTime()
            .then((serverTime) => {
              const sendAt = getTime(serverTime);
              if (sendAt === null || Number.isNaN(sendAt)) throw new DomainError('time-required');
              assertSendTime(sendAt, serverTime);
              closePanel(() => onSelect(sendAt));
            })
            .catch(setError);
        return (
          <View style={styles.content}>
            <ThemedText role="heading" variant="heading">
              {t('scheduled.sendLater')}
            </ThemedText>
            <RowGroupCard>
              {PRESETS.map((preset) => (
                <ListRow
                  key={preset}
                  title={t(`saved.presets.${preset}`)}
                  description={formatDateTime(getPresetTime(preset, now, Date.now()))}
                  onPress={() => selectTime((serverTime) => getPresetTime(preset, serverTime, Date.now()))}
                />
              ))}
              {peerMorning !== null && (
                <ListRow
                  title={t('scheduled.peerMorning', { name: formatFirstName(membersById.get(peerId)) })}
                  description={t(peerTimeZone === getDeviceTimeZone() ? 'scheduled.time' : 'scheduled.ownTime', {
                    time: formatDateTime(peerMorning),
                  })}
                  onPress={() => selectTime(() => peerMorning)}
                />
              )}
            </RowGroupCard>
            <DateTimeInput
              mode="datetime"
              label={t('saved.customTime')}
              value={customTime}
              minValue={now}
              errorMessage={error === null ? undefined : formatError(error)}
              onChange={(value) => {
                setCustomTime(value);
                setError(null);
              }}
            />
            <Button label={t('scheduled.schedule')} onPress={() => selectTime(() => customTime)} />
          </View>
        );
      }}
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingHorizontal: spacing.medium, paddingVertical: spacing.small },
});
