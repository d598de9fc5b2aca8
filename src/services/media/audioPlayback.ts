// ─── audioPlayback ───────────────────────────────────────────────────────────
// The app's one audio player. It is owned outside the list, whose rows are recycled while a clip plays.

import type { AudioPlayer, AudioStatus } from 'expo-audio';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { Platform } from 'react-native';
import { isDeviceInCall } from './audioSession';
import { createUrlRenewer, type AttachmentOwner, type PlaybackSource } from './playbackSource';

const PLAYBACK_RATES = [1, 1.5, 2];
const STATUS_INTERVAL_MS = 100;
/** Pauses other apps' sound, and continues when the screen locks. */
const PLAYBACK_MODE = { playsInSilentMode: true, interruptionMode: 'doNotMix', shouldPlayInBackground: true } as const;

export interface AudioClip extends PlaybackSource {
  id: string;
  /** Shown on the lock screen. */
  title: string;
  /** Null for an unsent recording. */
  owner: AttachmentOwner | null;
}

export interface ClipState {
  status: 'paused' | 'loading' | 'playing';
  positionSec: number;
  error: unknown;
}

export const INACTIVE_CLIP_STATE: ClipState = { status: 'paused', positionSec: 0, error: null };

interface PlaybackState extends ClipState, Pick<AudioClip, 'owner'> {
  clipId: string | null;
  rate: number;
}

export const audioPlaybackStore = createStore<PlaybackState>(() => ({
  ...INACTIVE_CLIP_STATE,
  clipId: null,
  owner: null,
  rate: 1,
}));
const { getState, setState } = audioPlaybackStore;

let activePlayer: AudioPlayer | undefined;
let abortController = new AbortController();

function releasePlayer(): void {
  abortController.abort();
  activePlayer?.remove();
  activePlayer?.release();
  activePlayer = undefined;
}

/**
 * Lets the music that a clip interrupted resume. Android does so automatically. The player's own deactivation is off,
 * since it runs after a delay and would end a recording or a call that has started meanwhile.
 */
function deactivateAudioSession(): void {
  if (Platform.OS !== 'ios' || !activePlayer || getState().status === 'paused' || isDeviceInCall()) return;
  import('expo-audio').then(({ setIsAudioActiveAsync }) => setIsAudioActiveAsync(false)).catch(noop);
}

/** Plays from the stored position. */
async function startPlayer(
  title: string,
  loadUrl: () => Promise<string> | string,
  renewUrl: () => Promise<string>,
): Promise<void> {
  releasePlayer();
  abortController = new AbortController();
  const { signal } = abortController;
  setState({ status: 'loading', error: null });
  try {
    const [{ createAudioPlayer, setAudioModeAsync }, url] = await Promise.all([import('expo-audio'), loadUrl()]);
    // On iOS this would reconfigure the audio session of a call.
    if (!isDeviceInCall()) await setAudioModeAsync(PLAYBACK_MODE);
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
        else void startPlayer(title, renewUrl, renewUrl);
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
    // Without the lock screen's controls, Android ends background playback after three minutes.
    if (!isDeviceInCall()) player.setActiveForLockScreen(true, { title });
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
  setState({ ...INACTIVE_CLIP_STATE, clipId, owner: null });
}

export function playAudio({ id, title, owner, cachedUrl, fetchUrl }: AudioClip): void {
  selectClip(id);
  setState({ owner });
  if (!activePlayer) return void startPlayer(title, () => cachedUrl ?? fetchUrl(), createUrlRenewer(fetchUrl));
  activePlayer.play();
  setState({ status: 'playing' });
}

export function pauseAudio(): void {
  deactivateAudioSession();
  if (activePlayer) activePlayer.pause();
  else releasePlayer();
  setState({ status: 'paused' });
}

/** Pauses for a recorder, a video or a call, which reconfigures the audio session. The position is kept. */
export function unloadAudio(): void {
  releasePlayer();
  setState({ status: 'paused' });
}

export function stopAudio(): void {
  deactivateAudioSession();
  releasePlayer();
  setState({ ...INACTIVE_CLIP_STATE, clipId: null, owner: null });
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
