// ─── audioPlayback ───────────────────────────────────────────────────────────
// The app's one audio player. It lives outside the list, whose rows are recycled while a clip plays.

import type { AudioPlayer, AudioStatus } from 'expo-audio';
import { createStore } from 'zustand/vanilla';
import { registerPreload } from '@/utils/lazyComponents';
import { isDeviceInCall } from './audioSession';
import { createUrlRenewer, type PlaybackSource } from './playbackSource';

const PLAYBACK_RATES = [1, 1.5, 2];
const STATUS_INTERVAL_MS = 100;

export interface AudioClip extends PlaybackSource {
  id: string;
}

export interface ClipState {
  status: 'paused' | 'loading' | 'playing';
  positionSec: number;
  error: unknown;
}

export const INACTIVE_CLIP_STATE: ClipState = { status: 'paused', positionSec: 0, error: null };

export const audioPlaybackStore = createStore<ClipState & { clipId: string | null; rate: number }>(() => ({
  ...INACTIVE_CLIP_STATE,
  clipId: null,
  rate: 1,
}));
const { getState, setState } = audioPlaybackStore;

registerPreload(() => import('expo-audio'));

let activePlayer: AudioPlayer | undefined;
let abortController = new AbortController();

function releasePlayer(): void {
  abortController.abort();
  activePlayer?.remove();
  activePlayer?.release();
  activePlayer = undefined;
}

/** Plays from the stored position. */
async function startPlayer(loadUrl: () => Promise<string> | string, renewUrl: () => Promise<string>): Promise<void> {
  releasePlayer();
  abortController = new AbortController();
  const { signal } = abortController;
  setState({ status: 'loading', error: null });
  try {
    const [{ createAudioPlayer, setAudioModeAsync }, url] = await Promise.all([import('expo-audio'), loadUrl()]);
    // On iOS this would reconfigure the audio session of a call.
    if (!isDeviceInCall()) await setAudioModeAsync({ playsInSilentMode: true });
    if (signal.aborted) return;
    const player = createAudioPlayer(url, { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true });
    activePlayer = player;
    // A player can seek only once it has loaded, so it is muted until it has reached the position.
    player.muted = getState().positionSec > 0;
    let initialSeek: Promise<unknown> | undefined;

    const handleStatus = ({ error, isLoaded, didJustFinish, playing, isBuffering, currentTime }: AudioStatus): void => {
      if (signal.aborted) return;
      if (error) {
        if (getState().status === 'paused') releasePlayer();
        else void startPlayer(renewUrl, renewUrl);
      } else if (didJustFinish) {
        stopAudio();
      } else if (player.muted) {
        if (isLoaded)
          initialSeek ??= player.seekTo(getState().positionSec).then(() => signal.aborted || (player.muted = false));
      } else if (playing && !player.paused) {
        setState({ status: 'playing', positionSec: currentTime });
      } else if (player.paused && !isBuffering && getState().status === 'playing') {
        // The system paused it, for example when headphones were removed.
        setState({ status: 'paused' });
      }
    };
    player.addListener('playbackStatusUpdate', handleStatus);
    player.setPlaybackRate(getState().rate, 'high');
    player.play();
  } catch (error) {
    if (signal.aborted) return;
    releasePlayer();
    setState({ status: 'paused', error });
  }
}

function selectClip(clipId: string): void {
  if (getState().clipId === clipId) return;
  releasePlayer();
  setState({ ...INACTIVE_CLIP_STATE, clipId });
}

export function playAudio({ id, cachedUrl, fetchUrl }: AudioClip): void {
  selectClip(id);
  if (!activePlayer) return void startPlayer(() => cachedUrl ?? fetchUrl(), createUrlRenewer(fetchUrl));
  activePlayer.play();
  setState({ status: 'playing' });
}

export function pauseAudio(): void {
  if (activePlayer) activePlayer.pause();
  else releasePlayer();
  setState({ status: 'paused' });
}

export function stopAudio(): void {
  releasePlayer();
  setState({ ...INACTIVE_CLIP_STATE, clipId: null });
}

export function seekAudio(clipId: string, positionSec: number): void {
  selectClip(clipId);
  setState({ positionSec });
  void activePlayer?.seekTo(positionSec);
}

export function cyclePlaybackRate(): void {
  const rate = PLAYBACK_RATES[PLAYBACK_RATES.indexOf(getState().rate) + 1] ?? 1;
  setState({ rate });
  activePlayer?.setPlaybackRate(rate, 'high');
}
