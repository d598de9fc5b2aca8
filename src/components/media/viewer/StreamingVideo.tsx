// ─── StreamingVideo ──────────────────────────────────────────────────────────
// Streams a video with the platform's controls, and resumes at the same position when its URL expires.

import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { MessageAttachment } from '@domain/media/attachment';
import { useRenewableUrl } from '@/hooks/media/useRenewableUrl';
import { audioSessionStore, isDeviceInCall } from '@/services/media/audioSession';
import { unloadAudio } from '@/services/media/audioPlayback';
import { EmptyState, PendingState } from '../../ui/StateViews';

interface VideoSurfaceProps {
  url: string;
  startSec: number;
  onFailure: (positionSec: number) => void;
}

function VideoSurface({ url, startSec, onFailure }: VideoSurfaceProps): ReactElement {
  const player = useVideoPlayer(url);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onFailure(player.currentTime || startSec);
  });
  // In a browser the player ignores commands until its view has mounted, so the setup callback is too early.
  useEffect(() => {
    unloadAudio();
    if (startSec > 0) player.currentTime = startSec;
    player.play();
  }, [player, startSec]);
  return (
    <View style={styles.container}>
      <VideoView
        nativeControls
        playsInline
        player={player}
        contentFit="contain"
        fullscreenOptions={{ enable: true }}
        style={styles.video}
      />
    </View>
  );
}

export function StreamingVideo({ attachment }: { attachment: MessageAttachment }): ReactElement {
  const { t } = useTranslation();
  const isInCall = useStore(audioSessionStore, isDeviceInCall);
  const { url, error, reportFailure, retryLoad } = useRenewableUrl(attachment.id);
  const [startSec, setStartSec] = useState(0);
  const handleFailure = (positionSec: number): void => {
    setStartSec(positionSec);
    reportFailure();
  };
  // expo-video sets the iOS audio session's category to `playback`, which would disable the call's microphone.
  if (Platform.OS === 'ios' && isInCall) return <EmptyState icon="call" title={t('attachments.videoDuringCall')} />;
  if (url === undefined) return <PendingState error={error} onRetry={retryLoad} />;
  return <VideoSurface url={url} startSec={startSec} onFailure={handleFailure} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
