// ─── StreamingVideo ──────────────────────────────────────────────────────────
// Streams a video with the platform's controls, and resumes at the same position when its URL expires.

import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { MessageAttachment } from '@domain/media/attachment';
import { useTranslation } from '@/context/TranslationContext';
import { useRenewableUrl } from '@/hooks/media/useRenewableUrl';
import { audioSessionStore, isDeviceInCall } from '@/services/media/audioSession';
import { unloadAudio } from '@/services/media/audioPlayback';
import { EmptyState, PendingState } from '../../ui/StateViews';

interface VideoSurfaceProps {
  url: string;
  startSec: number;
  renewUrl: () => Promise<string>;
  onFailure: (error: unknown, positionSec: number) => void;
}

function VideoSurface({ url, startSec, renewUrl, onFailure }: VideoSurfaceProps): ReactElement {
  const player = useVideoPlayer(url);
  // The player and its view are kept, so that full screen and the volume are too.
  const resumePlayback = async (positionSec: number): Promise<void> => {
    const { playbackRate } = player;
    await player.replaceAsync(await renewUrl());
    player.currentTime = positionSec;
    player.playbackRate = playbackRate;
    player.play();
  };
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'error') return;
    const positionSec = player.currentTime || startSec;
    resumePlayback(positionSec).catch((error: unknown) => onFailure(error, positionSec));
  });
  // In a browser the player ignores commands until its view has mounted, so the setup callback is too early.
  useEffect(() => {
    unloadAudio();
    if (startSec > 0) player.currentTime = startSec;
    player.play();
  }, [player, startSec]);
  // In a browser, rendering the view after `replaceAsync` sets `src` again, which restarts the video.
  return useMemo(
    () => (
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
    ),
    [player],
  );
}

export function StreamingVideo({ attachment }: { attachment: MessageAttachment }): ReactElement {
  const { t } = useTranslation();
  const isInCall = useStore(audioSessionStore, isDeviceInCall);
  const { url, error, renewUrl, reportError, retryLoad } = useRenewableUrl(attachment.id);
  const [startSec, setStartSec] = useState(0);
  const handleFailure = (cause: unknown, positionSec: number): void => {
    setStartSec(positionSec);
    reportError(cause);
  };
  // expo-video sets the iOS audio session's category to `playback`, which would disable the call's microphone.
  if (Platform.OS === 'ios' && isInCall) return <EmptyState icon="call" title={t('attachments.videoDuringCall')} />;
  if (url === undefined) return <PendingState error={error} onRetry={retryLoad} />;
  return <VideoSurface url={url} startSec={startSec} renewUrl={renewUrl} onFailure={handleFailure} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
