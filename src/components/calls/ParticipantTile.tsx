// ─── ParticipantTile ─────────────────────────────────────────────────────────
// One person in a call: their video or avatar, their name, microphone and hand, and a ring while they speak.

import { compact } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useTileContent } from '@/hooks/calls/useCallTiles';
import { darkPalette } from '@/theme/palettes';
import { brandColors, mediaColors, radii, spacing } from '@/theme/tokens';
import { formatMemberName } from '@/utils/formatNames';
import { AccentSurface } from '../ui/AccentSurface';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { MemberAvatar, selectAvatarFill } from '../workspaces/MemberAvatar';
import { CallVideo } from './CallVideo';

const STATUS_TEXT_KEYS = {
  ringing: 'calls.calling',
  connecting: 'calls.connecting',
  failed: 'calls.linkFailed',
  lost: 'calls.linkLost',
} as const;

interface ParticipantTileProps {
  userId: string;
  avatarSize: number;
  /** Shows the picture alone. */
  isCompact?: boolean;
  /** A control in the top corner. */
  children?: ReactNode;
}

export function ParticipantTile({
  userId,
  avatarSize,
  isCompact = false,
  children,
}: ParticipantTileProps): ReactElement {
  const { t } = useTranslation();
  const member = useMemberDirectory().membersById.get(userId);
  const { isLocal, status, isMuted, isSpeaking, isHandRaised, isMirrored, videoSource, videoStream } =
    useTileContent(userId);
  const name = isLocal ? t('calls.you') : formatMemberName(member);
  const isPresenting = videoSource === 'screen';
  const statusText = status === 'connected' ? isPresenting && t('calls.sharingScreen') : t(STATUS_TEXT_KEYS[status]);
  const fill = selectAvatarFill(userId);
  return (
    <View
      testID={isLocal ? 'local-tile' : 'remote-tile'}
      role="group"
      aria-label={compact([
        name,
        isHandRaised && t('calls.handRaised'),
        isMuted && t('calls.muted'),
        isSpeaking && t('calls.speaking'),
      ]).join(', ')}
      style={styles.tile}
    >
      <LinearGradient colors={[`${fill}80`, `${fill}14`]} style={StyleSheet.absoluteFill} />
      <MemberAvatar userId={userId} size={avatarSize} />
      {!isCompact && statusText !== false && (
        <ThemedText variant="secondary" tone="onAccent">
          {statusText}
        </ThemedText>
      )}
      {videoStream && (
        <CallVideo stream={videoStream} objectFit={isPresenting ? 'contain' : 'cover'} isMirrored={isMirrored} />
      )}
      <View style={[StyleSheet.absoluteFill, styles.rim, isSpeaking ? styles.speakingRim : darkPalette.bevel]} />
      {!isCompact && (
        <View style={styles.label}>
          {status !== 'ringing' && <Icon name={isMuted ? 'mic-off' : 'mic'} size={13} tone="onAccent" />}
          <ThemedText variant="secondaryStrong" tone="onAccent" numberOfLines={1} style={styles.name}>
            {name}
          </ThemedText>
        </View>
      )}
      {isHandRaised && (
        <AccentSurface style={styles.hand}>
          <Icon name="hand-right" size={16} tone="onAccent" />
        </AccentSurface>
      )}
      <View style={styles.corner}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    overflow: 'hidden',
    borderRadius: radii.large,
    backgroundColor: darkPalette.surface,
  },
  rim: { borderRadius: radii.large },
  speakingRim: { borderWidth: 2.5, borderColor: brandColors.online },
  label: {
    position: 'absolute',
    start: spacing.small,
    bottom: spacing.small,
    maxWidth: '88%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: mediaColors.scrim,
  },
  name: { flexShrink: 1 },
  hand: { position: 'absolute', top: spacing.small, start: spacing.small, padding: 7, borderRadius: radii.full },
  corner: { position: 'absolute', top: spacing.tiny, end: spacing.tiny },
});
