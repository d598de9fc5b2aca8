// ─── CallHeader ──────────────────────────────────────────────────────────────
// The Call screen's title, timer and size, with the buttons to minimize, share, choose devices and list the people.

import { Suspense, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { showActionMenu } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useCallTimerText } from '@/hooks/calls/useCallClock';
import { useCallState } from '@/hooks/calls/useCallState';
import { useDeviceMenus } from '@/hooks/calls/useDeviceMenus';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useIsTranscribing } from '@/hooks/notes/useNotes';
import type { CallControls } from '@/services/calls/callState';
import { joinTexts } from '@/utils/bidiText';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ParticipantSheet } from './ParticipantSheet';

/** Browsers on phones have no `getDisplayMedia`. */
const canShareScreen = Platform.OS === 'web' && 'getDisplayMedia' in (navigator.mediaDevices ?? {});

export function CallHeader({ title, controls }: { title: string; controls: CallControls }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = useCallState(({ call }) => (call?.status === 'active' ? call.connections.length : 0));
  const isSharing = useCallState((state) => state.videoSource === 'screen');
  const callKey = useCallState((state) => state.callKey);
  const isTranscribing = useIsTranscribing(callKey);
  const navigation = useRootNavigation();
  const meetingTitle = useCallState(({ call }) => call?.title);
  const deviceActions = useDeviceMenus(controls).map((menu) => ({
    icon: menu.icon,
    label: joinTexts([menu.title, menu.deviceName]),
    onPress: menu.openMenu,
  }));
  const subtitleParts = [
    useCallTimerText(),
    count > 0 && t('calls.participantCount', { count }),
    isTranscribing && t('calls.transcribing'),
  ];
  return (
    <>
      <ScreenHeader
        title={joinTexts([meetingTitle, title])}
        titleAction={
          callKey
            ? { label: t('meetings.nameCall'), onPress: () => navigation.navigate('MeetingNotes', callKey) }
            : undefined
        }
        subtitle={joinTexts(subtitleParts)}
        backButton={{ icon: 'chevron-down', label: t('calls.minimize') }}
        actions={
          <>
            {canShareScreen && (
              <IconButton
                variant={isSharing ? 'accent' : 'glass'}
                icon="desktop-outline"
                label={t(isSharing ? 'calls.stopSharing' : 'calls.shareScreen')}
                onPress={isSharing ? controls.stopSharing : () => controls.setVideoSource('screen')}
              />
            )}
            {deviceActions.length > 0 && (
              <IconButton
                icon="options-outline"
                label={t('calls.devices')}
                onPress={() => showActionMenu({ title: t('calls.devices'), actions: deviceActions })}
              />
            )}
            <IconButton icon="people-outline" label={t('calls.participants')} onPress={() => setIsSheetOpen(true)} />
          </>
        }
      />
      <Suspense>{isSheetOpen && <ParticipantSheet onClose={() => setIsSheetOpen(false)} />}</Suspense>
    </>
  );
}
