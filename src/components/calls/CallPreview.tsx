// ─── CallPreview ─────────────────────────────────────────────────────────────
// Before joining a call: the user's own picture, the switches and choices of their devices, and the current
// participants.

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { useDeviceMenus } from '@/hooks/calls/useDeviceMenus';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import type { CallControls } from '@/services/calls/callState';
import { spacing } from '@/theme/tokens';
import { joinTexts } from '@/utils/bidiText';
import { formatOngoingCall } from '@/utils/formatCall';
import { formatFirstName } from '@/utils/formatNames';
import { Button } from '../ui/Button';
import { RowGroupCard } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ThemedText } from '../ui/ThemedText';
import { DeviceControlBar } from './CallControlBar';
import { UnavailableDeviceNotice } from './CallNotices';
import { TileGrid } from './TileGrid';

interface CallPreviewProps {
  conversation: ConversationListItem;
  controls: CallControls;
}

export function CallPreview({ conversation, controls }: CallPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { membersById } = useMemberDirectory();
  const isOnline = useIsOnline();
  const deviceMenus = useDeviceMenus(controls);
  const { ongoingCall: call } = conversation;
  const names = joinTexts(call?.connectedUserIds.map((userId) => formatFirstName(membersById.get(userId))) ?? [], ', ');
  const statusText = call ? t('calls.previewPeople', { names }) : t('errors.call-ended');
  return (
    <ScreenFrame>
      <ScreenHeader title={useConversationTitle(conversation)} subtitle={call && formatOngoingCall(call)} />
      <ScrollView contentContainerStyle={[styles.column, styles.content]}>
        <UnavailableDeviceNotice />
        <View style={styles.picture}>
          <TileGrid />
        </View>
        <DeviceControlBar controls={controls} />
        <RowGroupCard>
          {deviceMenus.map(({ icon, title, deviceName, openMenu }) => (
            <ListRow key={title} icon={icon} title={title} description={deviceName} onPress={openMenu} />
          ))}
        </RowGroupCard>
      </ScrollView>
      <View style={[styles.column, styles.section, styles.footer]}>
        <ThemedText role="status" variant="secondary" tone="secondaryText" numberOfLines={2} style={styles.status}>
          {isOnline ? statusText : t('errors.call-offline')}
        </ThemedText>
        <Button icon="call" label={t('calls.joinNow')} isDisabled={!call || !isOnline} onPress={controls.confirmJoin} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 560, alignSelf: 'center' },
  content: { flexGrow: 1, justifyContent: 'center' },
  picture: { flexGrow: 1, minHeight: 180, maxHeight: 420 },
  section: { gap: spacing.small, paddingHorizontal: spacing.screenEdge },
  footer: { paddingTop: spacing.small, paddingBottom: spacing.medium },
  status: { textAlign: 'center' },
});
